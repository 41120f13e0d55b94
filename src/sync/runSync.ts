import { hasErrorCode } from '../api/RequestError';
import { updateDeviceState } from '../database/deviceState';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { startRecovery } from './startRecovery';
import { runSyncTransaction, type SyncContext } from './SyncContext';

/** A failed push is thrown after the pull, so that other devices' records and alerts still arrive. */
async function pushThenPull(context: SyncContext): Promise<void> {
  try {
    await pushChanges(context);
  } finally {
    await pullChanges(context);
  }
}

/** Pushes, then pulls. The two never overlap, so each response is at least as new as every one stored before it. */
export async function runSync(context: SyncContext): Promise<void> {
  try {
    await pushThenPull(context);
  } catch (error) {
    if (!hasErrorCode(error, 'cursor_unknown')) {
      throw error;
    }
    await startRecovery(context);
    await pushThenPull(context);
  }

  const progress = {
    isInitialPullComplete: true,
    lastSyncedAt: new Date(context.services.clock.getNowMs()).toISOString(),
  };
  await runSyncTransaction(context, transaction =>
    updateDeviceState(transaction, 'sync', progress),
  );
  context.onStatusChange(progress);
}
