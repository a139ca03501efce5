import { sumAmountsPence } from '@dog-walker/domain/billing/calculateCharges.ts';
import { settleInvoices } from '@dog-walker/domain/billing/settleInvoices.ts';
import { DAY_MS } from '@dog-walker/domain/time/durations.ts';
import { addCharge, getCurrentDate, readBalancePence } from '@dog-walker/test/billing.ts';
import { createOfflineDevice } from '@dog-walker/test/devices.ts';
import { addClient, addLoggedVisit } from '@dog-walker/test/records.ts';
import { applyEdits, buildAbsenceEdit } from '@dog-walker/test/walks.ts';
import { sumBy, uniq } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { CommandError } from '../CommandError.ts';
import { createInvoices } from '../invoices/createInvoices.ts';
import { markInvoiceSent, voidInvoice } from '../invoices/invoiceCommands.ts';
import { listInconsistentInvoices } from '../invoices/listInconsistentInvoices.ts';
import { listUnpaidInvoices } from '../invoices/listUnpaidInvoices.ts';
import { markInvoicePaid } from '../payments/markInvoicePaid.ts';
import { deletePayment, recordPayment } from '../payments/paymentCommands.ts';
import { writeOffDebt } from '../payments/writeOffDebt.ts';
import { deleteVisit, updateVisits } from '../visits/visitCommands.ts';
import { findLoggedHousehold } from '../visits/visitLogQueries.ts';
import { listUninvoicedEntries } from './uninvoicedEntries.ts';

const PROPERTY_OPTIONS = { seed: 20_270_113, numRuns: 25 };

async function selectRow(device, entity, index) {
  const rows = await device.listRows(entity);
  return rows[index % rows.length];
}

/** Returns an operation that calls `applyToRow` with one of the rows of `entity`, if any exists. */
function createRowOperation(entity, applyToRow) {
  return async (device, step) => {
    const row = await selectRow(device, entity, step.index);
    if (row) await applyToRow(device, row, step);
  };
}

/** Records that the first dog stayed at home, which removes its charge. */
async function removeDog(device, { id, dogIds }) {
  if (dogIds.length === 1) return;
  const household = await device.runQuery(findLoggedHousehold, id);
  await device.runCommand(updateVisits, applyEdits([household], [buildAbsenceEdit({ visitId: id }, [dogIds[0]])]));
}

const operations = {
  logVisit: (device, { household }) => addLoggedVisit(device, household, { date: getCurrentDate(device) }),
  addDiscount: (device, { household, amountPence }) => addCharge(device, household, amountPence, { kind: 'discount' }),
  addCharge: (device, { household, amountPence }) => addCharge(device, household, amountPence),
  editVisit: createRowOperation('visit', removeDog),
  deleteVisit: createRowOperation('visit', (device, { id }) => device.runCommand(deleteVisit, id)),
  invoiceAll: (device) => device.runCommand(createInvoices),
  invoiceClient: (device, { household }) => device.runCommand(createInvoices, household.clientId),
  sendInvoice: createRowOperation('invoice', (device, { id }) => device.runCommand(markInvoiceSent, id, 'email')),
  voidInvoice: createRowOperation('invoice', (device, { id }) => device.runCommand(voidInvoice, id)),
  markPaid: createRowOperation('invoice', (device, { id }) => device.runCommand(markInvoicePaid, id)),
  payPart: createRowOperation('invoice', (device, { id, clientId }, { amountPence }) =>
    device.runCommand(recordPayment, { clientId, invoiceId: id, amountPence, method: 'cash' }),
  ),
  addPrepayment: (device, { household: { clientId }, amountPence }) =>
    device.runCommand(recordPayment, { clientId, amountPence, method: 'cash' }),
  addRefund: (device, { household: { clientId }, amountPence }) =>
    device.runCommand(recordPayment, { clientId, amountPence: -amountPence, method: 'cash' }),
  addWriteOff: (device, { household: { clientId }, amountPence }) =>
    device.runCommand(writeOffDebt, { clientId, amountPence }),
  undoPayment: createRowOperation('payment', (device, { id }) => device.runCommand(deletePayment, id)),
};

const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(operations)),
    index: fc.nat(99),
    amountPence: fc.integer({ min: 1, max: 3000 }),
  }),
  { maxLength: 100, size: 'max' },
);

/** Applies one step a day to two clients. A step that a command refuses changes nothing. */
async function runSteps(steps, checkStep?) {
  const device = await createOfflineDevice();
  const households = [
    await addClient(device, { name: 'Ada', dogNames: ['Fig', 'Moss', 'Nell'] }),
    await addClient(device, { name: 'Tom', dogNames: ['Otis', 'Rolo'] }),
  ];
  for (const step of steps) {
    device.clock.advanceTime(DAY_MS);
    try {
      await operations[step.name](device, { ...step, household: households[step.index % households.length] });
    } catch (error) {
      if (!(error instanceof CommandError)) throw error;
    }
    for (const household of households) await checkStep?.(device, household);
  }
  return device;
}

/** The credit comes from every stored row, and the other terms from the queries that the screens use. */
async function expectBalanceEquation(device, { clientId }) {
  const listClientRows = async (entity) => (await device.listRows(entity)).filter((row) => row.clientId === clientId);
  const payments = await listClientRows('payment');
  const invoices = (await listClientRows('invoice')).map((invoice) => ({
    ...invoice,
    paidPence: sumAmountsPence(payments.filter((payment) => payment.invoiceId === invoice.id)),
  }));
  const { creditPence } = settleInvoices(invoices, sumAmountsPence(payments));
  const uninvoicedPence = sumAmountsPence(await device.runQuery(listUninvoicedEntries, clientId));
  const unpaidInvoices = await device.runQuery(listUnpaidInvoices, getCurrentDate(device), clientId);
  const amountsDuePence = sumBy(unpaidInvoices, (invoice) => invoice.amountDuePence);

  expect(await readBalancePence(device, { clientId })).toBe(uninvoicedPence + amountsDuePence - creditPence);
}

test('after every step, a balance equals the uninvoiced total plus the amounts due minus the credit', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    await runSteps(steps, expectBalanceEquation);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('no sequence of steps repeats an invoice number', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const device = await runSteps(steps);
    const numbers = (await device.listRows('invoice')).map((invoice) => invoice.number);
    expect(numbers).toEqual(uniq(numbers));
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('no sequence of steps on one device leaves an inconsistent invoice', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const device = await runSteps(steps);
    expect(await device.runQuery(listInconsistentInvoices)).toEqual([]);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
