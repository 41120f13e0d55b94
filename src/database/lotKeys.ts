import type { EntityType, RecordByType } from '@frimas/domain/records/entities';
import { listRowSetChanges, type RowSet } from '@frimas/domain/sync/rowSet';
import { getEffectiveInstant } from '@frimas/domain/time/clockSkew';
import {
  createLotKeysGetter,
  type Lot,
} from '@frimas/domain/traceability/lotKeys';
import {
  hasLotNumber,
  listSearchableLines,
} from '@frimas/domain/traceability/recallIndex';
import { sql } from 'kysely';
import { storeKeySummaries } from './lotKeySummaries';
import type { Database } from './schema';

interface DatedLot extends Lot {
  date: string;
}

const LOT_READERS: {
  [Type in EntityType]?: (record: RecordByType[Type]) => DatedLot[];
} = {
  delivery: delivery =>
    listSearchableLines(delivery).map(({ product, lotOrOrigin }) => ({
      date: delivery.date,
      product,
      supplier: delivery.supplier,
      lotOrOrigin,
    })),
  lotAssignment: ({
    createdAt,
    receivedAt,
    ingredientName,
    supplier,
    lotOrOrigin,
  }) => [
    {
      date: getEffectiveInstant(createdAt, receivedAt).slice(0, 10),
      product: ingredientName,
      supplier,
      lotOrOrigin,
    },
  ],
};

/** Writes the `lotKey` rows of `rowSet`, and their summaries. Does nothing for a type that names no lot. */
export async function storeLotKeys<Type extends EntityType>(
  database: Database,
  rowSet: RowSet<Type>,
): Promise<void> {
  const { entityType } = rowSet;
  const listLots = LOT_READERS[entityType];
  if (!listLots) {
    return;
  }
  const getLotKeys = createLotKeysGetter();
  const lots = listRowSetChanges(rowSet).flatMap(({ record }) =>
    listLots(record).map((lot, lineIndex) => ({
      date: lot.date,
      recordId: record.id,
      lineIndex,
      keys: getLotKeys(lot),
      hasLotNumber: hasLotNumber(lot),
    })),
  );
  const rows = lots.map(lot => [
    lot.date,
    lot.recordId,
    lot.lineIndex,
    ...lot.keys,
    lot.hasLotNumber,
  ]);
  await sql`
    INSERT OR REPLACE INTO lotKey
      (entityType, date, recordId, lineIndex, productKey, supplierKey, lotOrOriginKey, hasLotNumber)
    SELECT ${entityType}, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6
    FROM json_each(${JSON.stringify(rows)})`.execute(database);
  await storeKeySummaries(database, lots);
}
