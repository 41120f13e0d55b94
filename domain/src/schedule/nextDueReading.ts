import type { AgendaItem, ReadingItem } from './agenda';
import { isDueNow } from './dueStatus';

/** Returns the due reading that follows `applianceId` in `items`. Skipped readings come last. */
export function findNextDueReading(
  items: readonly AgendaItem[],
  applianceId: string,
): ReadingItem | undefined {
  const dueItems = items
    .filter(item => item.kind === 'reading')
    .filter(({ status }) => isDueNow(status));
  const index = dueItems.findIndex(
    ({ appliance }) => appliance.id === applianceId,
  );
  return (
    dueItems[index + 1] ??
    dueItems.find(({ appliance }) => appliance.id !== applianceId)
  );
}
