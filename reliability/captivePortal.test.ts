import { HOUR_MS } from '@frimas/domain/time/calendar';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { generateEmail } from '../server/src/testing/accounts';
import { countQueuedItems } from '../src/database/queueCounts';
import { requestCode } from '../src/store/sessionActions';
import { startRealBackend, type RealBackend } from '../src/testing/realBackend';
import { createOwnerDevice, type TestDevice } from '../src/testing/testDevice';
import { savePhotoReading } from '../src/testing/testPhotos';
import { saveAppliance, saveReading } from '../src/testing/testRecords';
import { countReadingsByState } from './testing/deviceRecords';

/** Answers every request with a Wi-Fi login page. */
const portal = createServer((_request, response) => {
  response
    .writeHead(200, { 'content-type': 'text/html' })
    .end('<!doctype html><title>Wi-Fi login</title>');
});

let backend: RealBackend;
let device: TestDevice;
let baseURL: string;

function routeToPortal() {
  baseURL = `http://127.0.0.1:${(portal.address() as AddressInfo).port}`;
}

function routeToServer() {
  baseURL = backend.serverUrl;
}

beforeAll(async () => {
  backend = await startRealBackend();
  await once(portal.listen(0, '127.0.0.1'), 'listening');
});
afterAll(async () => {
  portal.close();
  await backend.close();
});
beforeEach(async () => {
  routeToServer();
  device = await createOwnerDevice(
    { ...backend, adapter: config => backend.adapter({ ...config, baseURL }) },
    generateEmail(),
  );
  await saveAppliance(device);
});

test('a reading that the portal answered stays pending', async () => {
  await saveReading(device);
  routeToPortal();

  await expect(device.sync()).rejects.toThrow('status 200');

  expect(await countReadingsByState(device)).toEqual({ pending: 1 });
});

test('a photo that the portal answered stays pending', async () => {
  await savePhotoReading(device);
  await device.sync();
  routeToPortal();

  await device.runtime.syncScheduler.uploadPhotos();

  expect(await countQueuedItems(device.runtime.database)).toMatchObject({
    pendingCount: 1,
    failedCount: 0,
  });
});

test('a code request that the portal answered is not reported as sent', async () => {
  routeToPortal();

  await expect(
    device.runtime.store.dispatch(requestCode(generateEmail())).unwrap(),
  ).rejects.toEqual({ kind: 'unreachable' });
});

test('the session survives a token refresh that the portal answered', async () => {
  await saveReading(device);
  backend.clock.advanceTime(HOUR_MS);
  routeToPortal();
  await expect(device.sync()).rejects.toThrow('/auth/refresh');

  routeToServer();
  await device.sync();

  expect(await countReadingsByState(device)).toEqual({ synced: 1 });
});
