import type { AxiosAdapter } from 'axios';
import { createResponse } from '../dev/fake-server/networkFaults';
import {
  createFakeBackend,
  createOwnerDevice,
  createStaffDevice,
} from '../src/testing/testDevice';
import { saveAppliance, saveReading } from '../src/testing/testRecords';
import { waitUntil } from '../src/testing/waitUntil';
import { countReadingsByState, saveReadings } from './testing/deviceRecords';

/** Returns a device behind a proxy that answers a push with an HTML 413 unless `isAllowed(body)`. */
async function createProxiedDevice(isAllowed: (body: string) => boolean) {
  const backend = createFakeBackend();
  const adapter: AxiosAdapter = async config =>
    config.url === '/sync/push' && !isAllowed(config.data)
      ? createResponse(config, 413, '<h1>Request Entity Too Large</h1>')
      : backend.adapter(config);
  const device = await createOwnerDevice({ ...backend, adapter });
  await saveAppliance(device);
  return device;
}

test("a device whose pushes fail still receives other devices' records", async () => {
  const backend = createFakeBackend();
  const ownerDevice = await createOwnerDevice(backend);
  await saveAppliance(ownerDevice);
  await ownerDevice.sync();
  const staffDevice = await createStaffDevice(backend, ownerDevice);
  await saveReading(staffDevice);
  await staffDevice.sync();
  await saveReading(ownerDevice);
  ownerDevice.network.setFaults({
    errorCode: 'internal_error',
    url: '/sync/push',
  });

  await expect(ownerDevice.sync()).rejects.toThrow();

  expect(await countReadingsByState(ownerDevice)).toEqual({
    pending: 1,
    synced: 1,
  });
});

test("a queue drains through a proxy's 60 kB body limit", async () => {
  const device = await createProxiedDevice(body => body.length <= 60_000);
  await saveReadings(device, 500);

  await expect(device.sync()).rejects.toThrow('status 413');
  await expect(device.sync()).rejects.toThrow('status 413');
  await device.sync();

  expect(await countReadingsByState(device)).toEqual({ synced: 500 });
});

test('batches return to full size once the queue is sent', async () => {
  const isAllowed = jest.fn(() => true).mockReturnValueOnce(false);
  const device = await createProxiedDevice(isAllowed);
  await saveReadings(device, 100);
  await expect(device.sync()).rejects.toThrow();
  await device.sync();
  await saveReadings(device, 100);
  isAllowed.mockClear();

  await device.sync();

  expect(isAllowed).toHaveBeenCalledTimes(1);
});

test('the retry delay stays at 5 s while each attempt sends a batch', async () => {
  let pushCount = 0;
  const device = await createProxiedDevice(() => {
    pushCount += 1;
    return pushCount % 2 === 1;
  });
  await saveReadings(device, 700);
  const setTimer = jest.spyOn(device.clock, 'setTimer');
  const stopTriggers = device.runtime.syncScheduler.startTriggers();

  await waitUntil(() => expect(setTimer).toHaveBeenCalledTimes(1));
  device.clock.advanceTime(5000);
  await waitUntil(() => expect(setTimer).toHaveBeenCalledTimes(2));
  stopTriggers();

  expect(setTimer).toHaveBeenLastCalledWith(expect.any(Function), 5000);
});
