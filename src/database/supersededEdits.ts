import type { Change } from '@frimas/domain/records/entities';
import type { Database } from './schema';

/** An edit from this device that lost to a later one. It is kept until the user dismisses it. */
export interface SupersededEdit {
  id: number;
  change: Change;
}

export async function insertSupersededEdit(
  database: Database,
  change: Change,
): Promise<void> {
  await database
    .insertInto('supersededEdit')
    .values({ change: JSON.stringify(change) })
    .execute();
}

export async function listSupersededEdits(
  database: Database,
): Promise<SupersededEdit[]> {
  const rows = await database
    .selectFrom('supersededEdit')
    .selectAll()
    .orderBy('id', 'desc')
    .execute();
  return rows.map(({ id, change }) => ({ id, change: JSON.parse(change) }));
}

export async function deleteSupersededEdit(
  database: Database,
  id: number,
): Promise<void> {
  await database.deleteFrom('supersededEdit').where('id', '=', id).execute();
}
