import { groupCorrections } from '@frimas/domain/corrections/resolveCorrections';
import { DAY_MS, HOUR_MS } from '@frimas/domain/time/calendar';
import { countOutboxEntries } from '../database/outbox';
import { listSupersededEdits } from '../database/supersededEdits';
import {
  createFakeBackend,
  createOwnerDevice,
  createStaffDevice,
  type FakeBackend,
  type TestDevice,
} from '../testing/testDevice';
import { saveAppliance, saveReading } from '../testing/testRecords';

let backend: FakeBackend;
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

test('a restored reading keeps its receivedAt', async () => {
  await saveReading(ownerDevice);
  await ownerDevice.sync();

  backend.clock.advanceTime(DAY_MS);
  restoreBackup();
  await ownerDevice.sync();

  expect(backend.listRecords(restaurantId, 'reading')).toMatchObject([
    { receivedAt: '2026-03-02T14:00:00.000Z' },
  ]);
});

test('a deletion that synced late stays visible after a restore', async () => {
  const { id } = await saveReading(ownerDevice);
  await ownerDevice.sync();
  await saveReading(ownerDevice, { amendsId: id, isVoid: true });
  backend.clock.advanceTime(HOUR_MS);
  await ownerDevice.sync();

  restoreBackup();
  await ownerDevice.sync();

  expect(
    groupCorrections(backend.listRecords(restaurantId, 'reading')),
  ).toMatchObject([{ status: 'voided' }]);
});

test('the last correction stays current when an earlier one is restored after it', async () => {
  const { id, takenAt } = await saveReading(ownerDevice);
  await ownerDevice.sync();
  await staffDevice.sync();
  const restoreLaterBackup = backend.createBackup();
  const amendment = { amendsId: id, takenAt, amendmentReason: 'Input error' };
  await saveReading(ownerDevice, { ...amendment, valueC: 1 });
  await ownerDevice.sync();
  backend.clock.advanceTime(HOUR_MS);
  await saveReading(staffDevice, { ...amendment, valueC: 2 });
  await staffDevice.sync();

  restoreLaterBackup();
  await staffDevice.sync();
  backend.clock.advanceTime(HOUR_MS);
  await ownerDevice.sync();

  expect(
    groupCorrections(backend.listRecords(restaurantId, 'reading')),
  ).toMatchObject([{ current: { valueC: 2 } }]);
});

test('a device whose clock is a day ahead restores a lost edit', async () => {
  const restoreLaterBackup = backend.createBackup();
  backend.clock.advanceTime(HOUR_MS);
  await saveAppliance(ownerDevice, { name: 'Edited' });
  await ownerDevice.sync();

  restoreLaterBackup();
  ownerDevice.services.clock = {
    ...backend.clock,
    getNowMs: () => backend.clock.getNowMs() + DAY_MS,
  };
  await ownerDevice.sync();

  expect(backend.listRecords(restaurantId, 'appliance')).toMatchObject([
    { name: 'Edited' },
  ]);
});
