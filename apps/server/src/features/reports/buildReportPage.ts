import { getDogAvatarSvg } from '@dog-walker/design/dogAvatars.ts';
import { html, type Html } from '@dog-walker/design/html.ts';
import { formatMiles } from '@dog-walker/domain/distance.ts';
import { countNights } from '@dog-walker/domain/schedule/countNights.ts';
import { formatDuration } from '@dog-walker/domain/schedule/describeSchedule.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import { formatDate, formatDateRange } from '@dog-walker/domain/time/formatDate.ts';
import { getDurationMin, getLondonDate, getLondonTime } from '@dog-walker/domain/time/londonTime.ts';
import { listFlagLabels } from '@dog-walker/domain/visits/dogNoteFlags.ts';
import { buildReportPath, formatReportTitle, getServiceNoun } from '@dog-walker/domain/visits/walkReport.ts';
import { illustrationBanner, type Page } from '../../pages/sendPage.ts';
import type { Report } from './findReport.ts';
import { renderLinkPreview } from './renderLinkPreview.ts';
import { renderRouteShape } from './renderRouteShape.ts';
import { REPORT_STYLES } from './reportStyles.ts';

function listFigures({ visit }: Report): { value: string; caption: string }[] {
  if (visit.type === 'sit') {
    return [{ value: formatCount(countNights(visit), 'night'), caption: `until ${getLondonTime(visit.end)}` }];
  }
  const duration = {
    value: formatDuration(getDurationMin(visit)),
    caption: `${getLondonTime(visit.start)} to ${getLondonTime(visit.end)}`,
  };
  return visit.distanceM > 0 ? [duration, { value: formatMiles(visit.distanceM), caption: 'walked' }] : [duration];
}

function formatVisitDates({ visit }: Report): string {
  const startDate = getLondonDate(visit.start);
  return visit.type === 'sit'
    ? formatDateRange({ startDate, endDate: getLondonDate(visit.end) })
    : formatDate(startDate, 'longWeekdayDayMonth');
}

function renderDog({ id, name, note }: Report['dogs'][number], photoPath: string | null): Html {
  const flags = listFlagLabels(note).map(
    (label) =>
      html`<li>
        <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M20 6 9 17l-5-5" /></svg>${label}
      </li>`,
  );
  return html`<section class="card">
    <div class="dog">
      <h2><img src=${photoPath ?? `data:image/svg+xml,${encodeURIComponent(getDogAvatarSvg(id))}`} alt="" />${name}</h2>
      ${
        flags.length > 0 &&
        html`<ul class="flags">
          ${flags}
        </ul>`
      }
    </div>
    ${note.text !== '' && html`<p class="note">${note.text}</p>`}
  </section>`;
}

export function buildReportPage(report: Report, reportToken: string, publicUrl: string): Page {
  const { visit, businessName, priceListItem, dogs, points, photoIds, pendingPhotoCount } = report;
  const service = { type: visit.type, priceListItem };
  const title = formatReportTitle(service, dogs);
  const dateText = formatVisitDates(report);
  const figures = listFigures(report);
  const attribution = `${getServiceNoun(service) === 'walk' ? 'Walked' : 'Looked after'} by ${businessName}`;
  const buildPhotoPath = (photoId: string): string => `${buildReportPath(reportToken)}/photos/${photoId}`;
  const photoPaths = photoIds.map(buildPhotoPath);
  const photoLinks = photoPaths.map(
    (path, index) => html`<a href=${path}><img src=${path} alt="Photo ${index + 1} of ${photoPaths.length}" /></a>`,
  );
  const description = `${[dateText, ...figures.map((figure) => figure.value)].join(' · ')}. ${attribution}.`;

  return {
    title,
    styles: REPORT_STYLES,
    head: renderLinkPreview({ title, description, publicUrl, imagePath: photoPaths[0] }),
    body: html`${photoLinks.length > 0 ? html`<header class="banner gallery">${photoLinks}</header>` : illustrationBanner}
      <main>
        <div>
          <p class="muted">${dateText}</p>
          <h1>${title}</h1>
        </div>
        <div class="summary">
          <div class="figures">
            ${figures.map(({ value, caption }) => html`<p class="figure muted"><strong>${value}</strong> ${caption}</p>`)}
          </div>
          ${renderRouteShape(points)}
        </div>
        ${dogs.map((dog) => renderDog(dog, dog.photoId && buildPhotoPath(dog.photoId)))}
        ${photoLinks.length > 1 && html`<div class="thumbnails">${photoLinks}</div>`}
        ${pendingPhotoCount > 0 && html`<p class="notice">${formatCount(pendingPhotoCount, 'photo is', 'photos are')} still on the way. Look again in a while.</p>`}
        <footer class="muted">${attribution}</footer>
      </main>`,
  };
}
