import { html, type Html } from '@dog-walker/design/html.ts';
import { getBookableRange, isSitFree, MAX_REQUEST_NIGHT_COUNT } from '@dog-walker/domain/availability/freeSlots.ts';
import { WEEKDAY_NAMES } from '@dog-walker/domain/schedule/describeSchedule.ts';
import { addDays, getWeekday, listDates, type IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import type { PageContext } from '../readPageContext.ts';
import { getPickerUrl, noAccountCaption } from './buildSitePage.ts';
import type { Picker } from './Picker.ts';

/** A date for which `getUrl` returns null is unavailable. */
function renderMonths(
  dates: readonly IsoDate[],
  getUrl: (date: IsoDate) => string | null,
  selectedDate?: IsoDate,
): Html[] {
  function renderDate(date: IsoDate): Html {
    const attributes = { class: 'day', style: `grid-column:${getWeekday(date)}` };
    const label = formatDate(date, 'day');
    if (date === selectedDate) return html`<span ...${attributes} aria-current="date">${label}</span>`;
    const url = getUrl(date);
    if (!url) return html`<s ...${attributes} aria-hidden="true">${label}</s>`;
    return html`<a ...${attributes} href=${url} aria-label=${formatDate(date, 'longWeekdayDayMonth')}>${label}</a>`;
  }

  return [...Map.groupBy(dates, (date) => formatDate(date, 'month'))].map(
    ([month, monthDates]) =>
      html`<div class="month">
        <h3>${month}</h3>
        ${WEEKDAY_NAMES.map((name) => html`<span class="caption" aria-hidden="true">${name.slice(0, 2)}</span>`)}
        ${monthDates.map(renderDate)}
      </div>`,
  );
}

function renderEndStep(context: PageContext, startDate: IsoDate): Html {
  const { path, schedule, currentTime } = context;
  const dates = listDates({ startDate, endDate: addDays(startDate, MAX_REQUEST_NIGHT_COUNT) });
  const getUrl = (endDate: IsoDate): string | null =>
    isSitFree(schedule, { startDate, endDate }, currentTime)
      ? `${path}/request?service=sit&startDate=${startDate}&endDate=${endDate}`
      : null;
  return html`
    <div class="section">
      <h2>From ${formatDate(startDate, 'weekdayDayMonth')}, until when?</h2>
      <a href=${getPickerUrl(context)}>Change start</a>
    </div>
    ${renderMonths(dates, getUrl, startDate)}
  `;
}

/** Asks for the first day, or for the last one if a sit can start on `requestedDate`. Null when no night is free. */
export function renderSitPicker(context: PageContext, requestedDate: string): Picker | null {
  const { schedule, currentTime } = context;
  const dates = listDates(getBookableRange(currentTime));
  const startDates = dates.filter((startDate) =>
    isSitFree(schedule, { startDate, endDate: addDays(startDate, 1) }, currentTime),
  );
  if (startDates.length === 0) return null;

  const step = startDates.includes(requestedDate)
    ? renderEndStep(context, requestedDate)
    : html`
        <div class="section"><h2>Which day does the sit start?</h2></div>
        ${renderMonths(dates, (date) => (startDates.includes(date) ? getPickerUrl(context, date) : null))}
      `;
  return {
    content: html`${step}
      <div class="actions">${noAccountCaption}</div>`,
  };
}
