import { buildNumberedClientCsv, offerFile } from '@dog-walker/test/clientFiles.ts';
import { createOfflineDevice } from '@dog-walker/test/devices.ts';
import { openTab, pressControl, renderApp } from '@dog-walker/test/renderApp.tsx';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

async function openPreview(text, fileName?) {
  const device = await createOfflineDevice();
  offerFile(device, text, fileName);
  await renderApp(device);
  await openTab('Clients');
  await pressControl('Import from a spreadsheet');
  await pressControl('Choose a CSV file');
  return device;
}

async function listNames(device, entity) {
  return (await device.listRows(entity)).map((row) => row.name);
}

test('adds the ticked clients offline and shows the Clients list', async () => {
  const device = await openPreview('Name,Dog\nBen Cole,Kit\nZoë Park,Bo');

  await pressControl(/^Ben Cole/, 'checkbox');
  await pressControl('Add 1 client');

  expect(await screen.findByText('1 of 10 free clients')).toBeOnTheScreen();
  expect(await listNames(device, 'client')).toEqual(['Zoë Park']);
});

test('imports a column by the meaning that the walker gives it', async () => {
  const device = await openPreview('Name,Pooch\nBen Cole,Kit');

  await pressControl('Columns', 'radio');
  await pressControl(/^Pooch/);
  await pressControl('Dogs’ names', 'radio');
  await pressControl('Add 1 client');

  await screen.findByText('1 client added');
  expect(await listNames(device, 'dog')).toEqual(['Kit']);
});

test('names the row and the cause of a problem', async () => {
  await openPreview('Name,Phone\nBen Cole,\n,07700 900111');

  await pressControl('1 row can’t be added');

  expect(await screen.findByText('Row 3 can’t be added')).toBeOnTheScreen();
  expect(screen.getByText('It needs an owner’s name, of up to 200 characters.')).toBeOnTheScreen();
});

test('lets the walker choose who fits under the free cap', async () => {
  const device = await openPreview(buildNumberedClientCsv(11));

  await pressControl(/^Owner 1,/, 'checkbox');
  await pressControl(/^Owner 11,/, 'checkbox');
  await pressControl('Add 10 clients');

  await screen.findByText('10 clients added');
  expect(await listNames(device, 'client')).toContain('Owner 11');
});

test('"Tick all" includes an inactive client', async () => {
  await openPreview('Name,Inactive\nBen Cole,Yes');

  await pressControl('Tick all');

  expect(await screen.findByText('1 of 1 ticked')).toBeOnTheScreen();
});

test('asks before discarding the choices of the preview', async () => {
  await openPreview('Name\nBen Cole');
  await pressControl(/^Ben Cole/, 'checkbox');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('says how to save a workbook as CSV', async () => {
  await openPreview('PK', 'Clients.xlsx');

  expect(await screen.findByText('File, Save As, CSV UTF-8')).toBeOnTheScreen();
});
