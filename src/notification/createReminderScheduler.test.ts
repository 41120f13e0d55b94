import {
  APPLIANCE_ID,
  CREATED_AT,
  createAppliance,
  createCleaningTask,
  createReading,
} from '@frimas/domain/testing/factories';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@frimas/domain/time/calendar';
import { randomUUID } from 'node:crypto';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { MAX_REJECTION_COUNT } from '../database/outbox';
import { updatePreferences } from '../store/preferencesSlice';
import { signOut } from '../store/sessionActions';
import { syncApi } from '../store/syncApi';
import {
  createFakeBackend,
  createOwnerDevice,
  createStaffDevice,
  type FakeBackend,
  type TestDevice,
} from '../testing/testDevice';
import { saveAppliance, saveReading } from '../testing/testRecords';
import { waitUntil } from '../testing/waitUntil';
import { cancelAllNotifications } from './cancelAllNotifications';

const DUE_AT = '2026-03-02T15:00:00.000Z';
const REMINDER = {
  kind: 'reading',
  targetId: APPLIANCE_ID,
  dueAt: DUE_AT,
} as const;

let backend: FakeBackend;
let device: TestDevice;
let gateway: TestDevice['services']['pushGateway'];
let stopApp = () => {};

// Walk-in is read hourly, and was last read an hour before DUE_AT.
beforeEach(async () => {
  backend = createFakeBackend();
  device = await createOwnerDevice(backend);
  gateway = device.services.pushGateway;
  gateway.setPermission('granted');
  await saveAppliance(device, { readingEveryHours: 1 });
  await saveReading(device);
  await device.sync();
  await device.runtime.reconcileReminders();
});
afterEach(() => stopApp());

async function getFirstScheduled() {
  const scheduled = await gateway.listScheduled();
  return scheduled.sort((first, second) => first.fireAtMs - second.fireAtMs)[0];
}

async function getFirstFireTime() {
  return new Date((await getFirstScheduled()).fireAtMs).toISOString();
}

async function listDisplayedTitles() {
  return (await gateway.listDisplayed()).map(({ title }) => title);
}

async function dismissDisplayed() {
  await gateway.cancelNotifications(
    (await gateway.listDisplayed()).map(({ id }) => id),
  );
}

async function receiveReminder(dueAt = DUE_AT) {
  stopApp();
  stopApp = device.runtime.startApp();
  gateway.receiveReminders([{ ...REMINDER, dueAt }]);
  await device.runtime.reconcileReminders();
}

/** Adds a freezer whose reading is due 10 minutes after Walk-in's. */
async function addFreezer() {
  device.clock.advanceTime(10 * MINUTE_MS);
  const { id } = await saveAppliance(device, {
    id: randomUUID(),
    name: 'Freezer',
    readingEveryHours: 1,
  });
  await saveReading(device, { applianceId: id });
  await device.runtime.reconcileReminders();
  return id;
}

test('a notification with the logbook label fires at the due time', async () => {
  device.clock.advanceTime(HOUR_MS);

  expect(await gateway.listDisplayed()).toMatchObject([
    {
      title: 'Walk-in',
      body: 'Température à relever\nRegistre MAPAQ / ACIA',
      reminders: [REMINDER],
    },
  ]);
});

test('saving a reading moves its reminder', async () => {
  device.clock.advanceTime(30 * MINUTE_MS);

  await saveReading(device);

  await waitUntil(async () =>
    expect(await getFirstFireTime()).toBe('2026-03-02T15:30:00.000Z'),
  );
});

test('discarding a failed edit restores the previous reminder', async () => {
  await saveAppliance(device, { readingEveryHours: 12 });
  backend.setRole(device.getActor().userId, 'staff');
  for (let count = 0; count < MAX_REJECTION_COUNT; count++) {
    await device.sync();
  }
  await device.runtime.reconcileReminders();

  await device.runtime.store.dispatch(
    syncApi.endpoints.discardRecord.initiate({
      entityType: 'appliance',
      id: APPLIANCE_ID,
    }),
  );

  await waitUntil(async () => expect(await getFirstFireTime()).toBe(DUE_AT));
});

test("background sync removes the notification of a colleague's reading", async () => {
  device.clock.advanceTime(HOUR_MS);
  const staffDevice = await createStaffDevice(backend, device);
  await saveReading(staffDevice);
  await staffDevice.sync();
  await device.restartApp();

  await device.runtime.runBackgroundTask();

  expect(await gateway.listDisplayed()).toEqual([]);
});

test('a change of language rewrites the scheduled notifications', async () => {
  stopApp = device.runtime.startApp();
  await device.runtime.reconcileReminders();

  await device.runtime.store.dispatch(updatePreferences({ locale: 'en' }));

  await waitUntil(async () =>
    expect((await getFirstScheduled()).body).toBe(
      'Temperature reading due\nMAPAQ / CFIA logbook',
    ),
  );
});

test('an unchanged plan schedules nothing again', async () => {
  const schedule = jest.spyOn(gateway, 'schedule');

  await device.runtime.reconcileReminders();

  expect(schedule).not.toHaveBeenCalled();
});

test('signing out during a reconciliation leaves no notification', async () => {
  stopApp = device.runtime.startApp();
  await saveReading(device);

  await device.runtime.store.dispatch(signOut());
  await device.runtime.reconcileReminders();

  expect(await gateway.listScheduled()).toEqual([]);
});

test('reboot: app start restores a lost schedule', async () => {
  await cancelAllNotifications(gateway);

  await device.restartApp();
  stopApp = device.runtime.startApp();

  await waitUntil(async () => expect(await getFirstFireTime()).toBe(DUE_AT));
});

test('reboot: app start shows a reminder whose alarm never fired', async () => {
  const scheduled = await gateway.listScheduled();
  await cancelAllNotifications(gateway);
  jest.spyOn(gateway, 'listScheduled').mockResolvedValueOnce(scheduled);
  device.clock.advanceTime(2 * HOUR_MS);

  await device.restartApp();
  await device.runtime.reconcileReminders();

  expect(await listDisplayedTitles()).toEqual(['Walk-in']);
});

test("clock skew: a reading from a phone one day ahead leaves this phone's reminders on time", async () => {
  device.clock.advanceTime(10 * MINUTE_MS);
  const clock = createFakeClock(device.clock.getNowMs() + DAY_MS);
  const fastDevice = await createStaffDevice({ ...backend, clock }, device);
  await saveReading(fastDevice);
  await fastDevice.sync();

  await device.runtime.runBackgroundTask();

  expect(await getFirstFireTime()).toBe('2026-03-02T15:10:00.000Z');
});

describe('notification cap: 40 hourly appliances with their own hours, and 60 tasks', () => {
  beforeEach(async () => {
    const formatTime = (minutes: number) =>
      new Date(minutes * MINUTE_MS).toISOString().slice(11, 16);
    const appliances = Array.from({ length: 39 }, (_, index) =>
      createAppliance({
        readingEveryHours: 1,
        usageHours: { opensAt: formatTime(30 + index * 30), closesAt: '23:00' },
      }),
    );
    await device.runtime.saveRecords([
      ...appliances.map(record => ({
        entityType: 'appliance' as const,
        record,
      })),
      ...appliances.map(({ id }) => ({
        entityType: 'reading' as const,
        record: createReading({
          applianceId: id,
          takenBy: device.getActor().userId,
        }),
      })),
      ...Array.from({ length: 60 }, () => ({
        entityType: 'cleaningTask' as const,
        record: createCleaningTask(),
      })),
    ]);
    await device.runtime.reconcileReminders();
  });

  test('50 notifications are scheduled', async () => {
    expect(await gateway.listScheduled()).toHaveLength(50);
  });

  test('the earliest groups the readings that are due together', async () => {
    expect(await getFirstScheduled()).toMatchObject({
      fireAtMs: Date.parse(DUE_AT),
      title: '21 choses à faire',
    });
  });
});

describe('two readings due 10 minutes apart', () => {
  test('one notification names both', async () => {
    await addFreezer();

    device.clock.advanceTime(HOUR_MS);

    expect(await gateway.listDisplayed()).toMatchObject([
      {
        body: 'Température à relever\u00a0: Walk-in, Freezer\nRegistre MAPAQ / ACIA',
      },
    ]);
  });

  test('the completed one is silently removed from the displayed notification', async () => {
    await addFreezer();
    device.clock.advanceTime(HOUR_MS);

    await saveReading(device);
    await device.runtime.reconcileReminders();

    expect(await gateway.listDisplayed()).toMatchObject([
      { title: 'Freezer', isSilent: true },
    ]);
  });

  test('the first is shown at once when the second is done early', async () => {
    const applianceId = await addFreezer();
    device.clock.advanceTime(55 * MINUTE_MS);

    await saveReading(device, { applianceId });
    await device.runtime.reconcileReminders();

    expect(await listDisplayedTitles()).toEqual(['Walk-in']);
  });

  test("the first's server reminder does not split the group", async () => {
    await addFreezer();
    device.clock.advanceTime(50 * MINUTE_MS);

    await receiveReminder();

    expect(await listDisplayedTitles()).toEqual([]);
  });
});

describe('a server reminder', () => {
  /** Lets DUE_AT pass while this device expects the reading much later. */
  async function missLocalReminder() {
    await saveAppliance(device, { readingEveryHours: 24 });
    await device.runtime.reconcileReminders();
    device.clock.advanceTime(2 * HOUR_MS);
  }

  test('is shown when this device had not scheduled it', async () => {
    await missLocalReminder();
    await saveAppliance(device, { readingEveryHours: 1 });

    await receiveReminder();

    expect(await listDisplayedTitles()).toEqual(['Walk-in']);
  });

  test('is shown once the change behind it arrives', async () => {
    await missLocalReminder();
    await receiveReminder();

    await saveAppliance(device, { readingEveryHours: 1 });
    await device.runtime.reconcileReminders();

    expect(await listDisplayedTitles()).toEqual(['Walk-in']);
  });

  test('is not shown again after a restart', async () => {
    await missLocalReminder();
    await saveAppliance(device, { readingEveryHours: 1 });
    await receiveReminder();
    await dismissDisplayed();
    await device.runtime.runBackgroundTask();
    await device.restartApp();

    await receiveReminder();

    expect(await listDisplayedTitles()).toEqual([]);
  });

  test('is not shown when the local one has fired', async () => {
    device.clock.advanceTime(HOUR_MS);
    await dismissDisplayed();

    await receiveReminder();

    expect(await listDisplayedTitles()).toEqual([]);
  });

  test('is not shown when an unsent reading has completed it', async () => {
    await missLocalReminder();
    device.setOnline(false);
    await saveAppliance(device, { readingEveryHours: 1 });
    await saveReading(device);

    await receiveReminder();

    expect(await listDisplayedTitles()).toEqual([]);
  });

  test('is not shown for an appliance that was just added', async () => {
    const { id } = await saveAppliance(device, { id: randomUUID() });
    stopApp = device.runtime.startApp();

    gateway.receiveReminders([
      { kind: 'reading', targetId: id, dueAt: CREATED_AT },
    ]);
    await device.runtime.reconcileReminders();

    expect(await listDisplayedTitles()).toEqual([]);
  });
});

describe('after the owner shortens the frequency, background sync', () => {
  let staffDevice: TestDevice;
  let staffGateway: typeof gateway;

  beforeEach(async () => {
    await saveAppliance(device, { readingEveryHours: 24 });
    await device.sync();
    staffDevice = await createStaffDevice(backend, device);
    staffGateway = staffDevice.services.pushGateway;
    staffGateway.setPermission('granted');
    await staffDevice.runtime.runBackgroundTask();
    device.clock.advanceTime(2 * HOUR_MS);
  });

  async function shortenFrequency(readingEveryHours: number) {
    await saveAppliance(device, { readingEveryHours });
    await device.sync();
    await staffDevice.runtime.runBackgroundTask();
  }

  test('schedules the reminder at a new due time in the future', async () => {
    await shortenFrequency(3);

    expect(await staffGateway.listScheduled()).toContainEqual(
      expect.objectContaining({ fireAtMs: Date.parse('2026-03-02T17:00Z') }),
    );
  });

  test('shows the reminder of a new due time that has passed', async () => {
    await shortenFrequency(1);

    expect(await staffGateway.listDisplayed()).toMatchObject([
      { title: 'Walk-in' },
    ]);
  });

  test('does not show a dismissed reminder again', async () => {
    await shortenFrequency(1);
    const [{ id }] = await staffGateway.listDisplayed();
    await staffGateway.cancelNotifications([id]);

    await staffDevice.runtime.runBackgroundTask();

    expect(await staffGateway.listDisplayed()).toEqual([]);
  });
});
