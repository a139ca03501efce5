import { DAY_MS, MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { cancelBooking } from '@dog-walker/mobile/data/bookings/bookingStatusCommands.ts';
import { acceptRequest, declineRequest } from '@dog-walker/mobile/data/requests/requestCommands.ts';
import { publishBookingPage, receiveRequest, REQUESTER_EMAIL } from '@dog-walker/test/autopilot.ts';
import { createSignedInDevice, syncDevices } from '@dog-walker/test/devices.ts';
import { test } from '@dog-walker/test/serverTest.ts';
import { REFUSED_ADDRESS } from '@dog-walker/test/startMailbox.ts';
import { expect } from 'vitest';
import { ANSWER_EMAIL_JOB, sendAnswerEmails } from './sendAnswerEmails.ts';

/** Publishes the page on a server whose worker is stopped, so that only the test runs the job. */
async function publishWithoutWorker(server) {
  await server.dependencies.jobQueue.offWork(ANSWER_EMAIL_JOB);
  return publishBookingPage(server);
}

async function addDeclinedRequest(server, device, values?) {
  await device.runCommand(declineRequest, await receiveRequest(server, device, values));
  await syncDevices(device);
}

function listSubjects(server) {
  return server.mailbox.listMessagesTo(REQUESTER_EMAIL).map((message) => message.subject);
}

test('the push of an acceptance emails the requester without waiting for the schedule', async ({ server }) => {
  const device = await publishBookingPage(server);
  await device.runCommand(acceptRequest, await receiveRequest(server, device), null);

  await syncDevices(device);

  await expect
    .poll(() => server.mailbox.listMessagesTo(REQUESTER_EMAIL), { timeout: 20_000 })
    .toMatchObject([
      {
        subject: 'Your walk is booked: Thu 14 Jan, 14:00 · 60 min',
        from: { value: [{ name: 'Muddy Paws' }] },
        replyTo: { text: 'walker@example.com' },
      },
    ]);
});

test('a push that answers no request queues no job', async ({ server }) => {
  await publishWithoutWorker(server);

  expect(await server.dependencies.jobQueue.findJobs(ANSWER_EMAIL_JOB)).toEqual([]);
});

test('a pending request causes no email', async ({ server }) => {
  await receiveRequest(server, await publishWithoutWorker(server));

  await sendAnswerEmails(server.dependencies);

  expect(listSubjects(server)).toEqual([]);
});

test('concurrent and later runs send an answer once', async ({ server }) => {
  await addDeclinedRequest(server, await publishWithoutWorker(server));

  await Promise.all([sendAnswerEmails(server.dependencies), sendAnswerEmails(server.dependencies)]);
  server.clock.advanceTime(DAY_MS);
  await sendAnswerEmails(server.dependencies);

  expect(listSubjects(server)).toEqual(['Sorry, this walk isn’t possible: Thu 14 Jan, 14:00 · 60 min']);
});

test('an email that the mail server refused is sent by a later run', async ({ server }) => {
  await addDeclinedRequest(server, await publishWithoutWorker(server));
  server.mailbox.refusedAddresses.add(REQUESTER_EMAIL);
  await sendAnswerEmails(server.dependencies);
  server.mailbox.refusedAddresses.clear();
  server.clock.advanceTime(MINUTE_MS);

  await sendAnswerEmails(server.dependencies);

  expect(listSubjects(server)).toHaveLength(1);
});

test('a refused email does not block another one', async ({ server }) => {
  const device = await publishWithoutWorker(server);
  await addDeclinedRequest(server, device, { email: REFUSED_ADDRESS });
  await addDeclinedRequest(server, device);

  await sendAnswerEmails(server.dependencies);

  expect(listSubjects(server)).toHaveLength(1);
});

test('a request that is accepted and cancelled offline is not confirmed', async ({ server }) => {
  const device = await publishWithoutWorker(server);
  await device.runCommand(acceptRequest, await receiveRequest(server, device), null);
  const [booking] = await device.listRows('booking');
  await device.runCommand(cancelBooking, booking, { fee: 'none', scope: 'single' });
  await syncDevices(device);

  await sendAnswerEmails(server.dependencies);

  expect(listSubjects(server)).toEqual([expect.stringMatching(/^Sorry/)]);
});

test('an answer that another device reverses is followed by the final one', async ({ server }) => {
  const device = await publishWithoutWorker(server);
  const bookingId = await receiveRequest(server, device);
  const otherDevice = await createSignedInDevice(server);
  await device.runCommand(declineRequest, bookingId);
  await syncDevices(device);
  await sendAnswerEmails(server.dependencies);
  await otherDevice.runCommand(acceptRequest, bookingId, null);
  await syncDevices(otherDevice);

  await sendAnswerEmails(server.dependencies);

  expect(listSubjects(server)).toEqual([
    expect.stringMatching(/^Sorry/),
    expect.stringMatching(/^Your walk is booked/),
  ]);
});
