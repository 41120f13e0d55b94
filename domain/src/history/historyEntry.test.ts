import type { Reading } from '../records/reading';
import {
  createDelivery,
  createMaintenanceEvent,
  createReading,
  createTaskCompletion,
} from '../testing/factories';
import { listHistoryEntries, type HistoryRows } from './historyEntry';

const listEntries = (rows: HistoryRows) =>
  listHistoryEntries(rows, 'America/Toronto');

function listCorrectedEntries(
  originalFields: Partial<Reading>,
  correctionFields: Partial<Reading>,
) {
  const original = createReading(originalFields);
  const correction = createReading({
    amendsId: original.id,
    ...correctionFields,
  });
  return listEntries({ reading: [original, correction] });
}

test('entries of all types are in time order', () => {
  const entries = listEntries({
    reading: [createReading({ takenAt: '2026-03-02T17:00:00.000Z' })],
    taskCompletion: [
      createTaskCompletion({ doneAt: '2026-03-02T15:00:00.000Z' }),
    ],
    maintenanceEvent: [
      createMaintenanceEvent({ createdAt: '2026-03-02T16:00:00.000Z' }),
    ],
    delivery: [createDelivery()],
  });

  expect(entries.map(({ entityType }) => entityType)).toEqual([
    'delivery',
    'taskCompletion',
    'maintenanceEvent',
    'reading',
  ]);
});

test("an entry's date is the restaurant's", () => {
  const reading = [createReading({ takenAt: '2026-03-03T04:30:00.000Z' })];

  expect(listEntries({ reading })[0].date).toBe('2026-03-02');
});

test('a backdated maintenance event has no time of day', () => {
  const maintenanceEvent = [createMaintenanceEvent({ date: '2026-02-20' })];

  expect(listEntries({ maintenanceEvent })).toMatchObject([
    { date: '2026-02-20', hasTimeOfDay: false },
  ]);
});

test('a delivery moves to its corrected date', () => {
  const original = createDelivery();
  const correction = createDelivery({
    amendsId: original.id,
    date: '2026-02-27',
  });

  expect(listEntries({ delivery: [original, correction] })).toMatchObject([
    { date: '2026-02-27' },
  ]);
});

test('a deleted reading has no entry', () => {
  expect(listCorrectedEntries({}, { isVoid: true })).toEqual([]);
});

test.each([
  ['edited into range', { valueC: 35 }, { valueC: 3.5 }, ['edited']],
  [
    'amended out of range',
    {},
    { valueC: 8, amendmentReason: 'Typo' },
    ['outOfRange', 'amended'],
  ],
  [
    'voided',
    { valueC: 8 },
    { valueC: 8, isVoid: true, amendmentReason: 'Wrong fridge' },
    ['voided'],
  ],
  [
    'edited under clock skew',
    {},
    { clockSkewMs: -3_600_000 },
    ['edited', 'clockSkew'],
  ],
])(
  'flags of a reading %s',
  (_description, original, correction, expectedFlags) => {
    expect(listCorrectedEntries(original, correction)[0].flags).toEqual(
      expectedFlags,
    );
  },
);
