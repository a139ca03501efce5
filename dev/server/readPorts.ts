import { once } from 'node:events';
import { createServer } from 'node:net';

const defaultPorts = { API_PORT: 3000, METRO_PORT: 8081, INBOX_PORT: 1080, SMTP_PORT: 1025 };

export type Ports = typeof defaultPorts;

async function readFreePort(variable: keyof Ports): Promise<number> {
  const port = Number(process.env[variable] ?? defaultPorts[variable]);
  const probe = createServer().listen(port, '127.0.0.1');
  await once(probe, 'listening').catch(() => {
    throw new Error(`Port ${port} is in use. Stop the program that uses it, or set ${variable} to another port.`);
  });
  await once(probe.close(), 'close');
  return port;
}

export async function readPorts(): Promise<Ports> {
  return {
    API_PORT: await readFreePort('API_PORT'),
    METRO_PORT: await readFreePort('METRO_PORT'),
    INBOX_PORT: await readFreePort('INBOX_PORT'),
    SMTP_PORT: await readFreePort('SMTP_PORT'),
  };
}
