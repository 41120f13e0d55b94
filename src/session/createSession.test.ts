import { getChanges } from '../api/sync';
import {
  createFakeBackend,
  createOwnerDevice,
  type FakeBackend,
  type TestDevice,
} from '../testing/testDevice';
import { saveAppliance } from '../testing/testRecords';

const DAY_MS = 86_400_000;

let backend: FakeBackend;
let device: TestDevice;
let refreshHandler: jest.SpyInstance;

beforeEach(async () => {
  backend = createFakeBackend();
  device = await createOwnerDevice(backend);
  await saveAppliance(device);
  refreshHandler = jest.spyOn(backend.routes, 'POST /auth/refresh');
});

test('the app opens offline with an expired access token', async () => {
  device.setOnline(false);
  device.clock.advanceTime(DAY_MS);

  await device.restartApp();
  await expect(device.sync()).rejects.toThrow();

  expect(device.getState().session.status).toBe('signedIn');
});

test('lost refresh response: the next sync sends the queue', async () => {
  device.clock.advanceTime(DAY_MS);
  device.network.setFaults({ isResponseLost: true, url: '/auth/refresh' });
  await expect(device.sync()).rejects.toThrow();

  device.network.setFaults({});
  await device.sync();

  expect(await device.listRecords('appliance')).toMatchObject([
    { syncState: 'synced' },
  ]);
});

test('concurrent requests share one refresh', async () => {
  const { restaurantClient } = device.runtime.accountManager.getSession();
  const pullPage = () =>
    getChanges(restaurantClient, { since: null, writeCursor: null });
  device.clock.advanceTime(DAY_MS);

  await Promise.all([pullPage(), pullPage(), pullPage()]);

  expect(refreshHandler).toHaveBeenCalledTimes(1);
});

test.each([
  ['ahead', DAY_MS, 0],
  ['behind', 0, DAY_MS],
])(
  'a device clock one day %s refreshes once',
  async (_, deviceElapsedMs, serverElapsedMs) => {
    const serverNowMs = backend.clock.getNowMs() + serverElapsedMs;
    backend.state.clock = { ...backend.clock, getNowMs: () => serverNowMs };
    device.clock.advanceTime(deviceElapsedMs);

    await device.sync();
    await device.sync();

    expect(refreshHandler).toHaveBeenCalledTimes(1);
  },
);

test.each(['readSecret', 'writeSecret'] as const)(
  'a keystore %s error fails only the current sync',
  async method => {
    jest
      .spyOn(device.services.crashReporter, 'reportError')
      .mockImplementation();
    jest
      .spyOn(device.services.keystore, method)
      .mockRejectedValueOnce(new Error('keystore is locked'));
    device.clock.advanceTime(DAY_MS);
    await device.restartApp();
    await expect(device.sync()).rejects.toThrow('keystore is locked');

    await device.sync();

    expect(await device.listRecords('appliance')).toMatchObject([
      { syncState: 'synced' },
    ]);
  },
);

test('an empty keystore is an expired session', async () => {
  await device.services.keystore.deleteSecret();
  await device.restartApp();

  await expect(device.sync()).rejects.toThrow();

  expect(device.getState().session.status).toBe('sessionExpired');
});

describe('after a background task on a locked keystore', () => {
  beforeEach(async () => {
    await device.restartApp();
    const { keystore, crashReporter } = device.services;
    jest.spyOn(crashReporter, 'reportError').mockImplementation();
    const readSecret = jest
      .spyOn(keystore, 'readSecret')
      .mockRejectedValue(new Error('User interaction is not allowed.'));
    await device.runtime.runBackgroundTask();
    readSecret.mockRestore();
  });

  test('the user stays signed in', () => {
    expect(device.getState().session.status).toBe('signedIn');
  });

  test('the next task pushes the queue', async () => {
    await device.runtime.runBackgroundTask();

    expect(await device.listRecords('appliance')).toMatchObject([
      { syncState: 'synced' },
    ]);
  });
});
