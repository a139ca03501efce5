// Both functions run in the page, so each declares its own helpers.

function listUnlabelledControls() {
  const nativeControls = 'button, input, textarea, select, summary, a[href]';
  const hasRole = (control) => control.matches(`${nativeControls}, [role]`);
  const hasName = (control) =>
    [control.ariaLabel, control.innerText, control.labels?.[0]?.textContent, control.querySelector('img')?.alt].some(
      (name) => name?.trim(),
    );
  // react-native-web gives every enabled Pressable a tabindex of 0.
  return [...document.querySelectorAll(`${nativeControls}, [tabindex="0"]`)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .filter((control) => !hasRole(control) || !hasName(control))
    .map((control) => `Control without a role or a name: ${control.outerHTML.slice(0, 300)}`);
}

function listOverflowingTexts() {
  const TOLERANCE_PX = 1;
  function isClipped(element) {
    const { left, right } = element.getBoundingClientRect();
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, transform } = getComputedStyle(ancestor);
      // A horizontal list and a swiped row move their content out of view by design.
      if (['auto', 'scroll'].includes(overflowX) || new DOMMatrix(transform).m41 !== 0) return false;
      if (overflowX === 'visible' && ancestor !== document.documentElement) continue;
      const bounds = ancestor.getBoundingClientRect();
      if (left < bounds.left - TOLERANCE_PX || right > bounds.right + TOLERANCE_PX) return true;
    }
    return false;
  }
  const hasText = (element) => [...element.childNodes].some((node) => node instanceof Text && node.data.trim());
  const violations = [...document.body.querySelectorAll('*')]
    .filter((element) => hasText(element) && element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .filter(isClipped)
    .map((element) => `Text overflows horizontally: ${element.textContent.slice(0, 100)}`);
  const { scrollWidth, clientWidth } = document.documentElement;
  if (scrollWidth > clientWidth) violations.push(`scrollWidth ${scrollWidth} exceeds clientWidth ${clientWidth}`);
  return violations;
}

/** One line for each control without a role or an accessible name, and for each horizontal overflow. */
export async function listScreenViolations(page) {
  return [...(await page.evaluate(listUnlabelledControls)), ...(await page.evaluate(listOverflowingTexts))];
}
