import { listQueuedPublicDishIds } from '../database/publicDishes';
import {
  searchStoredLots,
  type RecallPage,
  type RecallRequest,
} from '../database/recallSearch';
import { listRecordsByIds } from '../database/records';
import { baseApi, createQueryFn } from './baseApi';

export const INITIAL_RECALL_LIMIT = 100;

export const recallApi = baseApi.injectEndpoints({
  endpoints: build => ({
    searchRecall: build.query<RecallPage, RecallRequest>({
      queryFn: createQueryFn(({ database }, request) =>
        searchStoredLots(database, request),
      ),
      providesTags: ['delivery', 'dish', 'lotAssignment'],
      keepUnusedDataFor: 0,
      // No result card is memoized, so a deep comparison with the previous page saves no render.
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
  useSearchRecallQuery,
  useListQueuedPublicDishIdsQuery,
  useHideDishesMutation,
} = recallApi;
