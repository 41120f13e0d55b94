import { MAX_PUSH_BODY_BYTES } from '@frimas/domain/limits';
import {
  APPLIANCE_ID,
  createDelivery,
  createReading,
} from '@frimas/domain/testing/factories';
import { listSupersededEdits } from '../database/supersededEdits';
import { syncApi } from '../store/syncApi';
import { holdResponse } from '../testing/holdResponse';
import {
  createFakeBackend,
  createOwnerDevice,
  createStaffDevice,
  type FakeBackend,
  type TestDevice,
} from '../testing/testDevice';
import { saveAppliance, saveReading } from '../testing/testRecords';

const DAY_MS = 86_400_000;
const APPLIANCE_KEY = { entityType: 'appliance', id: APPLIANCE_ID } as const;

let backend: FakeBackend;
let device: TestDevice;
let restaurantId: string;

beforeEach(async () => {
  backend = createFakeBackend();
  device = await createOwnerDevice(backend);
  restaurantId = device.getActor().restaurantId;
  await saveAppliance(device);
  await device.sync();
  backend.clock.advanceTime(1000);
});

async function createSecondOwnerDevice() {
  const secondDevice = await createStaffDevice(backend, device);
  backend.setRole(secondDevice.getActor().userId, 'owner');
  await secondDevice.sync();
  return secondDevice;
}

async function syncRepeatedly(syncCount: number) {
  for (let index = 0; index < syncCount; index += 1) {
    await device.sync().catch(() => {});
  }
}

async function rejectEdit(rejectionCount: number) {
  await saveAppliance(device, { name: 'Rejected' });
  backend.setRole(device.getActor().userId, 'staff');
  await syncRepeatedly(rejectionCount);
}

test('a pending reading is sent after a restart', async () => {
  await saveReading(device);

  await device.restartApp();
  await device.sync();

  expect(backend.listRecords(restaurantId, 'reading')).toMatchObject([
    { valueC: 3.5 },
  ]);
});

test('lost push response: the retry leaves one synced row', async () => {
  await saveReading(device);
  device.network.setFaults({ isResponseLost: true });
  await expect(device.sync()).rejects.toThrow();

  device.network.setFaults({});
  await device.sync();

  expect(backend.listRecords(restaurantId, 'reading')).toHaveLength(1);
  expect(await device.listRecords('reading')).toMatchObject([
    { syncState: 'synced' },
  ]);
});

describe('edit during push', () => {
  beforeEach(async () => {
    await saveAppliance(device, { name: 'Earlier' });
    const syncPromise = device.sync();
    const releaseResponse = await holdResponse(backend, 'POST /sync/push');
    await saveAppliance(device, { name: 'Later' });
    releaseResponse();
    await syncPromise;
  });

  test('the later edit stays pending', async () => {
    expect(await device.listRecords('appliance')).toMatchObject([
      { name: 'Later', syncState: 'pending' },
    ]);
  });

  test('the later edit reaches the server', async () => {
    await device.sync();

    expect(backend.listRecords(restaurantId, 'appliance')).toMatchObject([
      { name: 'Later' },
    ]);
  });
});

test.each([
  { isOffline: true },
  { isCaptivePortal: true },
  { errorCode: 'invalid_request' },
  { errorCode: 'internal_error' },
] as const)(
  'a reading stays pending after five requests that fail with %j',
  async faults => {
    await saveReading(device);
    device.network.setFaults(faults);

    await syncRepeatedly(5);

    expect(await device.listRecords('reading')).toMatchObject([
      { syncState: 'pending' },
    ]);
  },
);

test('a response with results for other records is a failed request', async () => {
  await saveReading(device);
  backend.routes['POST /sync/push'] = () => ({
    serverTime: '2026-03-02T14:00:00Z',
    results: [{ id: APPLIANCE_ID, status: 'accepted' }],
  });

  await expect(device.sync()).rejects.toMatchObject({
    failure: { kind: 'unreachable' },
  });
});

test.each([
  [2, 'pending'],
  [3, 'failed'],
])('after %i rejections a record is %s', async (rejectionCount, syncState) => {
  await rejectEdit(rejectionCount);

  expect(await device.listRecords('appliance')).toMatchObject([{ syncState }]);
});

test('retrying a failed record sends it again', async () => {
  await rejectEdit(3);
  backend.setRole(device.getActor().userId, 'owner');

  await device.runtime.store.dispatch(
    syncApi.endpoints.retryRecord.initiate(APPLIANCE_KEY),
  );
  await device.sync();

  expect(backend.listRecords(restaurantId, 'appliance')).toMatchObject([
    { name: 'Rejected' },
  ]);
});

test('discarding a failed edit restores the version that a later pull skipped', async () => {
  const secondDevice = await createSecondOwnerDevice();
  await rejectEdit(3);
  await saveAppliance(secondDevice, { name: 'Latest' });
  await secondDevice.sync();
  await device.sync();

  await device.runtime.store.dispatch(
    syncApi.endpoints.discardRecord.initiate(APPLIANCE_KEY),
  );

  expect(await device.listRecords('appliance')).toMatchObject([
    { name: 'Latest', syncState: 'synced' },
  ]);
});

test('discarding a failed record that the server never had deletes it', async () => {
  const { id } = await saveAppliance(device, {
    id: crypto.randomUUID(),
    name: 'New',
  });
  backend.setRole(device.getActor().userId, 'staff');
  await syncRepeatedly(3);

  await device.runtime.store.dispatch(
    syncApi.endpoints.discardRecord.initiate({ entityType: 'appliance', id }),
  );

  expect(await device.listRecords('appliance')).toMatchObject([
    { name: 'Walk-in' },
  ]);
});

describe('an edit older than the server version', () => {
  beforeEach(async () => {
    const secondDevice = await createSecondOwnerDevice();
    await saveAppliance(device, { name: 'Older' });
    backend.clock.advanceTime(1000);
    await saveAppliance(secondDevice, { name: 'Newer' });
    await secondDevice.sync();
    device.network.setFaults({ isOffline: true, url: '/sync/pull' });
    await syncRepeatedly(1);
  });

  test('is replaced by the record in its push result', async () => {
    expect(await device.listRecords('appliance')).toMatchObject([
      { name: 'Newer', syncState: 'synced' },
    ]);
  });

  test('leaves a notice that survives a restart', async () => {
    await device.restartApp();

    expect(await listSupersededEdits(device.runtime.database)).toMatchObject([
      { change: { record: { name: 'Older' } } },
    ]);
  });
});

test('a push reports a device clock that is one day behind', async () => {
  backend.state.clock = {
    ...backend.clock,
    getNowMs: () => backend.clock.getNowMs() + DAY_MS,
  };
  await saveReading(device);

  await device.sync();

  expect(device.getState().sync.clockSkewMs).toBe(-DAY_MS);
});

test('a push replayed after a slow token refresh is not flagged as skewed', async () => {
  await saveReading(device);
  device.network.setFaults({ errorCode: 'unauthenticated', url: '/sync/push' });
  const syncPromise = device.sync();
  const releaseResponse = await holdResponse(backend, 'POST /auth/refresh');

  device.network.setFaults({});
  backend.clock.advanceTime(10 * 60_000);
  releaseResponse();
  await syncPromise;

  expect(backend.listRecords(restaurantId, 'reading')).toMatchObject([
    { clockSkewMs: null },
  ]);
});

test('one sync sends more records than fit in a batch', async () => {
  await device.runtime.saveRecords(
    Array.from({ length: 501 }, () => ({
      entityType: 'reading',
      record: createReading(),
    })),
  );

  await device.sync();

  expect(backend.listRecords(restaurantId, 'reading')).toHaveLength(501);
});

test('large records are split into requests under the body limit', async () => {
  const text = '€'.repeat(100);
  const lines = Array(100).fill({
    product: text,
    lotOrOrigin: text,
    quantity: text,
  });
  await device.runtime.saveRecords(
    Array.from({ length: 100 }, () => ({
      entityType: 'delivery',
      record: createDelivery({ lines }),
    })),
  );
  const pushHandler = jest.spyOn(backend.routes, 'POST /sync/push');

  await device.sync();

  const byteCounts = pushHandler.mock.calls.map(
    ([{ body }]) => new Blob([JSON.stringify(body)]).size,
  );
  expect(byteCounts).toHaveLength(2);
  expect(Math.max(...byteCounts)).toBeLessThan(MAX_PUSH_BODY_BYTES);
});
