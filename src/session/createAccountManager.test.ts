import {
  requestCode,
  confirmSignIn,
  createRestaurant,
  signOut,
  verifyCode,
} from '../store/sessionActions';
import { selectLocale, updatePreferences } from '../store/preferencesSlice';
import { recordsApi } from '../store/recordsApi';
import { holdResponse } from '../testing/holdResponse';
import {
  createFakeBackend,
  createOwnerDevice,
  createStaffDevice,
  createTestDevice,
  joinOwnerRestaurant,
  STAFF_EMAIL,
  type FakeBackend,
  type TestDevice,
} from '../testing/testDevice';
import { saveAppliance, saveReading } from '../testing/testRecords';
import { waitUntil } from '../testing/waitUntil';

const OTHER_EMAIL = 'other@frimas.example';
const OTHER_RESTAURANT = {
  name: 'Other restaurant',
  permitNumber: '2',
  displayName: 'Other owner',
};

let backend: FakeBackend;
let ownerDevice: TestDevice;
let device: TestDevice;
let dispatch: TestDevice['runtime']['store']['dispatch'];
let restaurantId: string;

// `device` belongs to a staff member and has one queued reading.
beforeEach(async () => {
  backend = createFakeBackend();
  ownerDevice = await createOwnerDevice(backend);
  restaurantId = ownerDevice.getActor().restaurantId;
  await saveAppliance(ownerDevice);
  await ownerDevice.sync();
  device = await createStaffDevice(backend, ownerDevice);
  dispatch = device.runtime.store.dispatch;
  await saveReading(device);
});

describe('signing in', () => {
  test('a timeout is slow', async () => {
    device.network.setFaults({ delayMs: 60_000 });
    setTimeout(() => device.clock.advanceTime(10_000));

    await expect(dispatch(requestCode(OTHER_EMAIL)).unwrap()).rejects.toEqual({
      kind: 'slow',
    });
  });

  test.each([{ isOffline: true }, { isCaptivePortal: true }])(
    '%j is unreachable',
    async faults => {
      device.network.setFaults(faults);

      await expect(dispatch(requestCode(OTHER_EMAIL)).unwrap()).rejects.toEqual(
        { kind: 'unreachable' },
      );
    },
  );

  test('a wrong code is refused', async () => {
    await dispatch(requestCode(OTHER_EMAIL));

    await expect(
      dispatch(verifyCode({ email: OTHER_EMAIL, code: '000000' })).unwrap(),
    ).rejects.toEqual({ kind: 'refused', errorCode: 'code_invalid' });
  });

  test('creating a restaurant again after a lost response signs in to it', async () => {
    const newDevice = await createTestDevice(backend);
    await newDevice.signIn(OTHER_EMAIL);
    newDevice.network.setFaults({ isResponseLost: true });
    await newDevice.runtime.store.dispatch(createRestaurant(OTHER_RESTAURANT));

    newDevice.network.setFaults({});
    await newDevice.runtime.store.dispatch(createRestaurant(OTHER_RESTAURANT));

    expect(newDevice.getState().session.status).toBe('signedIn');
  });
});

describe('after the session expires', () => {
  beforeEach(async () => {
    backend.expireSessions();
    await expect(device.sync()).rejects.toThrow();
  });

  test('the status survives a restart', async () => {
    await device.restartApp();

    expect(device.getState().session.status).toBe('sessionExpired');
  });

  test('signing in again sends every queued record', async () => {
    await saveReading(device);

    await device.signIn(STAFF_EMAIL);
    await device.sync();

    expect(backend.listRecords(restaurantId, 'reading')).toHaveLength(2);
  });

  test('a second account needs a confirmation', async () => {
    expect(await device.signIn(OTHER_EMAIL)).toEqual({
      outcome: 'needsConfirmation',
      queuedCount: 1,
    });
  });

  test('an unconfirmed second account leaves the queue', async () => {
    await device.signIn(OTHER_EMAIL);

    expect(await device.listRecords('reading')).toMatchObject([
      { syncState: 'pending' },
    ]);
  });
});

describe('after the member is removed', () => {
  beforeEach(async () => {
    backend.removeMember(device.getActor().userId);
    await expect(device.sync()).rejects.toThrow();
  });

  test('the status is membershipRevoked', () => {
    expect(device.getState().session.status).toBe('membershipRevoked');
  });

  test('joining the same restaurant again sends the queue', async () => {
    await device.signIn(STAFF_EMAIL);

    await joinOwnerRestaurant(device, ownerDevice);
    await device.sync();

    expect(backend.listRecords(restaurantId, 'reading')).toHaveLength(1);
  });

  test('another restaurant needs a confirmation', async () => {
    expect(await dispatch(createRestaurant(OTHER_RESTAURANT)).unwrap()).toEqual(
      { outcome: 'needsConfirmation', queuedCount: 1 },
    );
  });

  test('the queue is never sent to an unconfirmed other restaurant', async () => {
    await dispatch(createRestaurant(OTHER_RESTAURANT));
    const pushHandler = jest.spyOn(backend.routes, 'POST /sync/push');
    device.clock.advanceTime(60 * 60_000);

    await expect(device.sync()).rejects.toThrow();

    expect(pushHandler).not.toHaveBeenCalled();
  });
});

describe('a confirmed second account', () => {
  async function switchAccount() {
    await device.signIn(OTHER_EMAIL);
    await dispatch(confirmSignIn()).unwrap();
  }

  beforeEach(() => createOwnerDevice(backend, OTHER_EMAIL));

  test("sends none of the first account's records", async () => {
    const pushHandler = jest.spyOn(backend.routes, 'POST /sync/push');

    await switchAccount();
    await device.sync();

    expect(pushHandler).not.toHaveBeenCalled();
  });

  test("sees none of the first account's cached queries", async () => {
    const { getRestaurant } = recordsApi.endpoints;
    await dispatch(getRestaurant.initiate());

    await switchAccount();

    expect(getRestaurant.select()(device.getState()).data).toBeUndefined();
  });

  test.each(['POST /sync/push', 'GET /sync/pull'])(
    "never stores the first account's late response to %s",
    async route => {
      const syncPromise = device.sync();
      const releaseResponse = await holdResponse(backend, route);

      await switchAccount();
      releaseResponse();
      await expect(syncPromise).rejects.toThrow();

      expect(await device.listRecords('reading')).toEqual([]);
    },
  );
});

describe('signing out', () => {
  test('empties every table but deviceState, even offline', async () => {
    const { executeSql } = device.services.sqlConnection;
    device.setOnline(false);

    await dispatch(signOut()).unwrap();

    const tables = await executeSql(
      "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT IN ('deviceState', 'sqlite_sequence')",
      [],
    );
    const rowsByTable = await Promise.all(
      tables.map(({ name }) => executeSql(`SELECT * FROM ${name}`, [])),
    );
    expect(rowsByTable.flat()).toEqual([]);
  });

  test('revokes the session', async () => {
    await dispatch(signOut()).unwrap();

    await waitUntil(() =>
      expect([...backend.state.sessionsById.values()]).toMatchObject([
        { userId: ownerDevice.getActor().userId },
      ]),
    );
  });

  test('deletes the tokens', async () => {
    await dispatch(signOut()).unwrap();

    expect(await device.services.keystore.readSecret()).toBeNull();
  });

  test('deletes the photos', async () => {
    await device.services.files.writeFile('photos/1.jpg', new Uint8Array(1));

    await dispatch(signOut()).unwrap();

    expect(await device.services.files.hasFile('photos/1.jpg')).toBe(false);
  });

  test('cancels the scheduled notifications', async () => {
    const { pushGateway } = device.services;
    await pushGateway.schedule({
      id: '1',
      title: '',
      body: '',
      channelName: '',
      reminders: [],
      fireAtMs: device.clock.getNowMs() + 1,
    });

    await dispatch(signOut()).unwrap();

    expect(await pushGateway.listScheduled()).toEqual([]);
  });

  test('keeps the language', async () => {
    await dispatch(updatePreferences({ locale: 'en' }));

    await dispatch(signOut()).unwrap();
    await device.restartApp();

    expect(selectLocale(device.getState())).toBe('en');
  });
});
