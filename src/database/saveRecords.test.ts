import {
  createAppliance,
  createReading,
} from '@frimas/domain/testing/factories';
import {
  createFakeBackend,
  createOwnerDevice,
  createStaffDevice,
} from '../testing/testDevice';
import { saveAppliance, saveReading } from '../testing/testRecords';

test('an invalid record prevents the whole save', async () => {
  const device = await createOwnerDevice();

  const savePromise = device.runtime.saveRecords([
    { entityType: 'appliance', record: createAppliance() },
    { entityType: 'reading', record: createReading({ valueC: 301 }) },
  ]);

  await expect(savePromise).rejects.toMatchObject({
    errorCode: 'invalid_record',
  });
  expect(await device.listRecords('appliance')).toEqual([]);
});

test('staff cannot save an appliance', async () => {
  const backend = createFakeBackend();
  const device = await createStaffDevice(
    backend,
    await createOwnerDevice(backend),
  );

  await expect(saveAppliance(device)).rejects.toMatchObject({
    errorCode: 'forbidden',
  });
});

test('updatedAt is 1 ms after the replaced version when the clock is behind it', async () => {
  const device = await createOwnerDevice();
  await saveAppliance(device);
  device.clock.advanceTime(-60_000);

  await saveAppliance(device, { name: 'Edited' });

  expect(await device.listRecords('appliance')).toMatchObject([
    { name: 'Edited', updatedAt: '2026-03-02T14:00:00.001Z' },
  ]);
});

test('saving a synced reading again leaves it synced', async () => {
  const device = await createOwnerDevice();
  await saveAppliance(device);
  const reading = await saveReading(device);
  await device.sync();

  await saveReading(device, reading);

  expect(await device.listRecords('reading')).toMatchObject([
    { syncState: 'synced' },
  ]);
});

test('a save on a full disk throws the storage error', async () => {
  const device = await createOwnerDevice();
  await saveAppliance(device);
  await device.services.sqlConnection.executeSql(
    'PRAGMA max_page_count = 1',
    [],
  );
  // Two of these exceed one database page.
  const longText = '€'.repeat(2000);

  await expect(
    saveReading(device, { note: longText, correctiveActionText: longText }),
  ).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  expect(await device.listRecords('reading')).toEqual([]);
});
