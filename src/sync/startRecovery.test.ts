import { countOutboxEntries } from '../database/outbox';
import { listSupersededEdits } from '../database/supersededEdits';
import {
  createFakeBackend,
  createOwnerDevice,
  createStaffDevice,
  type TestDevice,
} from '../testing/testDevice';
import { saveAppliance, saveReading } from '../testing/testRecords';

let backend: ReturnType<typeof createFakeBackend>;
let ownerDevice: TestDevice;
let staffDevice: TestDevice;
let restaurantId: string;
let restoreBackup: () => void;

// The backup holds only the restaurant and its owner.
beforeEach(async () => {
  backend = createFakeBackend();
  ownerDevice = await createOwnerDevice(backend);
  restaurantId = ownerDevice.getActor().restaurantId;
  restoreBackup = backend.createBackup();
  await saveAppliance(ownerDevice);
  await ownerDevice.sync();
  staffDevice = await createStaffDevice(backend, ownerDevice);
});

test("an owner's device restores another member's reading", async () => {
  const { id } = await saveReading(staffDevice);
  await staffDevice.sync();
  await ownerDevice.sync();

  restoreBackup();
  await ownerDevice.sync();

  expect(backend.listRecords(restaurantId, 'reading')).toMatchObject([{ id }]);
});

test('a reading that was pushed but never pulled is restored', async () => {
  await ownerDevice.sync();
  const restoreLaterBackup = backend.createBackup();
  const { id } = await saveReading(ownerDevice);
  ownerDevice.network.setFaults({ isOffline: true, url: '/sync/pull' });
  await expect(ownerDevice.sync()).rejects.toThrow();

  restoreLaterBackup();
  ownerDevice.network.setFaults({});
  await ownerDevice.sync();

  expect(backend.listRecords(restaurantId, 'reading')).toMatchObject([{ id }]);
});

test('an interrupted recovery continues after a restart', async () => {
  restoreBackup();
  ownerDevice.network.setFaults({ isOffline: true, url: '/sync/push' });
  await expect(ownerDevice.sync()).rejects.toThrow();

  ownerDevice.network.setFaults({});
  await ownerDevice.restartApp();
  await ownerDevice.sync();

  expect(backend.listRecords(restaurantId, 'appliance')).toMatchObject([
    { name: 'Walk-in' },
  ]);
});

test("a lost owner's name is restored as a staff member", async () => {
  backend.setRole(staffDevice.getActor().userId, 'owner');
  await ownerDevice.sync();

  restoreBackup();
  await ownerDevice.sync();

  expect(backend.listRecords(restaurantId, 'member')).toMatchObject([
    { displayName: 'Test owner', role: 'owner' },
    { displayName: 'Test cook', role: 'staff' },
  ]);
});

test('restoring an outdated version leaves no superseded notice', async () => {
  backend.setRole(staffDevice.getActor().userId, 'owner');
  await staffDevice.sync();
  backend.clock.advanceTime(1000);
  await saveAppliance(ownerDevice, { name: 'Newer' });

  restoreBackup();
  await ownerDevice.sync();
  await staffDevice.sync();

  expect(await listSupersededEdits(staffDevice.runtime.database)).toEqual([]);
});

test('a staff device queues nothing that its role cannot push', async () => {
  restoreBackup();

  await staffDevice.sync();

  expect(await countOutboxEntries(staffDevice.runtime.database)).toEqual({
    pendingCount: 0,
    failedCount: 0,
  });
});

test('a reading that failed for a lost appliance is sent once the appliance is restored', async () => {
  await saveReading(staffDevice);
  await staffDevice.sync();
  restoreBackup();
  await staffDevice.sync();
  await staffDevice.sync();
  await staffDevice.sync();
  expect(await staffDevice.listRecords('reading')).toMatchObject([
    { syncState: 'failed' },
  ]);

  await ownerDevice.sync();
  await staffDevice.sync();
  await staffDevice.sync();

  expect(backend.listRecords(restaurantId, 'reading')).toHaveLength(1);
});
