import type { PhotoReadResponse } from '@frimas/domain/api/media';
import {
  listQueuedPhotos,
  requeueFailedPhoto,
  type StoredPhoto,
} from '../database/photos';
import { loadPhotoUri } from '../photos/loadPhotoUri';
import { createDraftPhoto, deletePhoto } from '../photos/photoFiles';
import { readPhoto } from '../photos/readPhoto';
import { baseApi, createQueryFn } from './baseApi';
import { createAppThunk } from './createAppThunk';

const MAX_LISTED_PHOTO_COUNT = 50;

export const photosApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getPhotoUri: build.query<string | null, string>({
      queryFn: createQueryFn(loadPhotoUri),
    }),
    readPhoto: build.query<PhotoReadResponse, string>({
      queryFn: createQueryFn(readPhoto),
    }),
    listQueuedPhotos: build.query<StoredPhoto[], void>({
      queryFn: createQueryFn(({ database }) =>
        listQueuedPhotos(database, MAX_LISTED_PHOTO_COUNT),
      ),
      providesTags: ['photo', 'outbox'],
    }),
    retryPhoto: build.mutation<void, string>({
      queryFn: createQueryFn(async ({ database, syncScheduler }, mediaId) => {
        await requeueFailedPhoto(database, mediaId);
        syncScheduler.requestSync();
      }),
      invalidatesTags: ['photo'],
    }),
    discardFailedPhoto: build.mutation<void, string>({
      queryFn: createQueryFn((context, mediaId) =>
        deletePhoto(context, mediaId, 'failed'),
      ),
      invalidatesTags: ['photo'],
    }),
  }),
});

export const {
  useGetPhotoUriQuery,
  useReadPhotoQuery,
  useListQueuedPhotosQuery,
  useRetryPhotoMutation,
  useDiscardFailedPhotoMutation,
} = photosApi;

export const storeDraftPhoto = createAppThunk(
  'photos/storeDraft',
  createDraftPhoto,
);

/** Does nothing once a saved record names the photo. */
export const discardDraftPhoto = createAppThunk(
  'photos/discardDraft',
  (context, mediaId: string) => deletePhoto(context, mediaId, 'draft'),
);
