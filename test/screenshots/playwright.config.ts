import { defineConfig } from '@playwright/test';
import { playwrightDefaults } from '../support/browser/playwrightDefaults.ts';

const largeViewport = { width: 390, height: 844 };
const smallViewport = { width: 320, height: 568 };

const optionsByProject = {
  'light-large': { colorScheme: 'light', viewport: largeViewport },
  'dark-large': { colorScheme: 'dark', viewport: largeViewport },
  'light-small': { colorScheme: 'light', viewport: smallViewport },
  'dark-small': { colorScheme: 'dark', viewport: smallViewport },
  'text-200': { colorScheme: 'light', viewport: largeViewport, fontScale: 2 },
};

export default defineConfig(playwrightDefaults, {
  testMatch: '*.screenshots.ts',
  globalTeardown: './writeIndex.ts',
  projects: Object.entries(optionsByProject).map(([name, options]) => ({
    name,
    use: { ...options, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  })),
});
