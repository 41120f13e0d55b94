/** Writes a device database and a server backup in this version's formats, for `storedData.test.ts`. */

import { HOUR_MS } from '@frimas/domain/time/calendar';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createNodeSqlConnection } from '../../dev/fakes/nodeSqlConnection';
import { version } from '../../package.json';
import { backUpDatabase } from '../../server/src/testing/backup';
import { SMALL_PNG } from '../../server/src/testing/media';
import { signUpOwner } from '../../server/src/testing/accounts';
import { createSampleChanges } from '../../server/src/testing/sampleChanges';
import { pushChanges } from '../../server/src/testing/sync';
import { getInstant } from '../../server/src/clock';
import { startRealBackend } from '../../src/testing/realBackend';
import {
  createTestDevice,
  type TestDevice,
} from '../../src/testing/testDevice';
import { capturePhoto } from '../../src/testing/testPhotos';
import { saveAppliance, saveReading } from '../../src/testing/testRecords';
import {
  getSnapshotPaths,
  readRecordsByKey,
  type SnapshotContents,
} from './releaseSnapshot';

/** Saves a reading with a photo, then an amendment of it. Returns the photo's id. */
async function saveAmendedReading(device: TestDevice) {
  const mediaId = await capturePhoto(device, SMALL_PNG);
  const { id } = await saveReading(device, { mediaId, valueC: 3.5 });
  await saveReading(device, {
    mediaId,
    valueC: 2.5,
    amendsId: id,
    amendmentReason: 'Input error',
  });
  return mediaId;
}

async function hideDish(device: TestDevice) {
  const [dish] = await device.listRecords('dish');
  await device.runtime.saveRecords([
    { entityType: 'dish', record: { ...dish!, visible: false } },
  ]);
}

async function writeReleaseSnapshot() {
  const paths = getSnapshotPaths(version);
  // Throws if the directory exists: a released snapshot is never rewritten.
  mkdirSync(paths.directory);

  const backend = await startRealBackend();
  const { testServer } = backend;
  const owner = await signUpOwner(testServer);
  backend.clock.advanceTime(1000);
  await pushChanges(
    testServer,
    owner,
    createSampleChanges(owner, getInstant(testServer.clock)),
  );

  const sqlite = createNodeSqlConnection(paths.deviceDatabase);
  const device = await createTestDevice(backend, sqlite);
  await device.signIn(owner.user.email);
  await device.sync();
  await saveAppliance(device);
  const uploadedMediaId = await saveAmendedReading(device);
  await device.runtime.runBackgroundTask();
  const serverRecords = await readRecordsByKey(device);

  backend.clock.advanceTime(HOUR_MS);
  const queuedMediaId = await saveAmendedReading(device);
  await saveAppliance(device, { name: 'Renamed offline' });
  await hideDish(device);

  const contents: SnapshotContents = {
    deviceRecords: await readRecordsByKey(device),
    serverRecords,
    deviceFiles: Object.fromEntries(
      [...device.services.files.bytesByPath].map(([filePath, bytes]) => [
        filePath,
        Buffer.from(bytes).toString('base64'),
      ]),
    ),
    ownerEmail: owner.user.email,
    uploadedMediaId,
    queuedMediaId,
  };
  writeFileSync(paths.contents, JSON.stringify(contents, null, 2));
  writeFileSync(
    paths.serverBackup,
    backUpDatabase(testServer.configuration.databaseUrl),
  );
  sqlite.close();
  await backend.close();
}

writeReleaseSnapshot();
