import { getBookingKey } from '@dog-walker/mobile/data/bookings/bookingDetails.ts';
import { listUnloggedBookings } from '@dog-walker/mobile/data/bookings/bookingQueries.ts';
import { encryptEntryInstructions } from '@dog-walker/mobile/data/clients/entryInstructions.ts';
import { createTimeOff } from '@dog-walker/mobile/data/timeOff/timeOffCommands.ts';
import { logBookedVisits } from '@dog-walker/mobile/data/visits/logBookedVisits.ts';
import { range } from 'es-toolkit';
import { buyAutopilot } from '../support/autopilot.ts';
import { addBooking, addClient } from '../support/records.ts';

/** The owner's name, then the dogs' names. */
const households = [
  'Hannah Clarke, Biscuit, Pepper',
  'Priya Shah, Mabel',
  'Siân Evans, Rolo',
  'Marta Nowak, Luna',
  'Tom Okafor, Otis',
  'George Whitfield, Alfie, Nell',
  'Imogen Hart, Moss',
  'Dev Patel, Ziggy',
  'Ada Byrne, Fig',
  'Callum Reid, Haggis',
  'Bethan Price, Mostyn',
  'Yusuf Demir, Pasha',
  'Olive Barnes, Dot',
  'Joe Lam, Mochi',
  'Ruth Adler, Barnaby',
  'Kit Sandhu, Juno',
  'Eleanor Fairweather, Montgomery',
  'Liam Doyle, Finn',
  'Nadia Karim, Saffy',
  'Will Tucker, Scout',
  'Freya Lund, Bramble',
  'Chris Obi, Ted',
  'Una Walsh, Pickle',
  'Victor Sousa, Bento',
  'Zara Ali, Clover',
].map((names) => names.split(', '));

const medicalNotesByDogName = {
  Pepper: 'Chicken allergy',
  Ziggy: 'Bad back, no stairs',
  Pickle: 'Tablet with breakfast',
};
const streets = ['Alder Road', 'Elm Grove', 'Mill Court', 'Canal Street', 'Quarry Steps'];

const weeklyWalks = [
  { clientIndexes: range(5, 9), time: '09:00', weekdays: [1, 2, 3, 4, 5] },
  { clientIndexes: range(0, 5), time: '11:00', weekdays: [1, 3, 5] },
  { clientIndexes: range(9, 14), time: '11:00', weekdays: [2, 4] },
  { clientIndexes: range(14, 19), time: '14:00', weekdays: [1, 2, 3, 4, 5] },
  { clientIndexes: [19], time: '14:30', weekdays: [3, 5] },
  { clientIndexes: [20], time: '12:30', weekdays: [1, 3], durationMin: '30' },
  { clientIndexes: [21], time: '12:45', weekdays: [3, 4], durationMin: '30' },
];

/** 25 clients with three groups a day, overlapping walks, two sits and time off. Walks that have ended are logged. */
export async function addFullSchedule(device) {
  await buyAutopilot(device);
  const clients = [];
  for (const [index, [name, ...dogNames]] of households.entries()) {
    clients.push(
      await addClient(device, {
        name,
        phone: `+447700900${200 + index}`,
        addressText: `${index * 3 + 2} ${streets[index % streets.length]}\nBristol`,
        entryInstructions: encryptEntryInstructions(device, `Key safe by the side gate: ${4800 + index}`),
        dogs: dogNames.map((dogName) => ({ name: dogName, medicalNotes: medicalNotesByDogName[dogName] ?? '' })),
      }),
    );
  }
  for (const { clientIndexes, ...values } of weeklyWalks) {
    for (const index of clientIndexes) {
      await addBooking(device, clients[index], { date: '2027-01-11', intervalWeeks: 1, ...values });
    }
  }
  await addBooking(device, clients[22], { type: 'sit', date: '2027-01-12', time: '17:00', sitEndDate: '2027-01-15' });
  await addBooking(device, clients[23], { type: 'sit', date: '2027-01-13', time: '18:00', sitEndDate: '2027-01-17' });
  for (const period of [
    { clientId: clients[9].clientId, startDate: '2027-01-14', endDate: '2027-01-19' },
    { clientId: null, startDate: '2027-01-21', endDate: '2027-01-26' },
  ]) {
    await device.runCommand(createTimeOff, { ...period, skippedBookingIds: [] });
  }
  const endedBookings = await device.runQuery(listUnloggedBookings, device.clock.getTime());
  await device.runCommand(logBookedVisits, endedBookings.map(getBookingKey));
}
