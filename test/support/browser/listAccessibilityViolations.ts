import { AxeBuilder } from '@axe-core/playwright';

/** Runs every axe-core rule on `page`. Returns one line for each violating element, so a clean page gives `[]`. */
export async function listAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}
