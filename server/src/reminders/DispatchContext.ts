import type { ScheduleSnapshot } from '@frimas/domain/schedule/snapshot';
import type { DatabaseTransaction } from '../database/createDatabase';
import type { DispatchState } from './reminderTables';

/** What the steps of one restaurant's dispatch share. `transaction` holds the lock on `state`. */
export interface DispatchContext {
  transaction: DatabaseTransaction;
  state: DispatchState;
  snapshot: ScheduleSnapshot;
  nowMs: number;
}

export async function updateDispatchState(
  { transaction, state }: DispatchContext,
  update: Partial<DispatchState>,
): Promise<void> {
  await transaction
    .updateTable('dispatchStates')
    .set(update)
    .where('restaurantId', '=', state.restaurantId)
    .execute();
}
