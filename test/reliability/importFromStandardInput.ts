// Run by importLimits.test.ts in a process with a limited heap. Prints the result and its CPU time as JSON.
import { buffer } from 'node:stream/consumers';
import { parseClientCsv } from '@dog-walker/domain/import/parseClientCsv.ts';
import { readImportText } from '@dog-walker/domain/import/readImportText.ts';

const bytes = await buffer(process.stdin);
const initialUsage = process.threadCpuUsage();
const message = await readImportText({ name: 'clients.csv', byteCount: bytes.length, readBytes: async () => bytes })
  .then((text) => `${parseClientCsv(text).clients.length} clients`)
  .catch((error) => error.message);
console.log(JSON.stringify({ message, cpuTimeMs: Math.round(process.threadCpuUsage(initialUsage).user / 1000) }));
