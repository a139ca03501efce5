import { defineConfig } from 'vitest/config';

const TIME_ZONES = ['UTC', 'Europe/London', 'America/Los_Angeles'];

export default defineConfig({
  test: {
    maxWorkers: '100%',
    projects: [
      ...TIME_ZONES.map((timeZone) => ({
        test: {
          name: `packages ${timeZone}`,
          include: ['packages/**/*.test.ts'],
          env: { TZ: timeZone },
          isolate: false,
        },
      })),
      {
        test: {
          name: 'apps',
          include: ['{apps,dev,test}/**/*.test.ts'],
          globalSetup: 'test/support/templateDatabase.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
          isolate: false,
        },
      },
    ],
  },
});
