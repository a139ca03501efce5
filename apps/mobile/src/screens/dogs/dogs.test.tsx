import { createOfflineDevice } from '@dog-walker/test/devices.ts';
import { addClient } from '@dog-walker/test/records.ts';
import { fillField, openTab, pressControl, renderApp } from '@dog-walker/test/renderApp.tsx';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

async function openClientDetail() {
  const device = await createOfflineDevice();
  await addClient(device);
  await renderApp(device);
  await openTab('Clients');
  await pressControl(/^Hannah Clarke/);
  return device;
}

async function openDogEditor() {
  const device = await openClientDetail();
  await pressControl(/^Biscuit/);
  return device;
}

test('the medical alert of a new dog is shown on Client detail', async () => {
  await openClientDetail();

  await pressControl('Add dog');
  await fillField('Name', 'Pepper');
  await fillField('Medical notes', 'Chicken allergy');
  await pressControl('Save dog');

  expect(await screen.findByText('Chicken allergy')).toBeOnTheScreen();
});

test('a photo is saved with the dog', async () => {
  const device = await openDogEditor();

  await pressControl('Add photo');
  await pressControl('Take a photo');
  await pressControl('Save dog');

  expect(await device.listRows('photo')).toHaveLength(1);
});

test('a date of birth replaces an invalid age', async () => {
  const device = await openDogEditor();
  await fillField('Age in years', '2019');

  await pressControl('Date of birth', 'radio');
  await pressControl('Save dog');

  expect(await device.listRows('dog')).toMatchObject([{ birthDate: '2026-01-13', ageYears: null }]);
});

test('an archived dog is marked on Client detail', async () => {
  await openDogEditor();

  await pressControl('No longer walking Biscuit?');
  await pressControl('Archive Biscuit');

  expect(await screen.findByText('No longer walking with you')).toBeOnTheScreen();
});

test('deleting a dog with unsaved edits returns to Client detail without a second confirmation', async () => {
  await openDogEditor();
  await fillField('Breed', 'Collie');

  await pressControl('Added by mistake? Delete');
  await pressControl('Delete Biscuit');

  expect(await screen.findByText('Add one to start booking walks')).toBeOnTheScreen();
});
