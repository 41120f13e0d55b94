import type { DateRange } from '@frimas/domain/time/calendar';
import { listCellEntries, type CellKey } from '../database/gridEntries';
import type { LocalEntry } from '../database/historyEntries';
import {
  loadInspectionMonth,
  type InspectionMonth,
} from '../database/inspectionMonth';
import { baseApi, createQueryFn } from './baseApi';

export const inspectionApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** `currentDate` is only part of the cache key, so that the grid reloads at midnight. */
    getInspectionMonth: build.query<
      InspectionMonth,
      { range: DateRange; currentDate: string }
    >({
      queryFn: createQueryFn(({ database, services }, { range }) =>
        loadInspectionMonth(database, range, services.clock.getNowMs()),
      ),
      providesTags: [
        'restaurant',
        'appliance',
        'cleaningTask',
        'reading',
        'taskCompletion',
        'maintenanceEvent',
      ],
    }),
    listCellEntries: build.query<LocalEntry[], CellKey>({
      queryFn: createQueryFn(({ database }, key) =>
        listCellEntries(database, key),
      ),
      providesTags: (_result, _error, key) => ['restaurant', key.entityType],
    }),
  }),
});

export const { useGetInspectionMonthQuery, useListCellEntriesQuery } =
  inspectionApi;
