import type { EntityType, RecordByType } from '@frimas/domain/records/entities';
import { memoize } from '@frimas/domain/memoize';
import {
  hasLotNumber,
  listSearchableLines,
} from '@frimas/domain/traceability/recallIndex';
import { getSearchKey } from '@frimas/domain/traceability/searchKey';
import { sql } from 'kysely';
import type { Database } from './schema';

interface Lot {
  product: string;
  supplier: string;
  lotOrOrigin: string;
}

const LOT_READERS: {
  [Type in EntityType]?: (record: RecordByType[Type]) => Lot[];
} = {
  delivery: delivery =>
    listSearchableLines(delivery).map(line => ({
      ...line,
      supplier: delivery.supplier,
    })),
  lotAssignment: ({ ingredientName, supplier, lotOrOrigin }) => [
    { product: ingredientName, supplier, lotOrOrigin },
  ],
};

/** Writes the `lotKey` rows of `records`. Does nothing for a type that names no lot. */
export async function storeLotKeys<Type extends EntityType>(
  database: Database,
  entityType: Type,
  records: readonly RecordByType[Type][],
): Promise<void> {
  const listLots = LOT_READERS[entityType];
  if (!listLots) {
    return;
  }
  const getKey = memoize(getSearchKey);
  const rows = records.flatMap(record =>
    listLots(record).map((lot, lineIndex) => [
      record.id,
      lineIndex,
      getKey(lot.product),
      getKey(lot.supplier),
      getKey(lot.lotOrOrigin),
      hasLotNumber(lot),
    ]),
  );
  await sql`
    INSERT OR REPLACE INTO lotKey
      (entityType, recordId, lineIndex, productKey, supplierKey, lotOrOriginKey, hasLotNumber)
    SELECT ${entityType}, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
    FROM json_each(${JSON.stringify(rows)})`.execute(database);
}
