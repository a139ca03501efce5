// The entry point of `npm run simulate -- --seeds N --start-seed S [--trace]`.
import { parseArgs } from 'node:util';
import createTemplateDatabase from '../support/templateDatabase.ts';
import { runSimulation } from './runSimulation.ts';
import { startRestartableServer } from './startRestartableServer.ts';

const PROGRESS_INTERVAL_SEED_COUNT = 50;

function readOptions() {
  const { values } = parseArgs({
    options: {
      seeds: { type: 'string', default: '100' },
      'start-seed': { type: 'string', default: '1' },
      trace: { type: 'boolean', default: false },
    },
  });
  if (!/^[1-9]\d{0,8}$/.test(values.seeds)) {
    throw new Error(`--seeds must be a positive integer, received ${values.seeds}`);
  }
  if (!/^\d{1,15}$/.test(values['start-seed'])) {
    throw new Error(`--start-seed must be a non-negative integer, received ${values['start-seed']}`);
  }
  return { seedCount: Number(values.seeds), startSeed: Number(values['start-seed']), printsTrace: values.trace };
}

async function runSeeds(server, { seedCount, startSeed, printsTrace }, signal) {
  const eventCounts = {};
  let failedSeedCount = 0;
  for (let seedIndex = 0; seedIndex < seedCount; seedIndex++) {
    signal.throwIfAborted();
    const seed = startSeed + seedIndex;
    const { violations, trace } = await runSimulation(server, seed);
    for (const { device, event, outcome = 'done', detail } of trace) {
      if (printsTrace) console.log(`${device} ${event}: ${detail ?? outcome}`);
      if (outcome === 'done') eventCounts[event] = (eventCounts[event] ?? 0) + 1;
    }
    for (const violation of violations) console.error(`Seed ${seed}: ${violation}`);
    if (violations.length > 0) failedSeedCount++;
    if ((seedIndex + 1) % PROGRESS_INTERVAL_SEED_COUNT === 0) console.log(`${seedIndex + 1} of ${seedCount} seeds run`);
  }
  console.table(Object.fromEntries(Object.entries(eventCounts).toSorted()));
  console.log(`${failedSeedCount} of ${seedCount} seeds violated an invariant`);
  return failedSeedCount;
}

try {
  const options = readOptions();
  const abortController = new AbortController();
  process.on('SIGINT', () => abortController.abort());
  await using cleanup = new AsyncDisposableStack();
  cleanup.defer(await createTemplateDatabase());
  const server = cleanup.adopt(await startRestartableServer(), ({ close }) => close());
  process.exitCode = (await runSeeds(server, options, abortController.signal)) > 0 ? 1 : 0;
} catch (error) {
  console.error(error.message);
  process.exitCode = 2;
}
