import type { LocalRecord } from '../../database/schema';

export type DishRow =
  | { kind: 'dish' | 'archivedDish'; dish: LocalRecord<'dish'> }
  | { kind: 'title'; dishCount: number }
  | { kind: 'archivedTitle' | 'empty' };

export function listDishRows(dishes: LocalRecord<'dish'>[]): DishRow[] {
  const activeRows = dishes
    .filter(dish => !dish.archived)
    .map((dish): DishRow => ({ kind: 'dish', dish }));
  const archivedRows = dishes
    .filter(dish => dish.archived)
    .map((dish): DishRow => ({ kind: 'archivedDish', dish }));
  const rows: DishRow[] = [];
  if (activeRows.length > 0) {
    rows.push({ kind: 'title', dishCount: activeRows.length }, ...activeRows);
  }
  if (archivedRows.length > 0) {
    rows.push({ kind: 'archivedTitle' }, ...archivedRows);
  }
  return rows.length > 0 ? rows : [{ kind: 'empty' }];
}

export function getDishRowKey(row: DishRow): string {
  return 'dish' in row ? row.dish.id : row.kind;
}
