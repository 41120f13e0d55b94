import type {
  CorrectableRecord,
  CorrectedRecord,
} from '../corrections/resolveCorrections';
import type { Delivery } from '../records/delivery';
import { getEffectiveInstant } from '../time/clockSkew';

type DeliveryVersions = Pick<
  CorrectedRecord<CorrectableRecord & Pick<Delivery, 'date'>>,
  'original' | 'current'
>;

export function getLoggedAt({ original }: DeliveryVersions): string {
  return getEffectiveInstant(original.createdAt, original.receivedAt);
}

/** Newest first: by current date, then by the time of the original, so that correcting a note changes no order. */
export function compareDeliveries(
  first: DeliveryVersions,
  second: DeliveryVersions,
): number {
  if (first.current.date !== second.current.date) {
    return first.current.date > second.current.date ? -1 : 1;
  }
  return Date.parse(getLoggedAt(second)) - Date.parse(getLoggedAt(first));
}
