import { publishReport, withdrawReport } from '@dog-walker/mobile/data/visits/reportCommands.ts';
import { deleteVisit } from '@dog-walker/mobile/data/visits/visitCommands.ts';
import { createSignedInDevice, syncDevices } from '@dog-walker/test/devices.ts';
import { test } from '@dog-walker/test/serverTest.ts';
import {
  addBookedClient,
  addBookedGroup,
  addTrackedWalk,
  buildNoteEdit,
  createPhotoEdit,
} from '@dog-walker/test/walks.ts';
import sharp from 'sharp';
import { expect } from 'vitest';

const TOKEN = 'ab'.repeat(16);

/** Always reads the body, because an unfinished response delays closing the server. */
async function fetchReport(server, path = '', token = TOKEN) {
  const response = await fetch(`${server.url}/r/${token}${path}`);
  return { status: response.status, headers: response.headers, body: Buffer.from(await response.arrayBuffer()) };
}

async function readReport(server, token = TOKEN) {
  return (await fetchReport(server, '', token)).body.toString();
}

/** A synced walk with one photo, whose report has `TOKEN`. */
async function addSharedWalk(server, { note = 'Great recall', dogNames = ['Biscuit'], photo } = {}) {
  const device = await createSignedInDevice(server);
  if (photo) device.services.photoPicker.photo = photo;
  const hannah = await addBookedClient(device, { dogNames });
  const photoEdit = await createPhotoEdit(device, [hannah]);
  await addTrackedWalk(device, [hannah], [buildNoteEdit(hannah, note), photoEdit]);
  await device.runCommand(publishReport, hannah.visitId, TOKEN);
  await syncDevices(device);
  return { device, visitId: hannah.visitId, photoPath: `/photos/${photoEdit.photoIds[0]}` };
}

test('the report shows the notes, times, distance and route shape', async ({ server }) => {
  await addSharedWalk(server);

  const page = await readReport(server);

  for (const text of ['Biscuit’s walk', 'Great recall', '10:40 to 11:40', '1.9 mi', 'The shape of the route']) {
    expect(page).toContain(text);
  }
});

test('the link preview has the title and the first photo', async ({ server }) => {
  const { photoPath } = await addSharedWalk(server);

  const page = await readReport(server);

  expect(page).toContain('property="og:title" content="Biscuit’s walk"');
  expect(page).toContain(`property="og:image" content="${server.dependencies.publicUrl}/r/${TOKEN}${photoPath}"`);
});

test('no report of a group contains another client’s names or notes, or any coordinates', async ({ server }) => {
  const device = await createSignedInDevice(server);
  const group = await addBookedGroup(device);
  const notes = ['Swam', 'Limped', 'Howled'];
  const tokens = ['a', 'b', 'c'].map((digit) => digit.repeat(32));
  await addTrackedWalk(
    device,
    group,
    group.map((client, index) => buildNoteEdit(client, notes[index])),
  );
  for (const [index, { visitId }] of group.entries()) await device.runCommand(publishReport, visitId, tokens[index]);
  await syncDevices(device);

  const pages = await Promise.all(tokens.map((token) => readReport(server, token)));

  const [{ encodedPoints }] = await device.listRows('route');
  const privateTextPattern =
    /Hannah|Clarke|Priya|Shah|Tom|Okafor|Biscuit|Mabel|Otis|Swam|Limped|Howled|51\.5\d|0\.123/g;
  expect(pages.map((page) => [...new Set(page.match(privateTextPattern))])).toEqual([
    ['Biscuit', 'Swam'],
    ['Mabel', 'Limped'],
    ['Otis', 'Howled'],
  ]);
  expect(pages.join()).not.toContain(encodedPoints);
});

test('a report does not serve a photo that only another client of the group got', async ({ server }) => {
  const device = await createSignedInDevice(server);
  const [hannah, priya] = await addBookedGroup(device);
  const photoEdit = await createPhotoEdit(device, [priya]);
  await addTrackedWalk(device, [hannah, priya], [photoEdit]);
  await device.runCommand(publishReport, hannah.visitId, TOKEN);
  await syncDevices(device);

  const response = await fetchReport(server, `/photos/${photoEdit.photoIds[0]}`);

  expect(response.status).toBe(404);
});

test('a report’s photo has no location metadata', async ({ server }) => {
  const bytes = await sharp({ create: { width: 8, height: 6, channels: 3, background: 'green' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  const { photoPath } = await addSharedWalk(server, { photo: { bytes, widthPx: 8, heightPx: 6 } });

  const response = await fetchReport(server, photoPath);

  const { width, exif } = await sharp(response.body).metadata();
  expect({ width, exif }).toEqual({ width: 8, exif: undefined });
});

test('a photo without a file is announced instead of linked', async ({ server }) => {
  const { device, photoPath } = await addSharedWalk(server);
  await server.dependencies.fileStorage.deleteAll(device.credentialStore.getCredentials().authSubject);

  const page = await readReport(server);

  expect(page).toContain('1 photo is still on the way');
  expect(page).not.toContain(photoPath);
});

test('markup in names and notes stays text', async ({ server }) => {
  await addSharedWalk(server, { note: '<script>alert(1)</script>', dogNames: ['"><script>'] });

  const page = await readReport(server);

  expect(page).not.toContain('<script');
  expect(page).toContain('&lt;script>alert(1)');
});

test('a report is not indexable', async ({ server }) => {
  await addSharedWalk(server);

  const response = await fetchReport(server);

  expect(response.headers.get('x-robots-tag')).toBe('noindex');
});

test('a report’s token is not logged', async ({ server }) => {
  await addSharedWalk(server);

  await fetchReport(server);

  expect(server.logLines.join()).not.toContain(TOKEN);
});

test.for([TOKEN, 'abab', '%00'])(
  'the unknown token %s gets a page that says the report is not here yet',
  async (token, { server }) => {
    expect(await readReport(server, token)).toContain('This report isn’t here yet');
  },
);

test.for([
  ['withdrawing the link', withdrawReport],
  ['deleting the visit', deleteVisit],
])('%s removes the page and its photos', async ([, command], { server }) => {
  const { device, visitId, photoPath } = await addSharedWalk(server);

  await device.runCommand(command, visitId);

  await syncDevices(device);
  expect((await fetchReport(server)).status).toBe(404);
  expect((await fetchReport(server, photoPath)).status).toBe(404);
});
