import { glob, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runExpoCli } from '../support/runExpoCli.ts';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const EXPORT_TIMEOUT_MS = 600_000;

let outputDirectory;

beforeAll(async () => {
  outputDirectory = await mkdtemp(join(tmpdir(), 'dog-walker-'));
  const cliArguments = [
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
  await runExpoCli('apps/mobile', cliArguments, { EXPO_PUBLIC_API_URL: 'https://api.example.com' });
}, EXPORT_TIMEOUT_MS);

afterAll(() => rm(outputDirectory, { recursive: true }));

async function readOutputFile(platform, extension) {
  const [path] = await Array.fromAsync(glob(`${outputDirectory}/_expo/static/js/${platform}/*.${extension}`));
  return readFile(path);
}

describe.each(['ios', 'android'])('the production bundle for %s', (platform) => {
  test('is Hermes bytecode', async () => {
    const bundle = await readOutputFile(platform, 'hbc');

    expect(bundle.subarray(0, 8).toString('hex')).toBe(HERMES_MAGIC_NUMBER);
  });

  test('is under 7 MB', async () => {
    const bundle = await readOutputFile(platform, 'hbc');

    expect(bundle.length).toBeLessThan(7_000_000);
  });

  test('contains one copy of React', async () => {
    const { sources } = JSON.parse(await readOutputFile(platform, 'map'));

    expect(sources.filter((source) => source.endsWith('node_modules/react/index.js'))).toHaveLength(1);
  });

  test('contains no module of dev/, test/, the server or react-native-web', async () => {
    const { sources } = JSON.parse(await readOutputFile(platform, 'map'));

    expect(sources).toContain('/apps/mobile/index.ts');
    expect(sources.filter((source) => /^\/(dev|test|apps\/server)\/|react-native-web\/|\.test\./.test(source))).toEqual(
      [],
    );
  });
});
