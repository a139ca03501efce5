import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { createLogger } from '@dog-walker/server/createLogger.ts';
import { retry } from 'es-toolkit';
import { MailDev } from 'maildev';
import { developmentDatabaseUrl, ensureDevelopmentDatabase } from './databaseAdministration.ts';
import { DEMO_EMAIL } from './demo/demoBusiness.ts';
import { seedDemoAccount } from './demo/seedDemoAccount.ts';
import { readPorts } from './readPorts.ts';
import { startDevServer } from './startDevServer.ts';
import { startMetro } from './startMetro.ts';

const textsByTarget = {
  preview: { label: 'Preview', instruction: 'Click "Open the demo account" in the preview, or sign in' },
  phone: { label: 'Metro', instruction: 'Open the development build and sign in' },
};

function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

async function startServices(target: 'preview' | 'phone'): Promise<void> {
  const ports = await readPorts();
  await ensureDevelopmentDatabase();
  await new MailDev({
    smtp: ports.SMTP_PORT,
    web: ports.INBOX_PORT,
    ip: '127.0.0.1',
    webIp: '127.0.0.1',
    silent: true,
  }).start();
  const devServer = await startDevServer({
    databaseUrl: developmentDatabaseUrl,
    smtpPort: ports.SMTP_PORT,
    storageDirectory: join(import.meta.dirname, '../../storage'),
    host: target === 'phone' ? '0.0.0.0' : '127.0.0.1',
    publicHost: target === 'phone' ? findLanAddress() : undefined,
    port: ports.API_PORT,
    clock: { getTime: Date.now },
    logger: createLogger('warn'),
  });
  await seedDemoAccount(devServer);

  const metro = startMetro(target, ports);
  metro.on('exit', (exitCode) => process.exit(exitCode));
  process.on('exit', () => metro.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => metro.kill());

  const metroUrl = `http://localhost:${ports.METRO_PORT}`;
  await retry(() => fetch(`${metroUrl}/status`), { retries: 240, delay: 500 });
  const { label, instruction } = textsByTarget[target];
  console.log(`
  ${label.padEnd(10)}  ${metroUrl}
  Mail inbox  http://127.0.0.1:${ports.INBOX_PORT}
  API         ${devServer.url}/openapi.json

  ${instruction} with any address
  and read the code in the mail inbox. The demo account is ${DEMO_EMAIL}.
  Ctrl-C stops everything.
`);
}

try {
  await startServices(process.argv.includes('--phone') ? 'phone' : 'preview');
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
