import { html, type Html } from '@dog-walker/design/html.ts';
import {
  addDays,
  getWeekday,
  getWeekStartDate,
  listDates,
  type IsoDate,
} from '@dog-walker/domain/time/calendarDate.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import { listWalkDays, type WalkDay } from '../listWalkDays.ts';
import type { PageContext } from '../readPageContext.ts';
import { getPickerUrl, noAccountCaption } from './buildSitePage.ts';
import type { Picker } from './Picker.ts';

function isWorkingDay({ walker }: PageContext, date: IsoDate): boolean {
  return walker.workingHours.some(({ weekday }) => weekday === getWeekday(date));
}

function findFreeDay(days: readonly WalkDay[]): WalkDay | undefined {
  return days.find((day) => day.freeTimes.length > 0);
}

/** `day` is undefined outside the bookable range. Time off reads as "Full", so the page never advertises an empty home. */
function renderDay(context: PageContext, date: IsoDate, day: WalkDay | undefined, isSelected: boolean): Html {
  const freeCount = day?.freeTimes.length ?? 0;
  const current = isSelected ? 'date' : undefined;
  const label = html`<small>${formatDate(date, 'weekday')}</small> <b>${formatDate(date, 'day')}</b>`;
  if (freeCount === 0) return html`<span class="day">${label} <small>${day ? 'Full' : '–'}</small></span>`;
  return html`<a class="day" href=${getPickerUrl(context, date)} aria-current=${current}
    >${label} <small>${freeCount} free</small></a
  >`;
}

function renderWeek(context: PageContext, days: readonly WalkDay[], selectedDate: IsoDate): Html {
  const startDate = getWeekStartDate(selectedDate);
  const endDate = addDays(startDate, 6);
  // Both links skip weeks that are full.
  const earlierDay = days.findLast((day) => day.date < startDate && day.freeTimes.length > 0);
  const laterDay = findFreeDay(days.filter((day) => day.date > endDate));
  const laterLabel = laterDay && laterDay.date > addDays(endDate, 7) ? 'Later' : 'Next week';
  return html`
    <div class="section">
      <h2>${formatDate(selectedDate, 'month')}</h2>
      ${earlierDay && html`<a href=${getPickerUrl(context, getWeekStartDate(earlierDay.date))}>Earlier</a>`}
      ${laterDay && html`<a href=${getPickerUrl(context, laterDay.date)}>${laterLabel}</a>`}
    </div>
    <nav class="days" aria-label="Days">
      ${listDates({ startDate, endDate })
        .filter((date) => isWorkingDay(context, date))
        .map((date) =>
          renderDay(
            context,
            date,
            days.find((day) => day.date === date),
            date === selectedDate,
          ),
        )}
    </nav>
  `;
}

/** Shows the first free day from `requestedDate`. Null when every day is full. */
export function renderWalkPicker(context: PageContext, requestedDate: string): Picker | null {
  const days = listWalkDays(context, 1);
  const selectedDay = findFreeDay(days.filter((day) => day.date >= requestedDate)) ?? findFreeDay(days);
  if (!selectedDay) return null;

  const { date, freeTimes } = selectedDay;
  return {
    // Puts the checked time in the button's label without a script.
    styles: freeTimes
      .map((time) => `main:has([value$="${time}"]:checked) .button span::after { content: ", ${time}" }`)
      .join('\n'),
    content: html`
      ${renderWeek(context, days, date)}
      <div class="section"><h2 id="date">${formatDate(date, 'longWeekdayDayMonth')}</h2></div>
      <form id="slot" action="${context.path}/request">
        <input type="hidden" name="service" value=${context.service.key} />
        <fieldset class="times" aria-labelledby="date">
          ${freeTimes.map((time, index) => html`<label><input type="radio" name="start" value="${date}T${time}" checked=${index === 0} />${time}</label>`)}
        </fieldset>
      </form>
      <div class="actions pinned">
        <button class="button" form="slot"><span>Request ${formatDate(date, 'weekdayDayMonth')}</span></button>
        ${noAccountCaption}
      </div>
    `,
  };
}
