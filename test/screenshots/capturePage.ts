import { join } from 'node:path';
import { test } from './screenshotTest.ts';
import { screenshotDirectory } from './writeIndex.ts';

/** Captures a public page, an email or a PDF. */
export function capturePage(page, state, { fullPage = true } = {}) {
  return page.screenshot({ path: join(screenshotDirectory, `${state}.${test.info().project.name}.png`), fullPage });
}
