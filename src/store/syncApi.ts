import type { RecordKey } from '@frimas/domain/records/entities';
import { updateDeviceState } from '../database/deviceState';
import {
  discardFailedRecord,
  listOutboxEntries,
  resetRejections,
  type OutboxCounts,
  type OutboxEntry,
} from '../database/outbox';
import { countQueuedItems } from '../database/queueCounts';
import {
  deleteSupersededEdit,
  listSupersededEdits,
  type SupersededEdit,
} from '../database/supersededEdits';
import { baseApi, createQueryFn } from './baseApi';
import { createAppThunk } from './createAppThunk';
import { syncStatusChanged } from './syncSlice';

const MAX_LISTED_ENTRY_COUNT = 200;

export const syncApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getOutboxCounts: build.query<OutboxCounts, void>({
      queryFn: createQueryFn(({ database }) => countQueuedItems(database)),
      providesTags: ['outbox', 'photo'],
    }),
    listOutboxEntries: build.query<OutboxEntry[], void>({
      queryFn: createQueryFn(({ database }) =>
        listOutboxEntries(database, MAX_LISTED_ENTRY_COUNT),
      ),
      providesTags: ['outbox'],
    }),
    /** Resolves after a complete push and pull that started after the call. */
    syncNow: build.mutation<void, void>({
      queryFn: createQueryFn(({ syncScheduler }) => syncScheduler.syncNow()),
    }),
    retryRecord: build.mutation<void, RecordKey>({
      queryFn: createQueryFn(async ({ database, syncScheduler }, key) => {
        await database
          .transaction()
          .execute(transaction => resetRejections(transaction, key));
        syncScheduler.requestSync();
      }),
      invalidatesTags: (_result, _error, key) => ['outbox', key.entityType],
    }),
    discardRecord: build.mutation<void, RecordKey>({
      queryFn: createQueryFn(async ({ database, handleTablesChange }, key) => {
        await database
          .transaction()
          .execute(transaction => discardFailedRecord(transaction, key));
        handleTablesChange(['outbox', key.entityType]);
      }),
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
  useSyncNowMutation,
  useRetryRecordMutation,
  useDiscardRecordMutation,
  useListSupersededEditsQuery,
  useDismissSupersededEditMutation,
} = syncApi;

/** Hides the notice until the next push from a skewed clock. */
export const dismissClockSkew = createAppThunk(
  'sync/dismissClockSkew',
  async ({ database }, _: void, { dispatch }) => {
    await updateDeviceState(database, 'sync', { clockSkewMs: null });
    dispatch(syncStatusChanged({ clockSkewMs: null }));
  },
);
