import { EMPTY_HISTORY_FILTER } from '@frimas/domain/history/historyFilter';
import type { EntityType, RecordByType } from '@frimas/domain/records/entities';
import type { Reading } from '@frimas/domain/records/reading';
import {
  APPLIANCE_ID,
  CREATED_AT,
  createDelivery,
  createMaintenanceEvent,
  createReading,
  createTaskCompletion,
} from '@frimas/domain/testing/factories';
import { addDays, HOUR_MS } from '@frimas/domain/time/calendar';
import { createOwnerDevice } from '../testing/testDevice';
import { loadHistoryPage, PAGE_ROW_COUNT } from './historyPage';
import type { Database, SyncState } from './schema';
import { upsertRecords } from './upsertRecords';

let database: Database;

beforeEach(async () => {
  ({ database } = (await createOwnerDevice()).runtime);
});

async function storeRecords<Type extends EntityType>(
  entityType: Type,
  records: RecordByType[Type][],
  syncState: SyncState = 'synced',
) {
  await upsertRecords(database, entityType, records, syncState);
  return records;
}

/** Returns readings 5 hours apart, newest first. */
function createReadings(
  readingCount: number,
  overrides: Partial<Reading> = {},
) {
  return Array.from({ length: readingCount }, (_, index) =>
    createReading({
      takenAt: new Date(
        Date.parse(CREATED_AT) - index * 5 * HOUR_MS,
      ).toISOString(),
      ...overrides,
    }),
  );
}

async function listAllEntries(filter = {}) {
  const entries = [];
  let endDate = null;
  do {
    const page = await loadHistoryPage(
      database,
      { ...EMPTY_HISTORY_FILTER, ...filter },
      endDate,
    );
    entries.push(...page.entries);
    endDate = page.nextEndDate;
  } while (endDate !== null);
  return entries;
}

const listIds = (records: { id: string }[]) => records.map(({ id }) => id);

test('the pages list readings newest first', async () => {
  const readings = await storeRecords('reading', createReadings(100));

  expect(listIds(await listAllEntries())).toEqual(listIds(readings));
});

test('the pages list each record of mixed types once', async () => {
  const dates = Array.from({ length: 45 }, (_, index) =>
    addDays('2026-03-05', -index),
  );
  const records = [
    ...(await storeRecords('reading', createReadings(100))),
    ...(await storeRecords(
      'taskCompletion',
      dates.map(date =>
        createTaskCompletion({ doneAt: `${date}T04:59:59.999Z` }),
      ),
    )),
    ...(await storeRecords(
      'maintenanceEvent',
      dates.map(date => createMaintenanceEvent({ date })),
    )),
    ...(await storeRecords(
      'delivery',
      dates.map(date => createDelivery({ date })),
    )),
  ];

  expect(listIds(await listAllEntries()).sort()).toEqual(
    listIds(records).sort(),
  );
});

test('the first page stops at the end of a day', async () => {
  const sameDayReadings = createReadings(PAGE_ROW_COUNT + 5, {
    takenAt: CREATED_AT,
  });
  await storeRecords('reading', [
    ...sameDayReadings,
    createReading({ takenAt: '2026-03-01T14:00:00.000Z' }),
  ]);

  const { entries } = await loadHistoryPage(
    database,
    EMPTY_HISTORY_FILTER,
    null,
  );

  expect(entries).toHaveLength(sameDayReadings.length);
});

test('a page skips days whose entries were all deleted', async () => {
  const readings = await storeRecords('reading', createReadings(60));
  const oldestReading = readings.pop();
  await storeRecords(
    'reading',
    readings.map(({ id, takenAt }) =>
      createReading({ amendsId: id, takenAt, isVoid: true }),
    ),
  );

  const { entries } = await loadHistoryPage(
    database,
    EMPTY_HISTORY_FILTER,
    null,
  );

  expect(listIds(entries)).toEqual([oldestReading!.id]);
});

test('the date filter uses the restaurant’s midnight', async () => {
  const instants = [
    '2026-03-02T04:59:59.999Z',
    '2026-03-02T05:00:00.000Z',
    '2026-03-03T04:59:59.999Z',
    '2026-03-03T05:00:00.000Z',
  ];
  await storeRecords(
    'reading',
    instants.map(takenAt => createReading({ takenAt })),
  );

  const entries = await listAllEntries({
    range: { startDate: '2026-03-02', endDate: '2026-03-02' },
  });

  expect(entries.map(({ timeMs }) => new Date(timeMs).toISOString())).toEqual([
    '2026-03-03T04:59:59.999Z',
    '2026-03-02T05:00:00.000Z',
  ]);
});

test('a maintenance event is listed only under its corrected date', async () => {
  await storeRecords('reading', createReadings(100));
  const original = createMaintenanceEvent({ date: '2026-03-02' });
  await storeRecords('maintenanceEvent', [
    original,
    createMaintenanceEvent({ amendsId: original.id, date: '2026-02-12' }),
  ]);

  const entries = await listAllEntries();

  expect(entries.filter(({ id }) => id === original.id)).toMatchObject([
    { date: '2026-02-12' },
  ]);
});

test('the out-of-range filter follows the corrected value', async () => {
  const [warmReading, coldReading] = await storeRecords('reading', [
    createReading({ valueC: 9 }),
    createReading({ valueC: 2 }),
  ]);
  await storeRecords('reading', [
    createReading({ amendsId: warmReading.id, valueC: 2 }),
    createReading({ amendsId: coldReading.id, valueC: 9 }),
  ]);

  expect(listIds(await listAllEntries({ isOutOfRangeOnly: true }))).toEqual([
    coldReading.id,
  ]);
});

test('an entry with a pending correction is pending', async () => {
  const [original] = await storeRecords('reading', [createReading()]);
  await storeRecords(
    'reading',
    [createReading({ amendsId: original.id })],
    'pending',
  );

  expect(await listAllEntries()).toMatchObject([{ syncState: 'pending' }]);
});

test.each([
  [{ applianceId: APPLIANCE_ID }, ['maintenanceEvent', 'reading']],
  [{ applianceId: 'another-appliance' }, []],
  [{ entityType: 'delivery' }, ['delivery']],
  [{ applianceId: APPLIANCE_ID, entityType: 'taskCompletion' }, []],
])('the filter %j matches %j', async (filter, expectedTypes) => {
  await storeRecords('reading', [createReading()]);
  await storeRecords('taskCompletion', [createTaskCompletion()]);
  await storeRecords('maintenanceEvent', [createMaintenanceEvent()]);
  await storeRecords('delivery', [createDelivery()]);

  const entries = await listAllEntries(filter);

  expect(entries.map(({ entityType }) => entityType).sort()).toEqual(
    expectedTypes,
  );
});

describe('maxScheduledDate', () => {
  const maxScheduledDate = '2026-03-02';

  test('keeps maintenance scheduled on that date', async () => {
    const events = await storeRecords('maintenanceEvent', [
      createMaintenanceEvent({ kind: 'scheduled', date: maxScheduledDate }),
    ]);

    expect(listIds(await listAllEntries({ maxScheduledDate }))).toEqual(
      listIds(events),
    );
  });

  test.each([
    ['reading', createReading({ takenAt: '2026-03-09T14:00:00.000Z' })],
    ['maintenanceEvent', createMaintenanceEvent({ date: '2026-03-09' })],
  ] as const)(
    'keeps a %s that a skewed clock dated later',
    async (entityType, record) => {
      await storeRecords(entityType, [record]);

      expect(listIds(await listAllEntries({ maxScheduledDate }))).toEqual([
        record.id,
      ]);
    },
  );

  test('omits maintenance that a correction postponed beyond it', async () => {
    const original = createMaintenanceEvent({
      kind: 'scheduled',
      date: maxScheduledDate,
    });
    await storeRecords('maintenanceEvent', [
      original,
      createMaintenanceEvent({
        kind: 'scheduled',
        date: '2026-03-09',
        amendsId: original.id,
      }),
    ]);

    expect(await listAllEntries({ maxScheduledDate })).toEqual([]);
  });
});
