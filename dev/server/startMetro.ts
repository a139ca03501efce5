import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { Ports } from './readPorts.ts';

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Serves the workspace `dev/<target>`: the preview on loopback, or a development build's bundle on the LAN. */
export function startMetro(target: 'preview' | 'phone', ports: Ports): ChildProcess {
  const targetArguments = target === 'phone' ? ['--dev-client', '--lan'] : ['--localhost'];
  return spawn(process.execPath, [expoCliPath, 'start', '--port', String(ports.METRO_PORT), ...targetArguments], {
    cwd: join(import.meta.dirname, '..', target),
    stdio: target === 'phone' ? 'inherit' : ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_PORT: String(ports.API_PORT),
      EXPO_PUBLIC_API_URL: `http://127.0.0.1:${ports.API_PORT}`,
      EXPO_PUBLIC_INBOX_URL: `http://127.0.0.1:${ports.INBOX_PORT}`,
    },
  });
}
