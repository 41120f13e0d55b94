import {
  photoReadRequestSchema,
  photoReadResponseSchema,
} from '@frimas/domain/api/media';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import type { ApiServer } from '../http/ApiServer';
import {
  createPhotoReader,
  PhotoReaderBusyError,
} from '../photo-read/createPhotoReader';
import { loadMedia } from './mediaStore';

export function registerPhotoReadRoute(
  server: ApiServer,
  dependencies: ServerDependencies,
): void {
  const photoReader = createPhotoReader();
  server.addHook('onClose', () => photoReader.close());

  server.post(
    '/readings/photo-read',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Read the temperature on the display in an uploaded photo',
        body: photoReadRequestSchema,
        response: { 200: photoReadResponseSchema },
      },
    },
    async ({ actor: { restaurantId }, body: { mediaId } }) => {
      const image = await loadMedia(dependencies, {
        restaurantId,
        id: mediaId,
      });
      try {
        return await photoReader.readDisplay(image);
      } catch (error) {
        throw error instanceof PhotoReaderBusyError
          ? new ApiError('service_unavailable', error.message)
          : error;
      }
    },
  );
}
