import { sortDishes } from '@frimas/domain/menu/menuOrder';
import { listRecords } from '../database/records';
import type { LocalRecord } from '../database/schema';
import { baseApi, createQueryFn } from './baseApi';

export const menuApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** In menu order, including archived dishes. */
    listDishes: build.query<LocalRecord<'dish'>[], void>({
      queryFn: createQueryFn(async ({ database }) =>
        sortDishes(await listRecords(database, 'dish')),
      ),
      providesTags: ['dish'],
    }),
  }),
});

export const { useListDishesQuery } = menuApi;
