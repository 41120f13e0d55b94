import { groupCorrections } from '../corrections/resolveCorrections';
import {
  BLANK_DELIVERY_LINE,
  type Delivery,
  type DeliveryLine,
} from '../records/delivery';
import { compareDeliveries } from './deliveryOrder';
import { createLotKeysGetter, type LotKeys } from './lotKeys';
import type { LotUse, RecordedUse } from './lotUses';

export interface IndexedLine extends DeliveryLine {
  supplier: string;
  keys: LotKeys;
}

export interface IndexedDelivery {
  /** The id of the original row. */
  id: string;
  original: Delivery;
  current: Delivery;
  lines: IndexedLine[];
  /** The lines of the versions that a correction replaced. */
  formerLines: IndexedLine[];
  /** Only the invoice can tell whether this delivery contains a given lot. */
  hasMissingLot: boolean;
}

/** Holds every search key, so that a search only compares strings. */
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

/** Returns the deliveries of `rows`, newest first. Voided ones stay searchable. */
export function indexDeliveries(rows: readonly Delivery[]): IndexedDelivery[] {
  const getLotKeys = createLotKeysGetter();

  function indexLines(delivery: Delivery): IndexedLine[] {
    const { supplier } = delivery;
    return listSearchableLines(delivery).map(
      ({ product, lotOrOrigin, quantity }) => ({
        product,
        lotOrOrigin,
        quantity,
        supplier,
        keys: getLotKeys({ product, supplier, lotOrOrigin }),
      }),
    );
  }

  return groupCorrections(rows)
    .filter(({ status }) => status !== 'deleted')
    .sort(compareDeliveries)
    .map(({ original, corrections, current }) => {
      const lines = indexLines(current);
      return {
        id: original.id,
        original,
        current,
        lines,
        formerLines: [original, ...corrections]
          .slice(0, -1)
          .flatMap(indexLines),
        hasMissingLot: !lines.every(hasLotNumber),
      };
    });
}

/** Groups `recordedUses` by dish, keeping their order. */
export function indexUses(
  recordedUses: readonly RecordedUse[],
): Record<string, LotUse[]> {
  const getLotKeys = createLotKeysGetter();
  const usesByDishId: Record<string, LotUse[]> = {};
  for (const use of recordedUses) {
    (usesByDishId[use.dishId] ??= []).push({ ...use, keys: getLotKeys(use) });
  }
  return usesByDishId;
}
