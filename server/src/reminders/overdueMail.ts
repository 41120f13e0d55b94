import { computeAgenda } from '@frimas/domain/schedule/agenda';
import { DAY_MS } from '@frimas/domain/time/calendar';
import { updateDispatchState, type DispatchContext } from './DispatchContext';
import { createOverdueContent } from './mailContent';
import { queueOwnerMails } from './mailQueue';

/**
 * Queues the list of overdue items for each owner, at most once in 24 hours.
 * Returns the time at which the next mail is allowed, or `null` if it already is.
 */
export async function queueOverdueMails(
  context: DispatchContext,
): Promise<number | null> {
  const { state, snapshot, nowMs } = context;
  if (!snapshot.restaurant.isOverdueEmailEnabled) {
    return null;
  }
  const allowedAtMs = state.lastOverdueMailAt
    ? Date.parse(state.lastOverdueMailAt) + DAY_MS
    : nowMs;
  if (nowMs < allowedAtMs) {
    return allowedAtMs;
  }
  const overdueItems = computeAgenda(snapshot, nowMs).items.filter(
    ({ status }) => status === 'overdue',
  );
  if (overdueItems.length === 0) {
    return null;
  }
  await queueOwnerMails(context, ({ locale }) =>
    createOverdueContent(snapshot.restaurant, overdueItems, locale),
  );
  await updateDispatchState(context, {
    lastOverdueMailAt: new Date(nowMs).toISOString(),
  });
  return nowMs + DAY_MS;
}
