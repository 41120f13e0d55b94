import { countOutboxEntries, type OutboxCounts } from './outbox';
import { selectQueuedPhotos } from './photos';
import type { Database } from './schema';

/** Counts what exists only on this device: queued records, and the unsent photos of synced records. */
export async function countQueuedItems(
  database: Database,
): Promise<OutboxCounts> {
  const records = await countOutboxEntries(database);
  const photos = await selectQueuedPhotos(database)
    .select(({ fn }) => [
      fn
        .countAll<number>()
        .filterWhere('status', '=', 'pending')
        .as('pendingCount'),
      fn
        .countAll<number>()
        .filterWhere('status', '=', 'failed')
        .as('failedCount'),
    ])
    .executeTakeFirstOrThrow();
  return {
    pendingCount: records.pendingCount + photos.pendingCount,
    failedCount: records.failedCount + photos.failedCount,
  };
}
