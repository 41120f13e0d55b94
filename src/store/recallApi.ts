import {
  buildRecallIndex,
  type RecallIndex,
} from '@frimas/domain/traceability/recallIndex';
import { listQueuedPublicDishIds } from '../database/publicDishes';
import { listRecords, listRecordsByIds } from '../database/records';
import { baseApi, createQueryFn } from './baseApi';

export const recallApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Reads every delivery and lot assignment, because SQLite cannot ignore accents. It is released when the search closes. */
    getRecallIndex: build.query<RecallIndex, void>({
      queryFn: createQueryFn(async ({ database }) =>
        // Immer does not traverse a frozen object.
        Object.freeze(
          buildRecallIndex(
            await listRecords(database, 'delivery'),
            await listRecords(database, 'lotAssignment'),
          ),
        ),
      ),
      providesTags: ['delivery', 'lotAssignment'],
      keepUnusedDataFor: 0,
      structuralSharing: false,
    }),
    listQueuedPublicDishIds: build.query<string[], void>({
      queryFn: createQueryFn(({ database }) =>
        listQueuedPublicDishIds(database),
      ),
      providesTags: ['dish', 'menuPublication', 'outbox'],
    }),
    hideDishes: build.mutation<void, string[]>({
      queryFn: createQueryFn(({ saveRecords }, dishIds) =>
        saveRecords(async transaction => {
          const dishes = await listRecordsByIds(transaction, 'dish', dishIds);
          return dishes.map(dish => ({
            entityType: 'dish',
            record: { ...dish, visible: false },
          }));
        }),
      ),
    }),
  }),
});

export const {
  useGetRecallIndexQuery,
  useListQueuedPublicDishIdsQuery,
  useHideDishesMutation,
} = recallApi;
