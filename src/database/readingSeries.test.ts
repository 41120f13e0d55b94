import type { Reading } from '@frimas/domain/records/reading';
import { listCountingRecords } from '@frimas/domain/schedule/countingRecords';
import {
  APPLIANCE_ID,
  createAppliance,
  createReading,
} from '@frimas/domain/testing/factories';
import { convertToInstant } from '@frimas/domain/testing/schedule';
import fc from 'fast-check';
import { generateCorrectedRows } from '../testing/correctedRows';
import { createSeededDatabase } from '../testing/createSeededDatabase';
import { loadReadingSeries } from './readingSeries';

const TAKEN_AT = convertToInstant('2027-03-03T09:00-05:00');

async function loadPoints(readings: Reading[]) {
  const database = await createSeededDatabase({ reading: readings });
  const series = await loadReadingSeries(database, {
    applianceId: APPLIANCE_ID,
    endDate: '2027-03-07',
    dayCount: 7,
    timezone: 'America/Toronto',
  });
  return series.points;
}

test('the series starts at local midnight of its first date', async () => {
  const points = await loadPoints([
    createReading({
      valueC: 1,
      takenAt: convertToInstant('2027-02-28T23:59-05:00'),
    }),
    createReading({
      valueC: 2,
      takenAt: convertToInstant('2027-03-01T00:00-05:00'),
    }),
  ]);

  expect(points).toMatchObject([{ valueC: 2 }]);
});

test('another appliance’s reading is omitted', async () => {
  const reading = createReading({
    applianceId: createAppliance().id,
    takenAt: TAKEN_AT,
  });

  expect(await loadPoints([reading])).toEqual([]);
});

test('a corrected reading is one point with its current value', async () => {
  const original = createReading({ valueC: 3, takenAt: TAKEN_AT });
  const correction = createReading({
    valueC: 8,
    takenAt: TAKEN_AT,
    amendsId: original.id,
  });

  expect(await loadPoints([original, correction])).toEqual([
    {
      id: original.id,
      timeMs: Date.parse(TAKEN_AT),
      valueC: 8,
      inRange: false,
    },
  ]);
});

test('a corrected reading keeps its position in time order', async () => {
  const original = createReading({ valueC: 3, takenAt: TAKEN_AT });
  const points = await loadPoints([
    createReading({
      valueC: 3,
      takenAt: convertToInstant('2027-03-04T09:00-05:00'),
    }),
    original,
    createReading({ valueC: 2, takenAt: TAKEN_AT, amendsId: original.id }),
    createReading({
      valueC: 1,
      takenAt: convertToInstant('2027-03-02T09:00-05:00'),
    }),
  ]);

  expect(points.map(({ valueC }) => valueC)).toEqual([1, 2, 3]);
});

test('a void reading is omitted', async () => {
  const original = createReading({ takenAt: TAKEN_AT });
  const correction = createReading({
    takenAt: TAKEN_AT,
    amendsId: original.id,
    isVoid: true,
  });

  expect(await loadPoints([original, correction])).toEqual([]);
});

test('a reading from a fast clock is at its receivedAt', async () => {
  const reading = createReading({
    takenAt: convertToInstant('2027-03-20T09:00-04:00'),
    receivedAt: TAKEN_AT,
  });

  expect(await loadPoints([reading])).toMatchObject([
    { timeMs: Date.parse(TAKEN_AT) },
  ]);
});

test('the points are the counting records since the start of the range', async () => {
  const startMs = Date.parse('2027-03-01T00:00-05:00');
  const instant = fc
    .integer({ min: -1, max: 3 })
    .map(offsetMs => new Date(startMs + offsetMs).toISOString());
  const history = generateCorrectedRows(
    fc.record({ takenAt: instant }),
    fc.record({
      valueC: fc.integer({ min: -400, max: 400 }).map(tenths => tenths / 10),
    }),
    instant,
  ).map(rows => rows.map(createReading));

  await fc.assert(
    fc.asyncProperty(history, async readings => {
      const expectedPoints = listCountingRecords(readings, row => row.takenAt)
        .filter(({ effectiveAtMs }) => effectiveAtMs >= startMs)
        .map(({ original, current, effectiveAtMs }) => ({
          id: original.id,
          timeMs: effectiveAtMs,
          valueC: current.valueC,
          inRange: current.inRange,
        }));

      expect(await loadPoints(readings)).toEqual(expectedPoints);
    }),
    { seed: 1, numRuns: 40 },
  );
});
