import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import { EventEmitter } from 'node:events';
import { Client } from 'pg';
import {
  createConnectionOptions,
  type Database,
} from '../database/createDatabase';

const CHANNEL = 'restaurant_events';
const RECONNECT_DELAY_MS = 1000;

/** Makes the restaurant's long polls, on every instance, check for events. In a transaction, it takes effect on commit. */
export async function notifyRestaurant(
  database: Database,
  restaurantId: string,
): Promise<void> {
  await sql`select pg_notify(${CHANNEL}, ${restaurantId})`.execute(database);
}

export interface NotificationListener {
  /** Calls `callback` whenever the restaurant may have an event. Returns the function that unsubscribes. */
  subscribe(restaurantId: string, callback: () => void): () => void;
  close(): Promise<void>;
}

/** All subscribers share one connection, which opens on the first subscription and reopens when lost. */
export function createNotificationListener(
  databaseUrl: string,
  log: FastifyBaseLogger,
): NotificationListener {
  const subscribers = new EventEmitter().setMaxListeners(0);
  let client: Client | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function logFailure(error: unknown): void {
    log.warn({ err: error }, 'the notification connection failed');
  }

  async function openConnection(): Promise<void> {
    const newClient = new Client(createConnectionOptions(databaseUrl));
    client = newClient;
    newClient.on('notification', ({ payload = '' }) =>
      subscribers.emit(payload),
    );
    newClient.on('error', logFailure);
    newClient.once('end', () => {
      if (!isClosed) {
        reconnectTimer = setTimeout(openConnection, RECONNECT_DELAY_MS);
      }
    });
    try {
      await newClient.connect();
      await newClient.query(`listen ${CHANNEL}`);
      // PostgreSQL does not keep the notifications sent before LISTEN.
      subscribers
        .eventNames()
        .forEach(restaurantId => subscribers.emit(restaurantId));
    } catch (error) {
      logFailure(error);
      await newClient.end();
    }
  }

  return {
    subscribe(restaurantId, callback) {
      if (!client && !isClosed) {
        openConnection();
      }
      subscribers.on(restaurantId, callback);
      return () => subscribers.off(restaurantId, callback);
    },
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await client?.end();
    },
  };
}
