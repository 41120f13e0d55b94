import {
  APPLIANCE_ID,
  createCleaningTask,
  createTaskCompletion,
  TASK_ID,
} from '@frimas/domain/testing/factories';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@frimas/domain/time/calendar';
import { getInstant } from '../clock';
import { createDatabase } from '../database/createDatabase';
import { pullPage } from '../testing/sync';
import { createTestServer, type TestServer } from '../testing/testServer';
import { waitForListener } from '../testing/waitUntil';
import { dispatchReminders } from './dispatcher';
import { sendQueuedMails } from './mailQueue';
import {
  createTestRestaurant,
  resetTestServer,
  type TestRestaurant,
} from './testing/testRestaurant';

const DUE_AT = '2026-03-02T15:00:00.000Z';
const REMINDER = { kind: 'reading', targetId: APPLIANCE_ID, dueAt: DUE_AT };

let testServer: TestServer;
let restaurant: TestRestaurant;

beforeAll(async () => {
  testServer = await createTestServer();
});
afterAll(() => testServer.close());

beforeEach(async () => {
  await resetTestServer(testServer);
  restaurant = await createTestRestaurant(testServer);
  await registerDevice('phone');
});

function registerDevice(token: string, { sendRequest, staff } = restaurant) {
  return sendRequest(staff, 'PUT /devices', { token, platform: 'android' });
}

function fetchReminders(token = 'phone') {
  return restaurant.fetchReminders(restaurant.staff, token);
}

async function getReminderState() {
  const { state } = await testServer.database
    .selectFrom('reminders')
    .select('state')
    .where('dueAt', '=', DUE_AT)
    .executeTakeFirstOrThrow();
  return state;
}

test('a reminder is scheduled until its due time', async () => {
  await restaurant.dispatchAfter(HOUR_MS - 1);

  expect(await getReminderState()).toBe('scheduled');
});

test('a reminder is sent at its due time', async () => {
  await restaurant.dispatchAfter(HOUR_MS);

  expect(await getReminderState()).toBe('sent');
});

test('a reading clears its reminder', async () => {
  await restaurant.dispatchAfter(HOUR_MS);

  await restaurant.pushReadings(restaurant.owner);
  await restaurant.dispatchAfter(0);

  expect(await getReminderState()).toBe('cleared');
});

test('a done item is not delivered before the dispatcher has seen its reading', async () => {
  await restaurant.dispatchAfter(HOUR_MS);

  await restaurant.pushReadings(restaurant.owner);

  expect(await fetchReminders()).toEqual([]);
});

test('each device receives a reminder once', async () => {
  await registerDevice('tablet');

  await restaurant.dispatchAfter(HOUR_MS);

  expect([
    await fetchReminders('phone'),
    await fetchReminders('phone'),
    await fetchReminders('tablet'),
  ]).toEqual([[REMINDER], [], [REMINDER]]);
});

test("another user's token receives nothing", async () => {
  await restaurant.dispatchAfter(HOUR_MS);

  expect(await restaurant.fetchReminders(restaurant.owner, 'phone')).toEqual(
    [],
  );
});

test('signing out deletes the device token', async () => {
  const { staff } = restaurant;

  await testServer.server.inject({
    method: 'POST',
    url: '/auth/sign-out',
    body: { refreshToken: staff.refreshToken },
  });

  const tokens = await testServer.database
    .selectFrom('deviceTokens')
    .select('token')
    .where('userId', '=', staff.user.id)
    .execute();
  expect(tokens).toEqual([]);
});

test('a reminder ends a waiting long poll', async () => {
  const { staff } = restaurant;
  const { cursor } = await pullPage(testServer, staff);
  const response = restaurant.sendRequest(
    staff,
    `GET /events?since=${cursor}&deviceToken=phone`,
  );
  await waitForListener(testServer.database);

  await restaurant.dispatchAfter(HOUR_MS);

  expect((await response).json()).toEqual({
    hasChanges: false,
    reminders: [REMINDER],
  });
});

test('a device that was away for days receives only the latest follow-up', async () => {
  await restaurant.dispatchAfter(HOUR_MS);

  await restaurant.dispatchAfter(3 * DAY_MS);

  expect(await fetchReminders()).toEqual([
    { ...REMINDER, dueAt: '2026-03-05T14:00:00.000Z' },
  ]);
});

test("a completion cancels its task's reminder", async () => {
  const { owner } = restaurant;
  const otherTask = createCleaningTask();
  await restaurant.pushRecords(owner, 'cleaningTask', [
    createCleaningTask({ id: TASK_ID }),
    otherTask,
  ]);
  await restaurant.pushRecords(owner, 'taskCompletion', [
    createTaskCompletion({ doneBy: owner.user.id }),
  ]);

  await restaurant.dispatchAfter(11 * HOUR_MS);

  expect(await fetchReminders()).toEqual([
    REMINDER,
    { kind: 'task', targetId: otherTask.id, dueAt: '2026-03-03T01:00:00.000Z' },
  ]);
});

test('a void reading does not postpone the reminder', async () => {
  await restaurant.dispatchAfter(30 * MINUTE_MS);
  const amendsId = await restaurant.pushReadings(restaurant.owner);
  await restaurant.pushReadings(restaurant.owner, { amendsId, isVoid: true });

  await restaurant.dispatchAfter(30 * MINUTE_MS);

  expect(await fetchReminders()).toEqual([REMINDER]);
});

test('clock skew: a reading dated a day ahead does not hide the next one', async () => {
  await restaurant.pushReadings(restaurant.owner, {
    takenAt: getInstant(testServer.clock, DAY_MS),
    createdAt: getInstant(testServer.clock, DAY_MS),
  });
  await restaurant.dispatchAfter(30 * MINUTE_MS);
  await restaurant.pushReadings(restaurant.staff);

  await restaurant.dispatchAfter(HOUR_MS);

  expect(await fetchReminders()).toEqual([
    { ...REMINDER, dueAt: '2026-03-02T15:30:00.000Z' },
  ]);
});

describe('two instances', () => {
  let restaurants: TestRestaurant[];

  beforeEach(async () => {
    restaurants = [restaurant];
    for (let index = 1; index < 5; index++) {
      restaurants.push(await createTestRestaurant(testServer));
      await registerDevice('phone', restaurants[index]);
    }
    testServer.clock.advanceTime(2 * HOUR_MS);
    const database = createDatabase(testServer.configuration.databaseUrl);
    const instances = [testServer, { ...testServer, database }];
    for (const runJob of [dispatchReminders, sendQueuedMails]) {
      await Promise.all(
        instances.map(instance => runJob(instance, testServer.server.log)),
      );
    }
    await database.destroy();
  });

  test('dispatch each reminder once', async () => {
    const deliveries = await Promise.all(
      restaurants.map(each => each.fetchReminders(each.staff, 'phone')),
    );

    expect(deliveries).toEqual(Array(5).fill([REMINDER]));
  });

  test('send each overdue mail once', () => {
    const mailCounts = restaurants.map(
      each => each.listMails(each.owner).length,
    );

    expect(mailCounts).toEqual([1, 1, 1, 1, 1]);
  });
});

test('a restaurant that another instance holds is skipped without waiting', async () => {
  await testServer.database.transaction().execute(async transaction => {
    await transaction
      .selectFrom('dispatchStates')
      .selectAll()
      .forUpdate()
      .execute();
    await restaurant.dispatchAfter(HOUR_MS);
  });

  expect(await getReminderState()).toBe('scheduled');
});
