import { readFileSync } from 'node:fs';
import { idSchema } from '@dog-walker/domain/model/fieldSchemas.ts';
import { visitSchema } from '@dog-walker/domain/model/visit.ts';
import { buildReportPath } from '@dog-walker/domain/visits/walkReport.ts';
import { z } from 'zod';
import { HttpError } from '../../http/HttpError.ts';
import type { Server } from '../../http/Server.ts';
import { buildMessagePage, sendPage, type Page } from '../../pages/sendPage.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { readPhotoFile } from '../photos/photoFiles.ts';
import { buildReportPage } from './buildReportPage.ts';
import { findReport, findSharedVisit, listSharedPhotoIds } from './findReport.ts';
import { DEFAULT_PREVIEW_IMAGE_PATH, renderLinkPreview } from './renderLinkPreview.ts';

const reportTokenSchema = visitSchema.shape.reportToken.unwrap();

const routeSchemas = {
  // Any text is accepted, so that a truncated link gets a page instead of a JSON error.
  page: { summary: 'The walk report of one visit', produces: ['text/html'], params: z.object({ token: z.string() }) },
  photo: {
    summary: 'A photo of a walk report',
    produces: ['image/jpeg'],
    params: z.object({ token: reportTokenSchema, photoId: idSchema }),
  },
};

/** The token is created on the phone, so the server cannot tell a withdrawn link from one that has not synced yet. */
function buildUnavailablePage(publicUrl: string): Page {
  return {
    ...buildMessagePage(
      'This report isn’t here yet',
      'It appears as soon as your walker’s phone has signal, so try again in a while. If it never does, the link may have been withdrawn.',
    ),
    // A messaging app often fetches its preview before the token has synced.
    head: renderLinkPreview({
      title: 'Your dog’s report',
      description: 'Notes and photos from your walker.',
      publicUrl,
    }),
  };
}

export function registerReportRoutes(server: Server, dependencies: ServerDependencies): void {
  const reportPath = buildReportPath(':token');
  const previewImage = readFileSync(new URL('reportPreview.png', import.meta.url));

  server.get(reportPath, { schema: routeSchemas.page }, async (request, reply) => {
    const { token } = request.params;
    const report = reportTokenSchema.safeParse(token).success ? await findReport(dependencies, token) : null;
    if (!report) return sendPage(reply.status(404), buildUnavailablePage(dependencies.publicUrl));
    return sendPage(reply, buildReportPage(report, token, dependencies.publicUrl));
  });

  server.get(`${reportPath}/photos/:photoId`, { schema: routeSchemas.photo }, async (request, reply) => {
    const { token, photoId } = request.params;
    const sharedVisit = await findSharedVisit(dependencies.database, token);
    if (!sharedVisit || !listSharedPhotoIds(sharedVisit).includes(photoId)) {
      throw new HttpError('not_found', `No report with this token has photo ${photoId}`);
    }
    const jpeg = await readPhotoFile(dependencies, sharedVisit.visit.walkerId, photoId);
    return reply.type('image/jpeg').headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' }).send(jpeg);
  });

  server.get(DEFAULT_PREVIEW_IMAGE_PATH, { schema: { hide: true } }, (_request, reply) =>
    reply.type('image/png').header('cache-control', 'public, max-age=604800').send(previewImage),
  );
}
