import { defineConfig } from '@playwright/test';
import { playwrightDefaults } from '../support/browser/playwrightDefaults.ts';

export default defineConfig(playwrightDefaults, {
  testMatch: '*.spec.ts',
  use: { viewport: { width: 1100, height: 900 } },
});
