import { ENTITY_TYPES, type Change } from '@frimas/domain/records/entities';
import { formatRecordKey } from '@frimas/domain/sync/references';
import path from 'node:path';
import type { TestDevice } from '../../src/testing/testDevice';

export const RELEASES_DIRECTORY = path.join(__dirname, '../releases');

/** What a snapshot's databases hold, as the release that wrote them read it. */
export interface SnapshotContents {
  /** The device's records by key, queued ones included. */
  deviceRecords: Record<string, object>;
  /** The server's records by key, as a device pulled them. */
  serverRecords: Record<string, object>;
  /** The device's files by relative path, in base64. */
  deviceFiles: Record<string, string>;
  ownerEmail: string;
  uploadedMediaId: string;
  queuedMediaId: string;
}

export function getSnapshotPaths(version: string) {
  const directory = path.join(RELEASES_DIRECTORY, version);
  return {
    directory,
    deviceDatabase: path.join(directory, 'device.sqlite'),
    serverBackup: path.join(directory, 'server.dump'),
    contents: path.join(directory, 'contents.json'),
  };
}

export async function readRecordsByKey(device: TestDevice) {
  const recordsByKey: Record<string, Change['record']> = {};
  for (const entityType of ENTITY_TYPES) {
    for (const record of await device.listRecords(entityType)) {
      recordsByKey[formatRecordKey({ entityType, id: record.id })] = record;
    }
  }
  return recordsByKey;
}
