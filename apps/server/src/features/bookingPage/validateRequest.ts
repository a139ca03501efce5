import { findSlotConflict } from '@dog-walker/domain/availability/findSlotConflict.ts';
import {
  getBookableRange,
  isBookableStart,
  listFreeTimes,
  MAX_REQUEST_NIGHT_COUNT,
} from '@dog-walker/domain/availability/freeSlots.ts';
import { normalizeSearchText } from '@dog-walker/domain/clients/searchClients.ts';
import { allowEmptyInput, phoneInputSchema } from '@dog-walker/domain/forms/inputSchemas.ts';
import {
  dateSchema,
  emailSchema,
  nameSchema,
  shortTextSchema,
  textSchema,
  timeOfDaySchema,
} from '@dog-walker/domain/model/fieldSchemas.ts';
import type { Booking, Requester } from '@dog-walker/domain/model/schedule.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import { countDaysBetween, isDateInRange } from '@dog-walker/domain/time/calendarDate.ts';
import { MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import { getLondonInstant, type Interval } from '@dog-walker/domain/time/londonTime.ts';
import { compact, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import type { PageContext } from './readPageContext.ts';
import type { RequestErrors, RequestValues } from './requestValues.ts';

export const MAX_MESSAGE_LENGTH = 2000;
const MAX_REQUEST_DOG_COUNT = 10;

export interface ValidRequest extends Pick<Booking, 'type' | 'start' | 'end' | 'priceListItemId' | 'notes'> {
  requester: Requester;
}

type Validation<Value> = { value: Value; errors?: undefined } | { value?: undefined; errors: RequestErrors };

/** "Biscuit, Pepper and Rolo" is three dogs. */
function splitDogNames(text: string): string[] {
  return uniqBy(compact(text.split(/[,&]|\sand\s/i).map((name) => name.trim())), normalizeSearchText);
}

const detailsSchema = z.object({
  name: shortTextSchema.min(1, 'Enter your name'),
  email: emailSchema,
  phone: allowEmptyInput(phoneInputSchema),
  addressText: shortTextSchema.min(1, 'Enter your address and postcode'),
  dogNames: shortTextSchema
    .transform(splitDogNames)
    .pipe(
      z
        .array(nameSchema)
        .min(1, 'Enter your dog’s name')
        .max(MAX_REQUEST_DOG_COUNT, `Enter up to ${MAX_REQUEST_DOG_COUNT} dogs`),
    ),
  notes: textSchema.max(MAX_MESSAGE_LENGTH, `Use ${formatCount(MAX_MESSAGE_LENGTH, 'character')} or fewer`),
});

const sitSchema = z.object({
  startDate: dateSchema,
  startTime: timeOfDaySchema,
  endDate: dateSchema,
  endTime: timeOfDaySchema,
});

function parseValues<Value>(schema: z.ZodType<Value>, values: RequestValues): Validation<Value> {
  const result = schema.safeParse(values);
  if (result.success) return { value: result.data };
  return { errors: Object.fromEntries(result.error.issues.map(({ path, message }) => [String(path[0]), message])) };
}

/** One until the dogs have been entered. */
export function countRequestedDogs(values: RequestValues): number {
  return detailsSchema.shape.dogNames.safeParse(values.dogNames).data?.length ?? 1;
}

function validateWalk({ schedule, service, currentTime }: PageContext, values: RequestValues): Validation<Interval> {
  const [date = '', time = ''] = values.start.split('T');
  if (values.service !== service.key) {
    return { errors: { start: `That service is no longer offered. You can ask for a ${service.name} instead.` } };
  }
  if (!dateSchema.safeParse(date).success || !isDateInRange(date, getBookableRange(currentTime))) {
    return { errors: { start: 'Sorry, that time isn’t available.' } };
  }

  const isFree = (dogCount: number): boolean =>
    listFreeTimes(schedule, { ...service, dogCount }, date, currentTime).includes(time);
  const dogCount = countRequestedDogs(values);
  if (!isFree(1)) return { errors: { start: 'Sorry, that time has just been taken.' } };
  if (!isFree(dogCount)) return { errors: { start: `Sorry, that walk doesn’t have room for ${dogCount} dogs.` } };
  const start = getLondonInstant(date, time);
  return { value: { start, end: start + service.durationMin * MINUTE_MS } };
}

function validateSit({ schedule, service, currentTime }: PageContext, values: RequestValues): Validation<Interval> {
  const { value: sit, errors } = parseValues(sitSchema, values);
  if (errors) return { errors };

  const bookableRange = getBookableRange(currentTime);
  const nightCount = countDaysBetween(sit.startDate, sit.endDate);
  if (!isDateInRange(sit.startDate, bookableRange)) {
    return { errors: { startDate: `Choose a day from today to ${formatDate(bookableRange.endDate, 'dayMonth')}` } };
  }
  if (nightCount < 1 || nightCount > MAX_REQUEST_NIGHT_COUNT) {
    return { errors: { endDate: `Choose a stay of 1 to ${MAX_REQUEST_NIGHT_COUNT} nights` } };
  }

  const interval = {
    start: getLondonInstant(sit.startDate, sit.startTime),
    end: getLondonInstant(sit.endDate, sit.endTime),
  };
  if (!isBookableStart(schedule, interval.start, currentTime)) {
    return { errors: { startDate: 'That’s too soon. Choose a later start' } };
  }
  if (findSlotConflict(schedule, { ...service, ...interval, dogCount: countRequestedDogs(values) })) {
    return { errors: { form: 'Sorry, some of those nights have just been taken.', startDate: 'Choose other dates' } };
  }
  return { value: interval };
}

export function validateSlot(context: PageContext, values: RequestValues): Validation<Interval> {
  return context.service.type === 'sit' ? validateSit(context, values) : validateWalk(context, values);
}

export function validateRequest(context: PageContext, values: RequestValues): Validation<ValidRequest> {
  const slot = validateSlot(context, values);
  const details = parseValues(detailsSchema, values);
  if (slot.errors || details.errors) return { errors: { ...slot.errors, ...details.errors } };

  const { notes, ...requester } = details.value;
  const { type, priceListItem } = context.service;
  return { value: { ...slot.value, type, priceListItemId: priceListItem?.id ?? null, notes, requester } };
}
