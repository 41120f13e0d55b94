import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import { getInstant } from '../clock';
import type { ServerDependencies } from '../dependencies';
import { dispatchRestaurant } from './dispatchRestaurant';
import { sendQueuedMails } from './mailQueue';

const POLL_INTERVAL_MS = 1000;

/** Returns the restaurants with an unplanned change or a due dispatch, and creates the dispatch state of new ones. */
async function listRestaurantsToDispatch({
  database,
  clock,
}: ServerDependencies): Promise<string[]> {
  const now = getInstant(clock);
  const { rows } = await sql<{ restaurantId: string }>`
    with changed as (
      select distinct restaurant_id from change_batches where not is_planned
    ), created as (
      insert into dispatch_states (restaurant_id, last_change_at)
      select restaurant_id, ${now} from changed
      where not exists (select from dispatch_states where restaurant_id = changed.restaurant_id)
      order by restaurant_id
      on conflict do nothing
    )
    select restaurant_id from changed
    union
    select restaurant_id from dispatch_states where next_dispatch_at <= ${now}
  `.execute(database);
  return rows.map(({ restaurantId }) => restaurantId);
}

/** Dispatches each restaurant that has work, until `signal` aborts. One restaurant's failure does not stop the others. */
export async function dispatchReminders(
  dependencies: ServerDependencies,
  log: FastifyBaseLogger,
  signal?: AbortSignal,
): Promise<void> {
  for (const restaurantId of await listRestaurantsToDispatch(dependencies)) {
    if (signal?.aborted) {
      return;
    }
    await dispatchRestaurant(dependencies, restaurantId).catch(error =>
      log.error({ err: error }, "dispatching a restaurant's reminders failed"),
    );
  }
}

/** Dispatches reminders and sends mail every second. The returned function stops both, after the work in progress. */
export function startDispatcher(
  dependencies: ServerDependencies,
  log: FastifyBaseLogger,
): () => Promise<void> {
  const abortController = new AbortController();
  const { signal } = abortController;

  async function repeatJob(runJob: typeof dispatchReminders): Promise<void> {
    while (!signal.aborted) {
      await runJob(dependencies, log, signal).catch(error =>
        log.error({ err: error }, `${runJob.name} failed`),
      );
      // `sleep` rejects only when `signal` aborts.
      await sleep(POLL_INTERVAL_MS, undefined, { signal }).catch(() => {});
    }
  }

  // Separate loops keep a slow mail server from delaying reminders.
  const loops = [dispatchReminders, sendQueuedMails].map(repeatJob);
  return async () => {
    abortController.abort();
    await Promise.all(loops);
  };
}
