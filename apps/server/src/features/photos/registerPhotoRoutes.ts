import { emptyResponseSchema } from '@dog-walker/domain/api/auth.ts';
import { errorResponseSchema } from '@dog-walker/domain/api/errorResponse.ts';
import { MAX_PHOTO_BYTES } from '@dog-walker/domain/limits.ts';
import { idSchema } from '@dog-walker/domain/model/fieldSchemas.ts';
import { z } from 'zod';
import type { Server } from '../../http/Server.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { readPhotoFile, storePhotoFile } from './photoFiles.ts';

const params = z.object({ photoId: idSchema });

const routeSchemas = {
  upload: {
    summary: 'Store the JPEG file of a Photo row that has been pushed',
    consumes: ['image/jpeg'],
    params,
    body: z.custom<Buffer>((body) => Buffer.isBuffer(body), 'Expected a body of type image/jpeg'),
    response: { 200: emptyResponseSchema, default: errorResponseSchema },
  },
  download: { summary: 'Read the JPEG file of a Photo row', produces: ['image/jpeg'], params },
};

export function registerPhotoRoutes(server: Server, dependencies: ServerDependencies): void {
  server.addContentTypeParser('image/jpeg', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  server.put('/photos/:photoId', { schema: routeSchemas.upload, bodyLimit: MAX_PHOTO_BYTES }, async (request) => {
    await storePhotoFile(dependencies, request.device.walkerId, request.params.photoId, request.body);
    return {};
  });

  server.get('/photos/:photoId', { schema: routeSchemas.download }, async (request, reply) => {
    const jpeg = await readPhotoFile(dependencies, request.device.walkerId, request.params.photoId);
    return reply.type('image/jpeg').send(jpeg);
  });
}
