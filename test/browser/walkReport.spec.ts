import { publishReport } from '@dog-walker/mobile/data/visits/reportCommands.ts';
import { expect } from '@playwright/test';
import { test } from '../support/browser/browserTest.ts';
import { listAccessibilityViolations } from '../support/browser/listAccessibilityViolations.ts';
import { createSignedInDevice, syncDevices } from '../support/devices.ts';
import { addBookedClient, addTrackedWalk, buildNoteEdit, createPhotoEdit } from '../support/walks.ts';

test('a walk report with photos has no accessibility violations', async ({ page, server }) => {
  const reportToken = 'ab'.repeat(16);
  const device = await createSignedInDevice(server);
  const hannah = await addBookedClient(device);
  const photoEdits = [await createPhotoEdit(device, [hannah]), await createPhotoEdit(device, [hannah])];
  await addTrackedWalk(device, [hannah], [buildNoteEdit(hannah, 'Great recall'), ...photoEdits]);
  await device.runCommand(publishReport, hannah.visitId, reportToken);
  await syncDevices(device);

  await page.goto(`${server.url}/r/${reportToken}`);

  await expect(page.getByRole('heading', { name: 'Biscuit’s walk' })).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
});
