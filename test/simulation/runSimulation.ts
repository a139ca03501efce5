import { MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { CommandError } from '@dog-walker/mobile/data/CommandError.ts';
import { differenceBy } from 'es-toolkit';
import { syncDevices } from '../support/devices.ts';
import { TEST_TIME } from '../support/testTime.ts';
import { billingActions } from './actions/billingActions.ts';
import { bookingActions } from './actions/bookingActions.ts';
import { clientActions } from './actions/clientActions.ts';
import { serverActions } from './actions/serverActions.ts';
import { undoCommand } from './actions/undoActions.ts';
import { visitActions } from './actions/visitActions.ts';
import { createSimulation } from './createSimulation.ts';
import { changeClock, relaunchApp, scheduleAppKill } from './deviceFaults.ts';
import { listViolations } from './listViolations.ts';
import { connectFaultyNetwork, connectReliableNetwork, deliverDelayedPush } from './networkFaults.ts';
import { NoTargetError } from './pickRecords.ts';

const STEP_COUNT = 100;

const commandActions = [...clientActions, ...bookingActions, ...visitActions, ...billingActions, [10, undoCommand]];
const allActions = [
  ...commandActions,
  ...serverActions,
  [45, syncDevice],
  [6, scheduleAppKill],
  [6, changeClock],
  [4, deliverDelayedPush],
];

async function syncDevice({ history }, device) {
  const deletions = [...history.listKnownDeletions(device.name), ...history.listKnownDeletions('server')];
  if (await device.syncEngine.runSync()) history.recordSync(device.name, deletions);
}

/** Bypasses the app's connection, so that it does not count towards a kill. */
function listVisitsAndPayments({ sqlite }) {
  return sqlite
    .prepare(
      `select 'visit' as entity, id, deletedAt from visits union all select 'payment', id, deletedAt from payments`,
    )
    .all();
}

function recordRowChanges({ history }, device, previousRows) {
  const changedRows = differenceBy(listVisitsAndPayments(device), previousRows, (row) => `${row.id}/${row.deletedAt}`);
  for (const { entity, id, deletedAt } of changedRows) {
    if (deletedAt === null) history.recordSave(device.name, entity, id);
    else history.recordDeletion(device.name, id);
  }
}

/** Returns the outcome for the trace. */
async function runAction(simulation, device, action) {
  try {
    await action(simulation, device);
    return 'done';
  } catch (error) {
    if (error instanceof NoTargetError) return 'no target';
    if (error instanceof CommandError) return 'refused';
    if (!device.killTrigger.hasFired()) simulation.unexpectedErrors.push(error);
    return 'failed';
  }
}

async function runStep(simulation, device, weightedActions) {
  const { server, devices, random, trace } = simulation;
  const elapsedMs = 1 + random.getInteger(2 * MINUTE_MS);
  for (const { clock } of [server, ...devices]) clock.advanceTime(elapsedMs);

  const action = random.pickWeightedItem(weightedActions);
  const traceEntry = { device: device.name, event: action.name };
  trace.push(traceEntry);
  const previousRows = listVisitsAndPayments(device);
  traceEntry.outcome = await runAction(simulation, device, action);
  if (traceEntry.outcome === 'done' && action !== syncDevice) recordRowChanges(simulation, device, previousRows);
}

async function runFaultySteps(simulation) {
  const { devices, random, trace } = simulation;
  for (const device of devices) {
    connectFaultyNetwork(simulation, device, () => runStep(simulation, device, [...commandActions, ...serverActions]));
  }
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const device = random.pickItem(devices);
    await runStep(simulation, device, allActions);
    if (!device.killTrigger.hasFired()) continue;
    trace.push({ device: device.name, event: relaunchApp.name });
    await relaunchApp(device);
  }
}

async function syncWithoutFaults(simulation) {
  const { devices, unexpectedErrors } = simulation;
  for (const device of devices) {
    device.killTrigger.remainingStatementCount = Infinity;
    connectReliableNetwork(simulation, device);
  }
  await syncDevices(...devices, ...devices).catch((error) => unexpectedErrors.push(error));
}

/** Runs `seed` as a new walker. `server` comes from `startRestartableServer`, and can run each seed once. */
export async function runSimulation(server, seed) {
  server.clock.setTime(TEST_TIME);
  server.logLines.length = 0;
  // Every seed sends its booking requests from the loopback address.
  await server.queryRows('delete from rate_limits');

  const simulation = await createSimulation(server, seed);
  await runFaultySteps(simulation);
  await syncWithoutFaults(simulation);
  const violations = await listViolations(simulation);
  for (const { sqlite } of simulation.devices) sqlite.close();
  return { violations, trace: simulation.trace };
}
