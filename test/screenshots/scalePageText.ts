/** Runs in the page. Returns a function that restores the sizes. */
function scaleFontSizes(fontScale) {
  // Every size is read before any is written, because a child inherits from its parent.
  const originals = [...document.querySelectorAll('*')].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { style: element.style, cssText: element.style.cssText, fontSize, lineHeight };
  });
  for (const { style, fontSize, lineHeight } of originals) {
    style.fontSize = `calc(${fontSize} * ${fontScale})`;
    if (lineHeight !== 'normal') style.lineHeight = `calc(${lineHeight} * ${fontScale})`;
  }
  return () => originals.forEach(({ style, cssText }) => Object.assign(style, { cssText }));
}

/**
 * Multiplies the text size of a public page or an email by `fontScale`, as the text zoom of a browser or a mail app
 * does. Resolves to a function that restores it.
 */
export async function scalePageText(page, fontScale) {
  const restoreHandle = await page.evaluateHandle(scaleFontSizes, fontScale);
  return () => restoreHandle.evaluate((restoreFontSizes) => restoreFontSizes());
}
