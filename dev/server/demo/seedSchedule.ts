import { bookingFormSchema, type BookingFormValues } from '@dog-walker/domain/forms/bookingForm.ts';
import { getNewBookingFormValues } from '@dog-walker/domain/forms/bookingFormValues.ts';
import { addDays, type IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { createBooking, skipWalksDuringSit } from '@dog-walker/mobile/data/bookings/saveBooking.ts';
import { listClients } from '@dog-walker/mobile/data/clients/clientQueries.ts';
import type { AppRuntime } from '@dog-walker/mobile/data/createAppRuntime.ts';
import { createTimeOff } from '@dog-walker/mobile/data/timeOff/timeOffCommands.ts';
import { createPriceListItem } from '@dog-walker/mobile/data/walker/priceListCommands.ts';
import { listPriceListItems } from '@dog-walker/mobile/data/walker/walkerQueries.ts';
import { demoClients, type DemoClientKey } from './demoBusiness.ts';

const WEEKDAYS = [1, 2, 3, 4, 5];

/** Books the regular week from `startDate`, and a sit, a one-off walk and time off after `currentDate`. */
export async function seedSchedule(runtime: AppRuntime, startDate: IsoDate, currentDate: IsoDate): Promise<void> {
  const clients = await runtime.database.read(listClients);
  const [halfHourItem] = await runtime.database.read(listPriceListItems);
  const popInId = await runtime.runCommand(createPriceListItem, {
    name: 'Pop-in',
    durationMin: 20,
    ratePence: 1000,
    extraDogRatePence: null,
    isTracked: false,
  });
  const findClient = (key: DemoClientKey): (typeof clients)[number] | undefined =>
    clients.find((client) => client.name === demoClients[key].name);

  async function bookClient(key: DemoClientKey, time: string, values: Partial<BookingFormValues>): Promise<void> {
    const client = findClient(key);
    const defaults = getNewBookingFormValues({ date: startDate, time });
    const plan = bookingFormSchema.parse({
      ...defaults,
      clientId: client?.id,
      dogIds: client?.dogs.map((dog) => dog.id),
      intervalWeeks: values.weekdays ? 1 : null,
      ...values,
    });
    await runtime.runCommand(createBooking, plan);
    if (plan.type === 'sit') await runtime.runCommand(skipWalksDuringSit, plan);
  }

  await bookClient('tom', '09:00', { weekdays: WEEKDAYS });
  await bookClient('george', '09:00', { weekdays: [1, 3, 5] });
  await bookClient('hannah', '11:00', { weekdays: [1, 3, 5, 7], notes: 'Towel by the back door.' });
  await bookClient('marta', '10:30', { weekdays: [2, 4] });
  await bookClient('priya', '10:00', { weekdays: [6] });
  await bookClient('ada', '12:30', { weekdays: [1, 2, 3, 4], priceListItemId: popInId, durationMin: '20' });
  await bookClient('priya', '13:30', { weekdays: [1, 3, 4] });
  await bookClient('imogen', '13:30', { weekdays: [2, 3, 4, 6] });
  await bookClient('dev', '13:30', { weekdays: WEEKDAYS });
  await bookClient('sian', '15:00', {
    weekdays: [3, 5],
    intervalWeeks: 2,
    priceListItemId: halfHourItem?.id,
    durationMin: '30',
  });
  await bookClient('marta', '17:00', { type: 'sit', date: currentDate, sitEndDate: addDays(currentDate, 3) });
  await bookClient('sian', '16:00', { date: addDays(currentDate, 1) });

  await runtime.runCommand(createTimeOff, {
    clientId: findClient('george')?.id ?? null,
    startDate: addDays(currentDate, 7),
    endDate: addDays(currentDate, 16),
    skippedBookingIds: [],
  });
}
