import { findRestaurant, listRecords } from '../database/records';
import type { RecordDraft } from '../database/saveRecords';
import type { LocalRecord } from '../database/schema';
import { baseApi, createQueryFn } from './baseApi';

export const recordsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    saveRecords: build.mutation<void, RecordDraft[]>({
      queryFn: createQueryFn(({ saveRecords }, drafts) => saveRecords(drafts)),
    }),
    getRestaurant: build.query<LocalRecord<'restaurant'> | null, void>({
      queryFn: createQueryFn(({ database }) => findRestaurant(database)),
      providesTags: ['restaurant'],
    }),
    /** Includes removed members, whose names stay on their records. */
    listMembers: build.query<LocalRecord<'member'>[], void>({
      queryFn: createQueryFn(({ database }) => listRecords(database, 'member')),
      providesTags: ['member'],
    }),
  }),
});

export const {
  useSaveRecordsMutation,
  useGetRestaurantQuery,
  useListMembersQuery,
} = recordsApi;
