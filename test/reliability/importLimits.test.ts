import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { buildNumberedClientCsv } from '../support/clientFiles.ts';

const nodeArguments = ['--max-old-space-size=256', join(import.meta.dirname, 'importFromStandardInput.ts')];

test.for([
  ['more than 5 MB', 'a'.repeat(5_000_001), 'over the 5 MB limit'],
  ['5,001 rows', buildNumberedClientCsv(5001), 'over the limit of 5,000 rows'],
  ['2 million rows', `Name\n${'a\n'.repeat(2e6)}`, 'over the limit of 5,000 rows'],
  ['2 million columns', `Name\n${'a,'.repeat(2e6)}`, 'over the limit of 500 columns'],
  ['4 million empty rows', `Name${'\n'.repeat(4e6)}`, 'has no clients'],
  ['4 million quotation marks', `Name\n"a${'"'.repeat(4e6)}`, 'quotation mark'],
])('a client file of %s is refused within a 256 MB heap', async ([, csv, reason], { annotate }) => {
  const { message, cpuTimeMs } = JSON.parse(execFileSync(process.execPath, nodeArguments, { input: csv }));

  await annotate(`${cpuTimeMs} ms of CPU time`);
  expect(message).toContain(reason);
});
