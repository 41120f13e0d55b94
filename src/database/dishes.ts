import {
  listDishChanges,
  type DishChange,
  type DishDraft,
} from '@frimas/domain/menu/dishChanges';
import {
  getDishContent,
  isSameDishContent,
  type DishContent,
} from '@frimas/domain/menu/dishContent';
import { getNextSortOrder, sortDishes } from '@frimas/domain/menu/menuOrder';
import { createRecordId } from '@frimas/domain/records/recordId';
import { findRecord, listRecords } from './records';
import { readActor } from './saveRecords';
import type { Database, LocalRecord } from './schema';

export interface DishEdit {
  dishId: string;
  /** What the form started from, or `null` for a new dish. */
  baseContent: DishContent | null;
  content: DishContent;
}

/** The stored dish no longer matches an edit's `baseContent`. */
export class DishConflictError extends Error {
  readonly storedContent: DishContent;

  constructor(storedDish: DishDraft) {
    super(`dish ${storedDish.id} differs from the edit's baseContent`);
    this.storedContent = getDishContent(storedDish);
  }
}

/** Returns every dish in menu order, archived ones included. */
export async function listDishes(
  database: Database,
): Promise<LocalRecord<'dish'>[]> {
  return sortDishes(await listRecords(database, 'dish'));
}

async function listChangesAsActor(
  database: Database,
  storedDish: DishDraft | null,
  editedDish: DishDraft,
  nowMs: number,
): Promise<DishChange[]> {
  return listDishChanges(storedDish, editedDish, {
    assignedBy: (await readActor(database)).userId,
    createdAt: new Date(nowMs).toISOString(),
    createId: createRecordId,
  });
}

/** Lists the records that apply a form's edit. Throws `DishConflictError` if the dish has changed since the form opened. */
export async function listDishEditChanges(
  database: Database,
  { dishId, baseContent, content }: DishEdit,
  nowMs: number,
): Promise<DishChange[]> {
  const storedDish = await findRecord(database, 'dish', dishId);
  if (!storedDish) {
    const newDish = {
      ...content,
      id: dishId,
      sortOrder: getNextSortOrder(await listRecords(database, 'dish')),
      archived: false,
      createdAt: new Date(nowMs).toISOString(),
    };
    return listChangesAsActor(database, null, newDish, nowMs);
  }
  // Rewriting an unchanged dish would supersede an edit that this device has not pulled yet.
  if (isSameDishContent(storedDish, content)) {
    return [];
  }
  if (baseContent && !isSameDishContent(storedDish, baseContent)) {
    throw new DishConflictError(storedDish);
  }
  const editedDish = { ...storedDish, ...content };
  return listChangesAsActor(database, storedDish, editedDish, nowMs);
}

/** Lists the records that archive or restore a dish. A restored dish stays hidden until the owner has checked it. */
export async function listDishArchiveChanges(
  database: Database,
  dishId: string,
  archived: boolean,
  nowMs: number,
): Promise<DishChange[]> {
  const storedDish = await findRecord(database, 'dish', dishId);
  if (!storedDish) {
    throw new Error(`dish ${dishId} does not exist`);
  }
  const editedDish = { ...storedDish, archived, visible: false };
  return listChangesAsActor(database, storedDish, editedDish, nowMs);
}
