import { html, type Html } from '@dog-walker/design/html.ts';
import { formatMinuteOfDay } from '@dog-walker/domain/time/minuteOfDay.ts';
import { range } from 'es-toolkit';
import { renderField } from '../../../pages/renderField.ts';
import type { RequestErrors, RequestValues } from '../requestValues.ts';

/** Each half hour from 06:00 to 22:30. */
const TIME_OPTIONS = range(6 * 60, 23 * 60, 30).map(formatMinuteOfDay);

/** The dates come from the picker, and become editable only when they have an error. */
export function renderSitFields(values: RequestValues, errors: RequestErrors = {}): Html {
  function renderDateField(name: 'startDate' | 'endDate', label: string): Html {
    if (!errors.startDate && !errors.endDate) return html`<input type="hidden" name=${name} value=${values[name]} />`;
    return renderField({
      name,
      label,
      value: values[name],
      error: errors[name],
      attributes: { type: 'date', required: true },
    });
  }

  function renderTimeField(name: 'startTime' | 'endTime', label: string): Html {
    return html`<div class="field">
      <label for=${name}>${label}</label>
      <select id=${name} name=${name}>
        ${TIME_OPTIONS.map((time) => html`<option selected=${time === values[name]}>${time}</option>`)}
      </select>
      ${errors[name] && html`<p class="error">${errors[name]}</p>`}
    </div>`;
  }

  return html`<div class="pair">
    ${renderDateField('startDate', 'First day')} ${renderDateField('endDate', 'Last day')}
    ${renderTimeField('startTime', 'Starts at')} ${renderTimeField('endTime', 'Ends at')}
  </div>`;
}
