import { html, type Html } from '@dog-walker/design/html.ts';
import { MAX_NAME_LENGTH } from '@dog-walker/domain/limits.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import { getLondonDate, getLondonTime, type Interval } from '@dog-walker/domain/time/londonTime.ts';
import { renderField } from '../../../pages/renderField.ts';
import type { Page } from '../../../pages/sendPage.ts';
import type { Service } from '../listServices.ts';
import { listWalkDays } from '../listWalkDays.ts';
import type { PageContext } from '../readPageContext.ts';
import type { RequestErrors, RequestValues } from '../requestValues.ts';
import { countRequestedDogs, MAX_MESSAGE_LENGTH, validateSlot } from '../validateRequest.ts';
import { buildSitePage, getPickerUrl } from './buildSitePage.ts';
import { renderSitFields } from './renderSitFields.ts';

const ALTERNATIVE_COUNT = 6;

const shortText = { required: true, maxlength: MAX_NAME_LENGTH };
const detailFields = [
  { name: 'name', label: 'Your name', attributes: { ...shortText, autocomplete: 'name' } },
  { name: 'email', label: 'Email', attributes: { ...shortText, type: 'email', autocomplete: 'email' } },
  {
    name: 'phone',
    label: 'Phone (optional)',
    attributes: { type: 'tel', autocomplete: 'tel', maxlength: MAX_NAME_LENGTH },
  },
  { name: 'addressText', label: 'Address and postcode', attributes: { ...shortText, autocomplete: 'street-address' } },
  {
    name: 'dogNames',
    label: 'Your dog’s name',
    attributes: { ...shortText, autocapitalize: 'words', placeholder: 'For two dogs: Milo and Bo' },
  },
  {
    name: 'notes',
    label: 'Message (optional)',
    element: 'textarea',
    attributes: {
      rows: 3,
      maxlength: MAX_MESSAGE_LENGTH,
      placeholder: 'Breed, age, anything good to know. No door codes, please.',
    },
  },
] as const;

/** The times of a sit are left out, because the form below can change them. */
function describeChoice({ type }: Service, { start, end }: Interval): string {
  if (type === 'walk') return `${formatDate(getLondonDate(start), 'longWeekdayDayMonth')} at ${getLondonTime(start)}`;
  return [start, end].map((instant) => formatDate(getLondonDate(instant), 'weekdayDayMonth')).join(' to ');
}

function describeRate({ type, ratePence, extraDogRatePence }: Service): string {
  const rate = formatPence(ratePence);
  if (extraDogRatePence === null) return type === 'sit' ? `${rate} a night` : `${rate} a dog`;
  return `${rate}${type === 'sit' ? ' a night' : ''}, plus ${formatPence(extraDogRatePence)} for each extra dog`;
}

/** The next free times after the one that was taken, or the last ones before it. */
function renderAlternatives(context: PageContext, values: RequestValues): Html {
  const slots = listWalkDays(context, countRequestedDogs(values)).flatMap(({ date, freeTimes }) =>
    freeTimes.map((time) => ({ date, time, start: `${date}T${time}` })),
  );
  if (slots.length === 0) return html`<p class="muted">There are no other free times in the next 8 weeks.</p>`;

  const laterSlots = slots.filter(({ start }) => start >= values.start);
  const alternatives =
    laterSlots.length >= ALTERNATIVE_COUNT ? laterSlots.slice(0, ALTERNATIVE_COUNT) : slots.slice(-ALTERNATIVE_COUNT);
  return html`
    <div class="section"><h2 id="alternatives">Choose another time</h2></div>
    <fieldset class="times dated" aria-labelledby="alternatives">
      ${alternatives.map(
        ({ date, time, start }) =>
          html`<label
            ><input
              type="radio"
              form="request"
              name="start"
              value=${start}
              required
            />${formatDate(date, 'weekdayDayMonth')}, ${time}</label
          >`,
      )}
    </fieldset>
  `;
}

export function buildRequestPage(context: PageContext, values: RequestValues, errors?: RequestErrors): Page {
  const { path, service, walker } = context;
  const interval = validateSlot(context, values).value;
  const notice = errors && (errors.form ?? errors.start ?? 'Not sent yet. Check the details marked below.');

  return buildSitePage(context, {
    title: errors ? 'Check your request' : 'Your details',
    isCompact: true,
    content: html`
      <div class="summary">
        <div>
          <h2>${service.name}</h2>
          ${interval && html`<b>${describeChoice(service, interval)}</b>`}
          <small>${describeRate(service)}</small>
        </div>
        <a href=${getPickerUrl(context, values.start.slice(0, 10))}>Change</a>
      </div>
      ${notice && html`<p class=${errors.start ? 'notice' : 'notice error'} role="alert">${notice}</p>`}
      ${errors?.start && renderAlternatives(context, values)}
      <form id="request" class="card" method="post" action="${path}/request">
        <input type="hidden" name="service" value=${service.key} />
        ${service.type === 'walk' && interval && html`<input type="hidden" name="start" value=${values.start} />`}
        ${service.type === 'sit' && renderSitFields(values, errors)}
        ${detailFields.map((field) => renderField({ ...field, value: values[field.name], error: errors?.[field.name] }))}
      </form>
      <div class="actions">
        <button class="button" form="request">Send request</button>
        <p class="caption">
          Nothing to pay now. Your details go to ${walker.businessName}. <a href="/privacy">Privacy</a>
        </p>
      </div>
    `,
  });
}
