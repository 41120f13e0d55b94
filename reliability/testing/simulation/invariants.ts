import {
  ENTITY_TYPES,
  hasEntityType,
  LAST_WRITER_WINS_TYPES,
  type Change,
  type EntityType,
  type RecordKey,
} from '@frimas/domain/records/entities';
import { formatRecordKey } from '@frimas/domain/sync/references';
import { RECORD_TABLES } from '../../../server/src/sync/recordTables';
import {
  discardFailedRecord,
  listOutboxEntries,
} from '../../../src/database/outbox';
import { findRecord } from '../../../src/database/records';
import type { RecordDraft } from '../../../src/database/saveRecords';
import { listSupersededEdits } from '../../../src/database/supersededEdits';
import type { SimulatedDevice } from './simulatedDevice';
import type { ConfirmedSave, Simulation } from './simulation';

type RecordsByKey = Record<string, Record<string, unknown>>;

const MAX_OUTBOX_ENTRY_COUNT = 1000;
const DERIVED_FIELDS = [
  'receivedAt',
  'submittedBy',
  'clockSkewMs',
  'inRange',
  'syncState',
];

export async function listFailedKeys(
  device: SimulatedDevice,
): Promise<RecordKey[]> {
  const entries = await listOutboxEntries(
    device.runtime.database,
    MAX_OUTBOX_ENTRY_COUNT,
  );
  return entries
    .filter(({ syncState }) => syncState === 'failed')
    .map(({ entityType, recordId }) => ({ entityType, id: recordId }));
}

/** Reads a replica, keeping the fields that every replica must hold. */
async function readReplica(
  listRecords: (entityType: EntityType) => Promise<Change['record'][]>,
) {
  const recordsByKey: RecordsByKey = {};
  for (const entityType of ENTITY_TYPES) {
    const { columnTypes } = RECORD_TABLES[entityType];
    for (const record of await listRecords(entityType)) {
      const key = formatRecordKey({ entityType, id: record.id });
      if (key in recordsByKey) {
        throw new Error(`${key} is stored twice`);
      }
      recordsByKey[key] = Object.fromEntries(
        Object.entries(record).filter(
          ([field]) => field in columnTypes && field !== 'inviteCode',
        ),
      );
      recordsByKey[key].syncState =
        'syncState' in record ? record.syncState : 'synced';
    }
  }
  return recordsByKey;
}

function listIgnoredFields(draft: RecordDraft) {
  if (!hasEntityType(draft, LAST_WRITER_WINS_TYPES)) {
    return DERIVED_FIELDS;
  }
  // The server keeps the first `createdAt`, and merges a dish's `visible` and `allergens` with concurrent edits.
  return ['createdAt', 'visible', 'allergens'];
}

/** Matches a record that has every value that the user entered. */
function matchContent(draft: RecordDraft) {
  const ignoredFields = listIgnoredFields(draft);
  return expect.objectContaining(
    Object.fromEntries(
      Object.entries(draft.record).filter(
        ([field]) => !ignoredFields.includes(field),
      ),
    ),
  );
}

/** The save is on the server, or its device shows it as failed. An edit made on a wrong clock can also be shown as superseded. */
async function checkSaveIsKept(
  { skewedDevices }: Simulation,
  { key, device, draft }: ConfirmedSave,
  serverRecords: RecordsByKey,
) {
  const { database } = device.runtime;
  const localRecord = await findRecord(
    database,
    draft.entityType,
    draft.record.id,
  );
  const supersededEdits = skewedDevices.has(device)
    ? await listSupersededEdits(database)
    : [];
  expect(
    [
      serverRecords[key],
      localRecord?.syncState === 'failed' ? localRecord : undefined,
      ...supersededEdits.map(({ change }) => change.record),
    ].filter(Boolean),
  ).toContainEqual(matchContent(draft));
}

async function checkNothingIsLost(
  simulation: Simulation,
  serverRecords: RecordsByKey,
) {
  const { saves, skewedDevices } = simulation;
  for (const key of new Set(saves.map(save => save.key))) {
    const versions = saves.filter(save => save.key === key);
    const lastSave = versions.at(-1)!;
    // When devices with wrong clocks edit one record, the server cannot tell which edit is the last.
    const isOrderKnown =
      versions.every(({ device }) => device === lastSave.device) ||
      versions.every(({ device }) => !skewedDevices.has(device));
    if (isOrderKnown && !lastSave.isDiscarded) {
      await checkSaveIsKept(simulation, lastSave, serverRecords);
    }
  }
}

/** Sign-up creates the restaurant and the members that have an account. Every other record is one that a user saved. */
function checkNothingIsInvented(
  { saves }: Simulation,
  serverRecords: RecordsByKey,
) {
  for (const [key, record] of Object.entries(serverRecords)) {
    if (record.name !== 'Test restaurant' && record.isNameOnly !== false) {
      expect(
        saves
          .filter(save => save.key === key)
          .map(({ draft }) => matchContent(draft)),
      ).toContainEqual(record);
    }
  }
}

/** Once its failed records are discarded, a device holds exactly the server's records, all synced. */
async function checkDeviceAgrees(
  device: SimulatedDevice,
  serverRecords: RecordsByKey,
) {
  for (const key of await listFailedKeys(device)) {
    await discardFailedRecord(device.runtime.database, key);
  }
  expect(await readReplica(device.listRecords)).toEqual(serverRecords);
}

async function checkOnlyOwnersHoldInviteCode(
  device: SimulatedDevice,
  serverRecords: RecordsByKey,
) {
  const member =
    serverRecords[
      formatRecordKey({ entityType: 'member', id: device.getActor().userId })
    ];
  const [restaurant] = await device.listRecords('restaurant');
  expect(restaurant!.inviteCode).toEqual(
    member!.role === 'owner' ? expect.any(String) : null,
  );
}

export async function checkInvariants(simulation: Simulation) {
  const { backend, devices } = simulation;
  const { restaurantId } = devices[0].getActor();
  const serverRecords = await readReplica(entityType =>
    backend.listRecords(restaurantId, entityType),
  );

  await checkNothingIsLost(simulation, serverRecords);
  checkNothingIsInvented(simulation, serverRecords);
  for (const device of devices) {
    await checkDeviceAgrees(device, serverRecords);
    await checkOnlyOwnersHoldInviteCode(device, serverRecords);
  }
}
