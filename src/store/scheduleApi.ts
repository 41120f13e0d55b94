import {
  loadScheduleSnapshot,
  type LocalSnapshot,
} from '../database/scheduleSnapshot';
import { baseApi, createQueryFn, type TagType } from './baseApi';

export const SNAPSHOT_TAGS: TagType[] = [
  'restaurant',
  'member',
  'appliance',
  'reading',
  'maintenanceEvent',
  'cleaningTask',
  'taskCompletion',
];

export const scheduleApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getScheduleSnapshot: build.query<LocalSnapshot | null, void>({
      queryFn: createQueryFn(({ database }) => loadScheduleSnapshot(database)),
      providesTags: SNAPSHOT_TAGS,
    }),
  }),
});

export const { useGetScheduleSnapshotQuery } = scheduleApi;
