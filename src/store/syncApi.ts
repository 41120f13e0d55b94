import type { RecordKey } from '@frimas/domain/records/entities';
import {
  countOutboxEntries,
  discardFailedRecord,
  listOutboxEntries,
  resetRejections,
  type OutboxCounts,
  type OutboxEntry,
} from '../database/outbox';
import {
  deleteSupersededEdit,
  listSupersededEdits,
  type SupersededEdit,
} from '../database/supersededEdits';
import { baseApi, createQueryFn } from './baseApi';

const MAX_LISTED_ENTRY_COUNT = 200;

export const syncApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getOutboxCounts: build.query<OutboxCounts, void>({
      queryFn: createQueryFn(({ database }) => countOutboxEntries(database)),
      providesTags: ['outbox'],
    }),
    listOutboxEntries: build.query<OutboxEntry[], void>({
      queryFn: createQueryFn(({ database }) =>
        listOutboxEntries(database, MAX_LISTED_ENTRY_COUNT),
      ),
      providesTags: ['outbox'],
    }),
    retryRecord: build.mutation<void, RecordKey>({
      queryFn: createQueryFn(async ({ database }, key) => {
        await database
          .transaction()
          .execute(transaction => resetRejections(transaction, key));
      }),
      invalidatesTags: (_result, _error, key) => ['outbox', key.entityType],
    }),
    discardRecord: build.mutation<void, RecordKey>({
      queryFn: createQueryFn(({ database }, key) =>
        database
          .transaction()
          .execute(transaction => discardFailedRecord(transaction, key)),
      ),
      invalidatesTags: (_result, _error, key) => ['outbox', key.entityType],
    }),
    listSupersededEdits: build.query<SupersededEdit[], void>({
      queryFn: createQueryFn(({ database }) => listSupersededEdits(database)),
      providesTags: ['supersededEdit'],
    }),
    dismissSupersededEdit: build.mutation<void, number>({
      queryFn: createQueryFn(({ database }, id) =>
        deleteSupersededEdit(database, id),
      ),
      invalidatesTags: ['supersededEdit'],
    }),
  }),
});

export const {
  useGetOutboxCountsQuery,
  useListOutboxEntriesQuery,
  useRetryRecordMutation,
  useDiscardRecordMutation,
  useListSupersededEditsQuery,
  useDismissSupersededEditMutation,
} = syncApi;
