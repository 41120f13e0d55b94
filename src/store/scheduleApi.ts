import {
  loadScheduleSnapshot,
  type LocalSnapshot,
} from '../database/scheduleSnapshot';
import { baseApi, createQueryFn } from './baseApi';

export const scheduleApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getScheduleSnapshot: build.query<LocalSnapshot | null, void>({
      queryFn: createQueryFn(({ database }) => loadScheduleSnapshot(database)),
      providesTags: [
        'restaurant',
        'member',
        'appliance',
        'reading',
        'maintenanceEvent',
        'cleaningTask',
        'taskCompletion',
      ],
    }),
  }),
});

export const { useGetScheduleSnapshotQuery } = scheduleApi;
