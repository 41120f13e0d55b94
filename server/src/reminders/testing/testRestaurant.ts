import type { EventsResponse } from '@frimas/domain/api/events';
import type { EntityType } from '@frimas/domain/records/entities';
import type { Reading } from '@frimas/domain/records/reading';
import type { Restaurant } from '@frimas/domain/records/restaurant';
import {
  APPLIANCE_ID,
  CREATED_AT,
  createAppliance,
  createReading,
} from '@frimas/domain/testing/factories';
import { getInstant } from '../../clock';
import {
  refreshTokens,
  signUpOwner,
  signUpStaff,
  type TestMember,
} from '../../testing/accounts';
import { pushRecords } from '../../testing/sync';
import {
  requestJson,
  sendRequest,
  type TestServer,
} from '../../testing/testServer';
import { dispatchReminders } from '../dispatcher';
import { sendQueuedMails } from '../mailQueue';

/** Creates a restaurant with an owner, a staff member, and an hourly Walk-in that has just been read. */
export async function createTestRestaurant(testServer: TestServer) {
  const { clock, mailer, server } = testServer;
  const owner = await signUpOwner(testServer);
  const staff = await signUpStaff(testServer, owner);

  /** Tests advance the clock past the lifetime of an access token. */
  async function authenticate(member: TestMember) {
    return Object.assign(member, await refreshTokens(testServer, member));
  }

  const restaurant = {
    id: owner.restaurant.id,
    owner,
    staff,
    sendRequest: async (member: TestMember, route: string, body?: object) =>
      sendRequest(testServer, await authenticate(member), route, body),

    pushRecords: async (
      member: TestMember,
      entityType: EntityType,
      records: object[],
    ) =>
      pushRecords(testServer, await authenticate(member), entityType, records),

    /** Pushes `count` readings taken now, in one batch, and returns the id of the first. */
    async pushReadings(
      member: TestMember,
      overrides: Partial<Reading> = {},
      count = 1,
    ) {
      const now = getInstant(clock);
      const readings = Array.from({ length: count }, () =>
        createReading({
          takenAt: now,
          createdAt: now,
          takenBy: member.user.id,
          ...overrides,
        }),
      );
      const { results } = await restaurant.pushRecords(
        member,
        'reading',
        readings,
      );
      if (results[0]?.status !== 'accepted') {
        throw new Error(
          `the reading was not accepted: ${JSON.stringify(results[0])}`,
        );
      }
      return results[0].id;
    },

    updateSettings: (update: Partial<Restaurant>) =>
      restaurant.pushRecords(owner, 'restaurant', [
        { ...owner.restaurant, ...update, updatedAt: getInstant(clock) },
      ]),

    async dispatchAfter(durationMs: number) {
      clock.advanceTime(durationMs);
      await dispatchReminders(testServer, server.log);
      await sendQueuedMails(testServer, server.log);
    },

    async fetchReminders(member: TestMember, deviceToken: string) {
      const { reminders } = await requestJson<EventsResponse>(
        testServer,
        await authenticate(member),
        `GET /events?deviceToken=${deviceToken}`,
      );
      return reminders;
    },

    listMails: (member: TestMember) =>
      mailer.messages.filter(({ to }) => to === member.user.email),
  };

  await restaurant.pushRecords(owner, 'appliance', [
    createAppliance({ id: APPLIANCE_ID, readingEveryHours: 1 }),
  ]);
  await restaurant.pushReadings(staff);
  await restaurant.dispatchAfter(0);
  mailer.messages.length = 0;
  return restaurant;
}

export type TestRestaurant = Awaited<ReturnType<typeof createTestRestaurant>>;

/** Gives the next test an empty server at its initial time. */
export async function resetTestServer({ database, clock }: TestServer) {
  await database.deleteFrom('restaurants').execute();
  await database.deleteFrom('rateLimits').execute();
  clock.setTime(CREATED_AT);
}
