import { expect, onTestFinished, test } from 'vitest';
import { runSimulation } from './runSimulation.ts';
import { startRestartableServer } from './startRestartableServer.ts';

async function runOnNewServer(seed) {
  const server = await startRestartableServer();
  onTestFinished(() => server.close());
  return runSimulation(server, seed);
}

test.each([1, 2, 3])('seed %i violates no invariant', async (seed) => {
  expect((await runOnNewServer(seed)).violations).toEqual([]);
});

test('a seed reproduces its steps, outcomes and cursors', async () => {
  const firstRun = await runOnNewServer(4);

  const secondRun = await runOnNewServer(4);

  expect(secondRun.trace).toEqual(firstRun.trace);
});
