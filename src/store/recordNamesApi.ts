import { listRecords } from '../database/records';
import { baseApi, createQueryFn } from './baseApi';

export const recordNamesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** The name of each appliance and cleaning task by id, including archived ones. */
    getRecordNames: build.query<Record<string, string>, void>({
      queryFn: createQueryFn(async ({ database }) => {
        const records = [
          ...(await listRecords(database, 'appliance')),
          ...(await listRecords(database, 'cleaningTask')),
        ];
        return Object.fromEntries(records.map(({ id, name }) => [id, name]));
      }),
      providesTags: ['appliance', 'cleaningTask'],
    }),
  }),
});

export const { useGetRecordNamesQuery } = recordNamesApi;
