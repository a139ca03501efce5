import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { mergeSyncOps } from './mergeSyncOps.ts';

const id = randomUUID();
const blankNote = {
  visitId: id,
  dogId: id,
  text: '',
  hasUrinated: false,
  hasDefecated: false,
  wasGivenWater: false,
  wasFed: false,
  deletedAt: null,
};

function buildOp(payload, createdAt) {
  return { id: randomUUID(), entity: 'dogNote', recordId: id, op: 'upsert', payload, createdAt };
}

/** Merges each operation as a push of its own. */
function mergeInOrder(...syncOps) {
  let storedRows = [];
  for (const syncOp of syncOps) {
    storedRows = mergeSyncOps({ syncOps: [syncOp], storedRows, repeatedCount: 0, serverTime: 9000 }).rowsToWrite;
  }
  return storedRows[0].fields;
}

const writtenCreate = buildOp({ ...blankNote, text: 'Great recall', wasFed: true }, 1000);
const laterBlankCreate = buildOp(blankNote, 2000);

test.each([
  ['after', [writtenCreate, laterBlankCreate]],
  ['before', [laterBlankCreate, writtenCreate]],
])('a later blank create that arrives %s a written note keeps the note', (_order, syncOps) => {
  expect(mergeInOrder(...syncOps)).toMatchObject({ text: 'Great recall', wasFed: true });
});

test('an update clears a note', () => {
  expect(mergeInOrder(writtenCreate, buildOp({ text: '' }, 2000)).text).toBe('');
});

test('a blank create clears a deleted note', () => {
  expect(mergeInOrder(writtenCreate, buildOp({ deletedAt: 1500 }, 1500), laterBlankCreate).text).toBe('');
});
