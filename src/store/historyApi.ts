import type { NamedRecords } from '@frimas/domain/history/describeEntry';
import { CORRECTABLE_TYPES } from '@frimas/domain/records/entities';
import {
  findEntry,
  loadNamedRecords,
  readTimezone,
  type EntryKey,
  type LocalEntry,
} from '../database/historyEntries';
import {
  loadHistoryPage,
  type HistoryPage,
  type HistoryQuery,
} from '../database/historyPage';
import {
  loadMaintenanceLog,
  type MaintenanceLogPage,
  type MaintenanceLogQuery,
} from '../database/maintenanceLog';
import { baseApi, createQueryFn } from './baseApi';

export const INITIAL_MAINTENANCE_LIMIT = 5;

export const historyApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listHistory: build.infiniteQuery<
      HistoryPage,
      HistoryQuery,
      { endDate: string | null }
    >({
      infiniteQueryOptions: {
        initialPageParam: { endDate: null },
        getNextPageParam: ({ nextEndDate }) =>
          nextEndDate === null ? null : { endDate: nextEndDate },
      },
      queryFn: createQueryFn(({ database }, { queryArg, pageParam }) =>
        loadHistoryPage(database, queryArg, pageParam.endDate),
      ),
      providesTags: ['restaurant', ...CORRECTABLE_TYPES],
      keepUnusedDataFor: 0,
    }),
    getHistoryEntry: build.query<LocalEntry | null, EntryKey>({
      queryFn: createQueryFn(({ database }, key) => findEntry(database, key)),
      providesTags: (_result, _error, key) => ['restaurant', key.entityType],
    }),
    getMaintenanceLog: build.query<MaintenanceLogPage, MaintenanceLogQuery>({
      queryFn: createQueryFn(({ database }, query) =>
        loadMaintenanceLog(database, query),
      ),
      providesTags: ['maintenanceEvent'],
    }),
    getNamedRecords: build.query<NamedRecords & { timezone: string }, void>({
      queryFn: createQueryFn(async ({ database }) => ({
        ...(await loadNamedRecords(database)),
        timezone: await readTimezone(database),
      })),
      providesTags: ['restaurant', 'appliance', 'cleaningTask', 'member'],
    }),
  }),
});

export const {
  useListHistoryInfiniteQuery,
  useGetHistoryEntryQuery,
  useGetMaintenanceLogQuery,
  useGetNamedRecordsQuery,
} = historyApi;
