import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { DEVELOPMENT_MASTER_KEY } from '@dog-walker/dev-server/startDevServer.ts';
import { repositoryDirectory } from './runExpoCli.ts';

/** The environment of a production process that shares the database, mail server and storage of a test server. */
export function getServerEnvironment({ databaseUrl, mailbox, storageDirectory }) {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: `smtp://127.0.0.1:${mailbox.port}`,
    MAIL_FROM: 'hello@example.com',
    MASTER_KEY: DEVELOPMENT_MASTER_KEY,
    PUBLIC_URL: 'https://example.com',
    STORAGE_DIRECTORY: storageDirectory,
    PORT: '0',
  };
}

/** Runs the production entry point in its own process, and resolves once it listens. */
export async function startServerProcess(environment, nodeArguments = []) {
  const child = spawn(process.execPath, [...nodeArguments, 'apps/server/src/main.ts'], {
    cwd: repositoryDirectory,
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return exit;
  };

  let lastLine;
  for await (lastLine of createInterface(child.stdout)) {
    const url = /Server listening at (http[^"]+)/.exec(lastLine)?.[1];
    if (!url) continue;
    // Discards further output, which would otherwise fill the pipe.
    setImmediate(() => child.stdout.resume());
    return { url, processId: child.pid, stop };
  }
  throw new Error(`The server exited with ${lastLine}`);
}
