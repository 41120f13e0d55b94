import type { User } from '@frimas/domain/api/auth';
import { ERROR_STATUSES } from '@frimas/domain/api/errors';
import type { Reminder } from '@frimas/domain/api/events';
import { PULL_PAGE_SIZE } from '@frimas/domain/limits';
import type { EntityType, RecordByType } from '@frimas/domain/records/entities';
import type { Role } from '@frimas/domain/records/member';
import type {
  AxiosAdapter,
  AxiosResponse,
  InternalAxiosRequestConfig,
} from 'axios';
import { ZodError } from 'zod';
import type { Clock } from '../../src/services/DeviceServices';
import { createAuthRoutes } from './authRoutes';
import { createResponse } from './networkFaults';
import { createRestaurantRoutes } from './restaurantRoutes';
import {
  appendChanges,
  createServerState,
  FakeHttpError,
  listLogEntries,
  updateMembership,
  type Routes,
  type ServerState,
} from './serverState';
import { createSyncRoutes } from './syncRoutes';

/** The sign-in and sync routes, in memory. */
export interface FakeServer {
  adapter: AxiosAdapter;
  /** A test can add or replace a route. */
  routes: Routes;
  state: ServerState;
  listRecords<Type extends EntityType>(
    restaurantId: string,
    entityType: Type,
  ): RecordByType[Type][];
  setRole(userId: string, role: Role): void;
  removeMember(userId: string): void;
  expireSessions(): void;
  sendReminders(reminders: Reminder[]): void;
  /** Returns a function that restores the records as they are now. Accounts and sessions are not restored. */
  createBackup(): () => void;
}

async function handleRequest(
  routes: Routes,
  config: InternalAxiosRequestConfig,
): Promise<AxiosResponse> {
  try {
    const handler = routes[`${config.method?.toUpperCase()} ${config.url}`];
    if (!handler) {
      throw new FakeHttpError('not_found');
    }
    const body = await handler({
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      query: config.params ?? {},
      accessToken: config.headers.Authorization?.toString().replace(
        'Bearer ',
        '',
      ),
      signal: config.signal as AbortSignal | undefined,
    });
    return body === undefined
      ? createResponse(config, 204, '')
      : createResponse(config, 200, JSON.stringify(body));
  } catch (error) {
    if (!(error instanceof FakeHttpError || error instanceof ZodError)) {
      throw error;
    }
    const errorCode =
      error instanceof FakeHttpError ? error.errorCode : 'invalid_request';
    return createResponse(
      config,
      ERROR_STATUSES[errorCode],
      JSON.stringify({ errorCode, message: error.message }),
    );
  }
}

export function createFakeServer(
  clock: Clock,
  pageSize: number = PULL_PAGE_SIZE,
): FakeServer {
  const state = createServerState(clock);
  const routes = {
    ...createAuthRoutes(state),
    ...createRestaurantRoutes(state),
    ...createSyncRoutes(state, pageSize),
  };

  function getUser(userId: string): User {
    const user = state.usersById.get(userId);
    if (!user) {
      throw new Error(`no user has userId ${userId}`);
    }
    return user;
  }

  return {
    adapter: config => handleRequest(routes, config),
    routes,
    state,
    listRecords: (restaurantId, entityType) =>
      listLogEntries(state, restaurantId)
        .filter(({ change }) => change.entityType === entityType)
        .map(({ change }) => change.record as RecordByType[typeof entityType]),
    setRole(userId, role) {
      const user = getUser(userId);
      updateMembership(state, user, { role });
      // The member's devices must pull the restaurant again, with or without `inviteCode`.
      appendChanges(
        state,
        listLogEntries(state, user.restaurantId!)
          .map(({ change }) => change)
          .filter(({ entityType }) => entityType === 'restaurant'),
      );
    },
    removeMember: userId =>
      updateMembership(state, getUser(userId), {
        restaurantId: null,
        role: null,
      }),
    expireSessions: () => state.sessionsById.clear(),
    sendReminders(reminders) {
      state.reminders.push(...reminders);
      state.eventEmitter.emit();
    },
    createBackup() {
      const changeLog = [...state.changeLog];
      return () => {
        state.changeLog = [...changeLog];
      };
    },
  };
}
