import type { Change, EntityType, RecordByType } from '../records/entities';

/** Records of one type, as arrays of values. Naming each field once halves their JSON. */
export interface RowSet<Type extends EntityType = EntityType> {
  entityType: Type;
  /** Further fields, which have the same value in every record. */
  sharedValues: Record<string, string>;
  fields: string[];
  /** Each row has one value per field, in the order of `fields`. */
  rows: unknown[][];
}

export function createRowSet<Type extends EntityType>(
  entityType: Type,
  fields: string[],
  records: readonly RecordByType[Type][],
): RowSet<Type> {
  const rows = records.map(record =>
    fields.map(field => record[field as keyof typeof record]),
  );
  return { entityType, sharedValues: {}, fields, rows };
}

export function listRowSetChanges<Type extends EntityType>({
  entityType,
  sharedValues,
  fields,
  rows,
}: RowSet<Type>): Change<Type>[] {
  return rows.map(row => {
    const record: Record<string, unknown> = {};
    fields.forEach((field, index) => {
      record[field] = row[index];
    });
    Object.assign(record, sharedValues);
    return { entityType, record } as unknown as Change<Type>;
  });
}
