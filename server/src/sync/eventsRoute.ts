import {
  EVENTS_POLL_TIMEOUT_MS,
  eventsQuerySchema,
  eventsResponseSchema,
  type EventsResponse,
} from '@frimas/domain/api/events';
import type { Actor } from '@frimas/domain/sync/pushContext';
import { sql } from 'kysely';
import type { z } from 'zod';
import { AS_PREPARED } from '../database/preparedStatements';
import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/ApiServer';
import { createRevokedError } from '../members/membership';
import {
  deliverReminders,
  selectPendingDeliveries,
} from '../reminders/deliverReminders';
import { selectLastChangeNumber } from './changeNumbers';
import {
  createUnknownCursorError,
  parseChangeNumber,
  selectIsCursorKnown,
} from './cursor';
import { startLongPoll, type LongPoll } from './longPoll';
import { createNotificationListener } from './notifications';

/** Every notification runs this for each of the restaurant's polls, so the usual case is one statement. */
async function readEvents(
  { database }: ServerDependencies,
  actor: Actor,
  query: z.output<typeof eventsQuerySchema>,
): Promise<EventsResponse> {
  const { restaurantId, userId } = actor;
  const { since, deviceToken = null } = query;
  const { isMember, isCursorKnown, lastChangeNumber, hasReminders } =
    await database
      .selectNoFrom([
        sql<boolean>`exists (select from members where restaurant_id = ${restaurantId} and user_id = ${userId})`.as(
          'isMember',
        ),
        selectIsCursorKnown(restaurantId, since).as('isCursorKnown'),
        selectLastChangeNumber(restaurantId).as('lastChangeNumber'),
        sql<boolean>`exists (${selectPendingDeliveries(actor, deviceToken)})`.as(
          'hasReminders',
        ),
      ])
      .modifyEnd(AS_PREPARED)
      .executeTakeFirstOrThrow();
  if (!isMember) {
    throw createRevokedError(restaurantId);
  }
  if (!isCursorKnown) {
    throw createUnknownCursorError();
  }
  return {
    hasChanges: lastChangeNumber > parseChangeNumber(since),
    reminders: hasReminders
      ? await deliverReminders(database, actor, deviceToken)
      : [],
  };
}

function hasEvents({ hasChanges, reminders }: EventsResponse): boolean {
  return hasChanges || reminders.length > 0;
}

export function registerEventsRoute(
  server: ApiServer,
  dependencies: ServerDependencies,
): void {
  const { databaseUrl, eventsPollTimeoutMs = EVENTS_POLL_TIMEOUT_MS } =
    dependencies.configuration;
  const listener = createNotificationListener(databaseUrl, server.log);
  const openPolls = new Set<LongPoll>();
  let isClosing = false;

  server.addHook('preClose', async () => {
    isClosing = true;
    openPolls.forEach(poll => poll.end());
    await listener.close();
  });

  server.get(
    '/events',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Wait for a change or a reminder',
        querystring: eventsQuerySchema,
        response: { 200: eventsResponseSchema },
      },
    },
    async ({ actor, query }, reply) => {
      const poll = startLongPoll(
        listener,
        actor.restaurantId,
        isClosing ? 0 : eventsPollTimeoutMs,
      );
      openPolls.add(poll);
      reply.raw.once('close', poll.end);
      try {
        let events = await readEvents(dependencies, actor, query);
        while (!hasEvents(events) && (await poll.waitForNotification())) {
          events = await readEvents(dependencies, actor, query);
        }
        return events;
      } finally {
        poll.end();
        openPolls.delete(poll);
      }
    },
  );
}
