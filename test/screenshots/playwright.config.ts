import { defineConfig } from '@playwright/test';
import { playwrightDefaults } from '../support/browser/playwrightDefaults.ts';

const viewports = { large: { width: 390, height: 844 }, small: { width: 320, height: 568 } };

export default defineConfig(playwrightDefaults, {
  testMatch: '*.screenshots.ts',
  globalTeardown: './writeIndex.ts',
  projects: Object.entries(viewports).flatMap(([size, viewport]) =>
    ['light', 'dark'].map((colorScheme) => ({
      name: `${colorScheme}-${size}`,
      use: { viewport, colorScheme, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    })),
  ),
});
