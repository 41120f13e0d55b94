import {
  APPLIANCE_ID,
  createAppliance,
} from '@frimas/domain/testing/factories';
import { DAY_MS, MINUTE_MS } from '@frimas/domain/time/calendar';
import { getInstant } from '../clock';
import { createTestServer, type TestServer } from '../testing/testServer';
import { ALERT_DEBOUNCE_MS, MAX_ALERT_DELAY_MS } from './alertMail';
import {
  createTestRestaurant,
  resetTestServer,
  type TestRestaurant,
} from './testing/testRestaurant';

const OUT_OF_RANGE = { valueC: 7, correctiveAction: 'doorClosed' } as const;

let testServer: TestServer;
let restaurant: TestRestaurant;

beforeAll(async () => {
  testServer = await createTestServer();
});
afterAll(() => testServer.close());

beforeEach(async () => {
  await resetTestServer(testServer);
  restaurant = await createTestRestaurant(testServer);
  testServer.clock.advanceTime(MINUTE_MS);
});

async function dispatchAlerts() {
  await restaurant.dispatchAfter(0);
  await restaurant.dispatchAfter(ALERT_DEBOUNCE_MS);
}

function listSubjects(member = restaurant.owner) {
  return restaurant
    .listMails(member)
    .map(({ subject }) => subject.replaceAll('\u00a0', ' '));
}

describe('alert mail', () => {
  test("it describes a staff member's out-of-range reading", async () => {
    await restaurant.pushReadings(restaurant.staff, OUT_OF_RANGE);

    await dispatchAlerts();

    expect(listSubjects()).toEqual([
      'Test restaurant : relevé hors limites (Walk-in, 7,0 °C)',
    ]);
  });

  test("it is in the owner's language", async () => {
    await restaurant.sendRequest(restaurant.owner, 'PATCH /account', {
      locale: 'en',
    });
    await restaurant.pushReadings(restaurant.staff, OUT_OF_RANGE);

    await dispatchAlerts();

    expect(listSubjects()).toEqual([
      'Test restaurant: reading out of range (Walk-in, 7.0 °C)',
    ]);
  });

  test("the owner's own reading sends none", async () => {
    await restaurant.pushReadings(restaurant.owner, OUT_OF_RANGE);

    await dispatchAlerts();

    expect(testServer.mailer.messages).toEqual([]);
  });

  test('it can be turned off', async () => {
    await restaurant.updateSettings({ isAlertEmailEnabled: false });
    await restaurant.pushReadings(restaurant.staff, OUT_OF_RANGE);

    await dispatchAlerts();

    expect(listSubjects()).toEqual([]);
  });

  test('a backlog in three slow pushes sends one', async () => {
    for (const count of [500, 500, 20]) {
      await restaurant.pushReadings(restaurant.staff, OUT_OF_RANGE, count);
      await restaurant.dispatchAfter(0);
      await restaurant.dispatchAfter(20_000);
    }

    expect(listSubjects()).toEqual([
      'Test restaurant : 1020 relevés hors limites',
    ]);
  });

  test('later pushes postpone it by at most five minutes', async () => {
    await restaurant.pushReadings(restaurant.staff, OUT_OF_RANGE);
    testServer.clock.advanceTime(MAX_ALERT_DELAY_MS);
    await restaurant.pushReadings(restaurant.staff);

    await restaurant.dispatchAfter(0);

    expect(listSubjects()).toHaveLength(1);
  });

  test('a reading corrected into range before it is sent sends none', async () => {
    const amendsId = await restaurant.pushReadings(
      restaurant.staff,
      OUT_OF_RANGE,
    );
    await restaurant.pushReadings(restaurant.staff, { amendsId, valueC: 3 });

    await dispatchAlerts();

    expect(listSubjects()).toEqual([]);
  });

  test('a correction of a reported reading sends no second one', async () => {
    const takenAt = getInstant(testServer.clock);
    const amendsId = await restaurant.pushReadings(
      restaurant.staff,
      OUT_OF_RANGE,
    );
    await dispatchAlerts();

    await restaurant.pushReadings(restaurant.staff, {
      ...OUT_OF_RANGE,
      amendsId,
      takenAt,
      note: 'Gasket',
    });
    await dispatchAlerts();

    expect(listSubjects()).toHaveLength(1);
  });

  test('output escaping: a name with markup or a line break stays one line of plain text', async () => {
    await restaurant.pushRecords(restaurant.owner, 'appliance', [
      createAppliance({
        id: APPLIANCE_ID,
        name: '<script>\nBcc: a@example.com',
        updatedAt: getInstant(testServer.clock),
      }),
    ]);
    await restaurant.pushReadings(restaurant.staff, OUT_OF_RANGE);

    await dispatchAlerts();

    expect(restaurant.listMails(restaurant.owner)).toEqual([
      {
        to: restaurant.owner.user.email,
        subject: expect.stringContaining('<script> Bcc: a@example.com'),
        text: expect.stringContaining('<script> Bcc: a@example.com'),
      },
    ]);
  });
});

describe('overdue mail', () => {
  const OVERDUE_AFTER_MS = 89 * MINUTE_MS;

  test('none is sent during the grace period', async () => {
    await restaurant.dispatchAfter(OVERDUE_AFTER_MS - 1);

    expect(listSubjects()).toEqual([]);
  });

  test('it is sent when an item becomes overdue', async () => {
    await restaurant.dispatchAfter(OVERDUE_AFTER_MS - 1);

    await restaurant.dispatchAfter(1);

    expect(listSubjects()).toEqual(['Test restaurant : 1 élément en retard']);
  });

  test.each([
    [1, DAY_MS - 1],
    [2, DAY_MS],
  ])(
    'the count is %i at %i ms after the first',
    async (expectedCount, delayMs) => {
      await restaurant.dispatchAfter(OVERDUE_AFTER_MS);

      await restaurant.dispatchAfter(delayMs);

      expect(listSubjects()).toHaveLength(expectedCount);
    },
  );

  test('it can be turned off', async () => {
    await restaurant.updateSettings({ isOverdueEmailEnabled: false });

    await restaurant.dispatchAfter(OVERDUE_AFTER_MS);

    expect(listSubjects()).toEqual([]);
  });
});

describe('after a failed send', () => {
  beforeEach(async () => {
    jest
      .spyOn(testServer.mailer, 'sendMail')
      .mockRejectedValueOnce(new Error('connection refused'));
    await restaurant.pushReadings(restaurant.staff, OUT_OF_RANGE);
    await dispatchAlerts();
  });

  test.each([
    [0, 4999],
    [1, 5000],
  ])('the mail count is %i at %i ms', async (expectedCount, delayMs) => {
    await restaurant.dispatchAfter(delayMs);

    expect(listSubjects()).toHaveLength(expectedCount);
  });

  test('a recipient who is no longer an owner gets nothing', async () => {
    const { owner, staff } = restaurant;
    await restaurant.sendRequest(owner, `PATCH /members/${staff.user.id}`, {
      role: 'owner',
    });
    await restaurant.sendRequest(staff, `DELETE /members/${owner.user.id}`);

    await restaurant.dispatchAfter(MINUTE_MS);

    expect(listSubjects()).toEqual([]);
  });
});
