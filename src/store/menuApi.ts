import { TABLE_CARD_FILE_NAME } from '@frimas/domain/api/menu';
import type { DishContent } from '@frimas/domain/menu/dishContent';
import { listReorderedDishes } from '@frimas/domain/menu/menuOrder';
import {
  DishConflictError,
  listDishArchiveChanges,
  listDishEditChanges,
  listDishes,
  type DishEdit,
} from '../database/dishes';
import { listRecords } from '../database/records';
import { readActor } from '../database/saveRecords';
import type { LocalRecord } from '../database/schema';
import { baseApi, createQueryFn } from './baseApi';
import { downloadFile } from './downloadFile';
import type { StoreContext } from './StoreContext';

type SaveDishResult =
  { outcome: 'saved' } | { outcome: 'conflict'; storedContent: DishContent };

async function saveDish(
  { saveRecords, services }: StoreContext,
  edit: DishEdit,
): Promise<SaveDishResult> {
  try {
    await saveRecords(transaction =>
      listDishEditChanges(transaction, edit, services.clock.getNowMs()),
    );
    return { outcome: 'saved' };
  } catch (error) {
    if (error instanceof DishConflictError) {
      return { outcome: 'conflict', storedContent: error.storedContent };
    }
    throw error;
  }
}

export const menuApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** In menu order, including archived dishes. */
    listDishes: build.query<LocalRecord<'dish'>[], void>({
      queryFn: createQueryFn(({ database }) => listDishes(database)),
      providesTags: ['dish'],
    }),
    /** `null` until the menu is first published. */
    getMenuPublication: build.query<
      LocalRecord<'menuPublication'> | null,
      void
    >({
      queryFn: createQueryFn(async ({ database }) => {
        const [publication] = await listRecords(database, 'menuPublication');
        return publication ?? null;
      }),
      providesTags: ['menuPublication'],
    }),
    /** Saves nothing when the stored dish no longer matches `baseContent`. */
    saveDish: build.mutation<SaveDishResult, DishEdit>({
      queryFn: createQueryFn(saveDish),
    }),
    setDishArchived: build.mutation<
      void,
      { dishId: string; archived: boolean }
    >({
      queryFn: createQueryFn(
        ({ saveRecords, services }, { dishId, archived }) =>
          saveRecords(transaction =>
            listDishArchiveChanges(
              transaction,
              dishId,
              archived,
              services.clock.getNowMs(),
            ),
          ),
      ),
    }),
    /** Pulls first, because each moved dish is rewritten whole. */
    reorderDishes: build.mutation<void, string[]>({
      queryFn: createQueryFn(
        async ({ syncScheduler, saveRecords }, orderedIds) => {
          await syncScheduler.syncNow();
          await saveRecords(async transaction => {
            const dishes = await listRecords(transaction, 'dish');
            return listReorderedDishes(dishes, orderedIds).map(record => ({
              entityType: 'dish',
              record,
            }));
          });
        },
      ),
    }),
    setMenuPublished: build.mutation<void, boolean>({
      queryFn: createQueryFn(
        async ({ database, saveRecords }, menuPublished) => {
          const { restaurantId } = await readActor(database);
          await saveRecords([
            {
              entityType: 'menuPublication',
              record: { id: restaurantId, menuPublished },
            },
          ]);
        },
      ),
    }),
    /** Resolves to the file's `FileStore` path. */
    downloadTableCard: build.mutation<string, void>({
      queryFn: createQueryFn(context =>
        downloadFile(
          context,
          { method: 'GET', url: '/menu/table-card', format: 'pdf' },
          TABLE_CARD_FILE_NAME,
        ),
      ),
    }),
  }),
});

export const {
  useListDishesQuery,
  useGetMenuPublicationQuery,
  useSaveDishMutation,
  useSetDishArchivedMutation,
  useReorderDishesMutation,
  useSetMenuPublishedMutation,
  useDownloadTableCardMutation,
} = menuApi;
