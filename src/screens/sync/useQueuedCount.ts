import { useGetOutboxCountsQuery } from '../../store/syncApi';

/** Returns the number of records and photos that exist only on this device, or `undefined` until it is known. */
export function useQueuedCount(): number | undefined {
  const { data: counts } = useGetOutboxCountsQuery();
  return counts && counts.pendingCount + counts.failedCount;
}
