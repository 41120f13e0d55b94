import { APPLIANCE_ID, CREATED_AT } from '@frimas/domain/testing/factories';
import {
  createFakeBackend,
  createOwnerDevice,
  createStaffDevice,
  type FakeBackend,
  type TestDevice,
} from '../testing/testDevice';
import { saveAppliance, saveReading } from '../testing/testRecords';
import { waitUntil } from '../testing/waitUntil';

let backend: FakeBackend;
let device: TestDevice;
let stopApp: () => void;
let eventsHandler: jest.SpyInstance;

beforeEach(async () => {
  backend = createFakeBackend();
  device = await createOwnerDevice(backend);
  await saveAppliance(device);
  eventsHandler = jest.spyOn(backend.routes, 'GET /events');
  stopApp = device.runtime.startApp();
  await waitUntil(() => expect(eventsHandler).toHaveBeenCalled());
});

afterEach(() => stopApp());

async function expectSyncedReading() {
  expect(await device.listRecords('reading')).toMatchObject([
    { syncState: 'synced' },
  ]);
}

async function saveReadingOffline() {
  device.setOnline(false);
  await saveReading(device);
  await waitUntil(() =>
    expect(device.getState().sync.failure).toEqual({ kind: 'unreachable' }),
  );
}

test('a save triggers a sync', async () => {
  await saveReading(device);

  await waitUntil(expectSyncedReading);
});

test('false offline flag: the record still syncs', async () => {
  device.services.connectivity.setOnline(false);

  await saveReading(device);

  await waitUntil(expectSyncedReading);
});

test('reconnecting triggers a sync', async () => {
  await saveReadingOffline();

  device.setOnline(true);

  await waitUntil(expectSyncedReading);
});

test('reconnecting does not wait for a stalled request', async () => {
  device.services.connectivity.setOnline(false);
  device.network.setFaults({ delayMs: 120_000 });
  await saveReading(device);
  await waitUntil(() => expect(device.getState().sync.isSyncing).toBe(true));

  device.setOnline(true);

  await waitUntil(expectSyncedReading);
});

test('a failed sync is retried after 5 seconds', async () => {
  await saveReadingOffline();
  device.network.setFaults({});

  device.clock.advanceTime(5000);

  await waitUntil(expectSyncedReading);
});

test('entering the foreground triggers a sync', async () => {
  await saveReadingOffline();
  device.services.lifecycle.setForeground(false);
  device.network.setFaults({});

  device.services.lifecycle.setForeground(true);

  await waitUntil(expectSyncedReading);
});

test('the background task syncs after the app is closed', async () => {
  stopApp();
  await saveReading(device);

  await device.services.lifecycle.runBackgroundTask();

  await expectSyncedReading();
});

test("another device's reading arrives through the long poll", async () => {
  const staffDevice = await createStaffDevice(backend, device);

  await saveReading(staffDevice);
  await staffDevice.sync();

  await waitUntil(expectSyncedReading);
});

test('leaving the foreground aborts the long poll', () => {
  device.services.lifecycle.setForeground(false);

  expect(eventsHandler.mock.lastCall[0].signal.aborted).toBe(true);
});

test('reminders from the long poll reach the push gateway', async () => {
  const listener = jest.fn();
  device.services.pushGateway.onMessage(listener);
  const reminder = {
    kind: 'reading',
    targetId: APPLIANCE_ID,
    dueAt: CREATED_AT,
  } as const;

  backend.sendReminders([reminder]);

  await waitUntil(() =>
    expect(listener).toHaveBeenCalledWith({
      type: 'received',
      reminders: [reminder],
    }),
  );
});
