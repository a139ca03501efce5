import { join } from 'node:path';
import { test } from '@playwright/test';
import { scalePageText } from './scalePageText.ts';
import { screenshotDirectory } from './writeIndex.ts';

/** The app scales its own text. A test changes the viewport to show a desktop or paper, where no phone setting applies. */
function getPageFontScale(page) {
  const { viewport, fontScale = 1 } = test.info().project.use;
  const isApp = page.url().startsWith(`${process.env.PREVIEW_URL}/`);
  return isApp || page.viewportSize().width !== viewport.width ? 1 : fontScale;
}

/** Captures the app, a public page, an email or a PDF, at the project's text size. */
export async function capturePage(page, state, { fullPage = true } = {}) {
  const path = join(screenshotDirectory, `${state}.${test.info().project.name}.png`);
  const fontScale = getPageFontScale(page);
  const restoreTextSize = fontScale === 1 ? null : await scalePageText(page, fontScale);
  await page.screenshot({ path, fullPage });
  await restoreTextSize?.();
}
