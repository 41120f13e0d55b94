import {
  EVENTS_POLL_TIMEOUT_MS,
  eventsQuerySchema,
  eventsResponseSchema,
  type EventsResponse,
} from '@frimas/domain/api/events';
import type { Actor } from '@frimas/domain/sync/pushContext';
import type { z } from 'zod';
import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/ApiServer';
import { getActor } from '../members/membership';
import { deliverReminders } from '../reminders/deliverReminders';
import { getLatestCursor, parseChangeNumber } from './cursor';
import { startLongPoll, type LongPoll } from './longPoll';
import { createNotificationListener } from './notifications';

async function readEvents(
  { database }: ServerDependencies,
  actor: Actor,
  query: z.output<typeof eventsQuerySchema>,
): Promise<EventsResponse> {
  const latestCursor = await getLatestCursor(
    database,
    actor.restaurantId,
    query.since,
  );
  return {
    hasChanges:
      parseChangeNumber(latestCursor) > parseChangeNumber(query.since),
    reminders: query.deviceToken
      ? await deliverReminders(database, actor, query.deviceToken)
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
          const currentActor = await getActor(dependencies.database, actor);
          events = await readEvents(dependencies, currentActor, query);
        }
        return events;
      } finally {
        poll.end();
        openPolls.delete(poll);
      }
    },
  );
}
