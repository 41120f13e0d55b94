import multipart from '@fastify/multipart';
import { mediaKeySchema } from '@frimas/domain/api/media';
import { HOUR_MS } from '@frimas/domain/time/calendar';
import { z } from 'zod';
import { enforceRateLimit, type RateLimit } from '../auth/rateLimits';
import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/ApiServer';
import { loadMedia, storeMedia } from './mediaStore';
import { normalizeImage } from './normalizeImage';
import { readUpload } from './readUpload';

const UPLOAD_LIMIT: RateLimit = {
  name: 'photo uploads per account per hour',
  maxCount: 1000,
  windowMs: HOUR_MS,
};

function registerUploadRoute(
  server: ApiServer,
  dependencies: ServerDependencies,
): void {
  server.post(
    '/media',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Upload a photo. The first file stored under an id stays',
        response: { 200: mediaKeySchema },
      },
    },
    async request => {
      const { restaurantId, userId } = request.actor;
      const { id, file } = await readUpload(request);
      await enforceRateLimit(dependencies, UPLOAD_LIMIT, userId);
      await storeMedia(
        dependencies,
        { restaurantId, id },
        await normalizeImage(file),
      );
      return { id };
    },
  );
}

export function registerMediaRoutes(
  server: ApiServer,
  dependencies: ServerDependencies,
): void {
  // In its own scope, so that every other route still refuses a multipart body.
  server.register(async (uploadScope: ApiServer) => {
    await uploadScope.register(multipart);
    registerUploadRoute(uploadScope, dependencies);
  });

  server.get(
    '/media/:id',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Download a photo of the restaurant',
        params: mediaKeySchema,
        response: {
          200: {
            description: 'The photo',
            content: { 'image/jpeg': { schema: z.unknown() } },
          },
        },
      },
    },
    async ({ actor: { restaurantId }, params: { id } }, reply) => {
      const content = await loadMedia(dependencies, { restaurantId, id });
      // The phone's HTTP cache would keep a copy after sign-out.
      return reply
        .type('image/jpeg')
        .header('cache-control', 'no-store')
        .send(content);
    },
  );
}
