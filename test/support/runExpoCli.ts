import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const repositoryDirectory = join(import.meta.dirname, '../..');

/** Runs Expo's CLI in `workspace`, a path from the repository root. */
export function runExpoCli(workspace, cliArguments, environment = {}) {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return promisify(execFile)(process.execPath, [expoCliPath, ...cliArguments], {
    cwd: join(repositoryDirectory, workspace),
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
}
