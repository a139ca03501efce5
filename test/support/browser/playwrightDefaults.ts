import { join } from 'node:path';
import which from 'which';
import { repositoryDirectory } from '../runExpoCli.ts';

function findChromium() {
  const path = ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

export const playwrightDefaults = {
  globalSetup: join(import.meta.dirname, 'globalSetup.ts'),
  outputDir: join(repositoryDirectory, 'test-results'),
  fullyParallel: true,
  workers: '75%',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    locale: 'en-GB',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
};
