import { TABLE_CARD_FILE_NAME } from '@frimas/domain/api/menu';
import {
  listDishChanges,
  type DishDraft,
} from '@frimas/domain/menu/dishChanges';
import {
  getDishContent,
  isSameDishContent,
  type DishContent,
} from '@frimas/domain/menu/dishContent';
import {
  getNextSortOrder,
  listReorderedDishes,
  sortDishes,
} from '@frimas/domain/menu/menuOrder';
import { v4 as createUuid } from 'uuid';
import { findRecord, listRecords } from '../database/records';
import { readActor } from '../database/saveRecords';
import type { LocalRecord } from '../database/schema';
import { baseApi, createQueryFn } from './baseApi';
import { downloadFile } from './downloadFile';
import type { StoreContext } from './StoreContext';

interface DishEdit {
  dishId: string;
  /** What the form started from, or `null` for a new dish. */
  baseContent: DishContent | null;
  content: DishContent;
}

type SaveDishResult =
  { outcome: 'saved' } | { outcome: 'conflict'; storedContent: DishContent };

async function saveDishChanges(
  { database, services, saveRecords }: StoreContext,
  storedDish: DishDraft | null,
  editedDish: DishDraft,
): Promise<void> {
  const { userId } = await readActor(database);
  await saveRecords(
    listDishChanges(storedDish, editedDish, {
      assignedBy: userId,
      createdAt: new Date(services.clock.getNowMs()).toISOString(),
      createId: createUuid,
    }),
  );
}

async function saveDish(
  context: StoreContext,
  { dishId, baseContent, content }: DishEdit,
): Promise<SaveDishResult> {
  const dishes = await listRecords(context.database, 'dish');
  const storedDish = dishes.find(({ id }) => id === dishId);
  if (!storedDish) {
    await saveDishChanges(context, null, {
      ...content,
      id: dishId,
      sortOrder: getNextSortOrder(dishes),
      archived: false,
      createdAt: new Date(context.services.clock.getNowMs()).toISOString(),
    });
    return { outcome: 'saved' };
  }
  if (baseContent && !isSameDishContent(storedDish, baseContent)) {
    return { outcome: 'conflict', storedContent: getDishContent(storedDish) };
  }
  // Rewriting an unchanged dish would supersede an edit that this device has not pulled yet.
  if (!isSameDishContent(storedDish, content)) {
    await saveDishChanges(context, storedDish, { ...storedDish, ...content });
  }
  return { outcome: 'saved' };
}

export const menuApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** In menu order, including archived dishes. */
    listDishes: build.query<LocalRecord<'dish'>[], void>({
      queryFn: createQueryFn(async ({ database }) =>
        sortDishes(await listRecords(database, 'dish')),
      ),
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
      queryFn: createQueryFn(async (context, { dishId, archived }) => {
        const dish = await findRecord(context.database, 'dish', dishId);
        if (!dish) {
          throw new Error(`dish ${dishId} does not exist`);
        }
        // A restored dish stays hidden until the owner has checked its recipe and lots.
        await saveDishChanges(context, dish, {
          ...dish,
          archived,
          visible: false,
        });
      }),
    }),
    /** Pulls first, because each moved dish is rewritten whole. */
    reorderDishes: build.mutation<void, string[]>({
      queryFn: createQueryFn(
        async ({ database, syncScheduler, saveRecords }, orderedIds) => {
          await syncScheduler.syncNow();
          const dishes = await listRecords(database, 'dish');
          await saveRecords(
            listReorderedDishes(dishes, orderedIds).map(record => ({
              entityType: 'dish',
              record,
            })),
          );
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
