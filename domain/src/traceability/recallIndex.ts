import { groupCorrections } from '../corrections/resolveCorrections';
import {
  BLANK_DELIVERY_LINE,
  type Delivery,
  type DeliveryLine,
} from '../records/delivery';
import { compareDeliveries } from './deliveryOrder';
import type { LotKeys } from './lotMatcher';
import type { LotUse, RecordedUse } from './lotUses';
import { memoize } from '../memoize';
import { getSearchKey } from './searchKey';

export interface IndexedLine extends DeliveryLine {
  supplier: string;
  keys: LotKeys;
}

export interface IndexedDelivery {
  /** The id of the original row. */
  id: string;
  current: Delivery;
  lines: IndexedLine[];
  /** The lines of the versions that a correction replaced. */
  formerLines: IndexedLine[];
  /** Only the invoice can tell whether this delivery contains a given lot. */
  hasMissingLot: boolean;
}

export interface RecallIndex {
  /** Newest first. */
  deliveries: IndexedDelivery[];
  /** Each list is newest first. */
  recordedUsesByDishId: Record<string, LotUse[]>;
}

/** A `lotOrOrigin` with no digit is taken as an origin, which rules out no lot. */
export function hasLotNumber({
  lotOrOrigin,
}: {
  lotOrOrigin: string;
}): boolean {
  return /\d/.test(lotOrOrigin);
}

/** A delivery with only a photo has one line with no product, so that its supplier is found. */
export function listSearchableLines({ lines }: Delivery): DeliveryLine[] {
  return lines.length > 0 ? lines : [BLANK_DELIVERY_LINE];
}

/** Computes every search key once, so that each search only compares strings. Voided deliveries stay searchable. `recordedUses` is newest first. */
export function buildRecallIndex(
  deliveryRows: readonly Delivery[],
  recordedUses: readonly RecordedUse[],
): RecallIndex {
  const getKey = memoize(getSearchKey);

  function indexLines(delivery: Delivery): IndexedLine[] {
    const { supplier } = delivery;
    return listSearchableLines(delivery).map(
      ({ product, lotOrOrigin, quantity }) => ({
        product,
        lotOrOrigin,
        quantity,
        supplier,
        keys: [product, supplier, lotOrOrigin].map(getKey),
      }),
    );
  }

  const deliveries = groupCorrections(deliveryRows)
    .filter(({ status }) => status !== 'deleted')
    .sort(compareDeliveries)
    .map(({ original, corrections, current }) => {
      const lines = indexLines(current);
      return {
        id: original.id,
        current,
        lines,
        formerLines: [original, ...corrections]
          .slice(0, -1)
          .flatMap(indexLines),
        hasMissingLot: !lines.every(hasLotNumber),
      };
    });

  const recordedUsesByDishId: Record<string, LotUse[]> = {};
  for (const use of recordedUses) {
    const keys = [use.product, use.supplier, use.lotOrOrigin].map(getKey);
    (recordedUsesByDishId[use.dishId] ??= []).push({ ...use, keys });
  }
  return { deliveries, recordedUsesByDishId };
}
