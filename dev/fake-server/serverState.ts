import type { User } from '@frimas/domain/api/auth';
import type { ErrorCode } from '@frimas/domain/api/errors';
import type { Reminder } from '@frimas/domain/api/events';
import type { Change } from '@frimas/domain/records/entities';
import { v4 as createUuid } from 'uuid';
import type { Clock } from '../../src/services/DeviceServices';
import { createEmitter, type Emitter } from '../fakes/emitter';

export interface ServerState {
  clock: Clock;
  usersById: Map<string, User>;
  codesByEmail: Map<string, string>;
  /** A session accepts its newest refresh token and the one that was used to obtain it. */
  sessionsById: Map<string, { userId: string; refreshTokens: string[] }>;
  /** Every write of every restaurant, oldest first. */
  changeLog: { cursor: string; change: Change }[];
  /** Delivered once, to the next `GET /events`. */
  reminders: Reminder[];
  eventEmitter: Emitter<void>;
}

export interface FakeRequest {
  body: unknown;
  query: Record<string, string | null | undefined>;
  accessToken: string | undefined;
  signal: AbortSignal | undefined;
}

/** Handlers by `METHOD /path`. Each returns the response body, or nothing for status 204. */
export type Routes = Record<string, (request: FakeRequest) => unknown>;

export class FakeHttpError extends Error {
  readonly errorCode: ErrorCode;

  constructor(errorCode: ErrorCode) {
    super(errorCode);
    this.errorCode = errorCode;
  }
}

export function createServerState(clock: Clock): ServerState {
  return {
    clock,
    usersById: new Map(),
    codesByEmail: new Map(),
    sessionsById: new Map(),
    changeLog: [],
    reminders: [],
    eventEmitter: createEmitter(),
  };
}

export function getServerTime({ clock }: ServerState): string {
  return new Date(clock.getNowMs()).toISOString();
}

export function appendChanges(state: ServerState, changes: Change[]): void {
  for (const change of changes) {
    state.changeLog.push({ cursor: createUuid(), change });
  }
  state.eventEmitter.emit();
}

/** Returns the position of `cursor` in the log, or -1 without one. Throws `cursor_unknown` if a restore removed it. */
export function getCursorIndex(
  state: ServerState,
  cursor?: string | null,
): number {
  const index = state.changeLog.findIndex(entry => entry.cursor === cursor);
  if (cursor && index === -1) {
    throw new FakeHttpError('cursor_unknown');
  }
  return index;
}

/** Returns the last write of each record of a restaurant after the cursor `since`, oldest first. */
export function listLogEntries(
  state: ServerState,
  restaurantId: string,
  since?: string | null,
): ServerState['changeLog'] {
  const entriesByKey = new Map<string, ServerState['changeLog'][number]>();
  for (const entry of state.changeLog.slice(getCursorIndex(state, since) + 1)) {
    const { entityType, record } = entry.change;
    if (record.restaurantId === restaurantId) {
      entriesByKey.delete(entityType + record.id);
      entriesByKey.set(entityType + record.id, entry);
    }
  }
  return [...entriesByKey.values()];
}

/** Updates `user`, and writes the member record that other devices pull. */
export function updateMembership(
  state: ServerState,
  user: User,
  update: Partial<User>,
): void {
  const restaurantId = update.restaurantId ?? user.restaurantId;
  Object.assign(user, update);
  if (restaurantId) {
    appendChanges(state, [
      {
        entityType: 'member',
        record: {
          id: user.id,
          displayName: user.displayName,
          role: user.role ?? 'staff',
          active: user.restaurantId !== null,
          isNameOnly: false,
          previousNames: [],
          restaurantId,
          receivedAt: getServerTime(state),
          submittedBy: user.id,
        },
      },
    ]);
  }
}
