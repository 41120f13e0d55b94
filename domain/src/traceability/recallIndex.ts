import { groupCorrections } from '../corrections/resolveCorrections';
import {
  BLANK_DELIVERY_LINE,
  type Delivery,
  type DeliveryLine,
} from '../records/delivery';
import type { LotAssignment } from '../records/lotAssignment';
import { compareDeliveries } from './deliveryOrder';
import type { LotKeys } from './lotMatcher';
import { groupRecordedUses, type LotUse } from './lotUses';
import { memoize } from './memoize';
import { getSearchKey } from './searchKey';

export interface IndexedLine extends DeliveryLine {
  supplier: string;
  keys: LotKeys;
}

export interface IndexedDelivery {
  /** The id of the original row. */
  id: string;
  current: Delivery;
  /** A delivery with only a photo has one line with no product, so that its supplier is found. */
  lines: IndexedLine[];
  /** The lines of the versions that a correction replaced. */
  formerLines: IndexedLine[];
  /** Only the invoice can tell whether this delivery contains a given lot. */
  hasMissingLot: boolean;
}

export interface RecallIndex {
  /** Newest first. */
  deliveries: IndexedDelivery[];
  recordedUsesByDishId: Record<string, LotUse[]>;
}

/** A `lotOrOrigin` with no digit is taken as an origin, which rules out no lot. */
function hasLotNumber({ lotOrOrigin }: DeliveryLine): boolean {
  return /\d/.test(lotOrOrigin);
}

/** Computes every search key once, so that each search only compares strings. Voided deliveries stay searchable. */
export function buildRecallIndex(
  deliveryRows: readonly Delivery[],
  assignments: readonly LotAssignment[],
): RecallIndex {
  const getKey = memoize(getSearchKey);

  function indexLines({ supplier, lines }: Delivery): IndexedLine[] {
    return (lines.length > 0 ? lines : [BLANK_DELIVERY_LINE]).map(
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
  return {
    deliveries,
    recordedUsesByDishId: groupRecordedUses(assignments, getKey),
  };
}
