import { listHistoryEntries } from '@frimas/domain/history/historyEntry';
import { createGridView } from '@frimas/domain/inspection/gridView';
import { buildMonthGrid } from '@frimas/domain/inspection/monthGrid';
import {
  APPLIANCE_ID,
  createAppliance,
  createCleaningTask,
  createMaintenanceEvent,
  createReading,
  createRestaurant,
  createTaskCompletion,
  TASK_ID,
} from '@frimas/domain/testing/factories';
import { convertToInstant } from '@frimas/domain/testing/schedule';
import { HOUR_MS } from '@frimas/domain/time/calendar';
import { getTimeMs } from '@frimas/domain/time/zonedTime';
import fc from 'fast-check';
import { generateCorrectedRows } from '../testing/correctedRows';
import { createSeededDatabase } from '../testing/createSeededDatabase';
import { listCellEntries } from './gridEntries';
import { loadInspectionMonth } from './inspectionMonth';

// Clocks go back on November 7: at 02:00 in Toronto, to midnight in Havana, and not in Blanc-Sablon.
const NOVEMBER = { startDate: '2027-11-01', endDate: '2027-11-30' };
const TIMEZONES = ['America/Toronto', 'America/Havana', 'America/Blanc-Sablon'];
const NOW_MS = Date.parse('2028-01-01T12:00:00Z');
const APPLIANCES = ['Walk-in', 'Bar'].map(name => createAppliance({ name }));
const TASKS = [
  createCleaningTask({ frequency: 'daily' }),
  createCleaningTask({ frequency: 'weekly' }),
];

/** Instants are at or near a few midnights, so that records share cells and meet their boundaries. */
function generateHistory(timezone: string) {
  const date = fc.constantFrom(
    '2027-11-01',
    '2027-11-07',
    '2027-11-08',
    '2027-12-01',
  );
  const instant = fc
    .tuple(date, fc.constantFrom(-1, 0, HOUR_MS))
    .map(([day, offsetMs]) =>
      new Date(getTimeMs(day, '00:00', timezone) + offsetMs).toISOString(),
    );
  const applianceId = fc.constantFrom(...APPLIANCES.map(({ id }) => id));
  return fc.record({
    reading: generateCorrectedRows(
      fc.record({
        applianceId,
        takenAt: instant,
        minC: fc.constantFrom(0, null),
        maxC: fc.constantFrom(4, null),
      }),
      fc.record({ valueC: fc.constantFrom(-1, 0, 1, 3, 4.1, 5) }),
      instant,
    ).map(rows => rows.map(createReading)),
    taskCompletion: generateCorrectedRows(
      fc.record({
        taskId: fc.constantFrom(...TASKS.map(({ id }) => id)),
        doneAt: instant,
      }),
      fc.constant({}),
      instant,
    ).map(rows => rows.map(createTaskCompletion)),
    maintenanceEvent: generateCorrectedRows(
      fc.record({
        applianceId,
        kind: fc.constantFrom('done', 'outOfService', 'inService'),
      }),
      fc.record({ date }),
      instant,
    ).map(rows => rows.map(createMaintenanceEvent)),
  });
}

test.each(TIMEZONES)(
  'the month in %s equals the one built from full history entries',
  async timezone => {
    const restaurant = createRestaurant({ timezone });

    await fc.assert(
      fc.asyncProperty(generateHistory(timezone), async rows => {
        const entries = listHistoryEntries(rows, timezone);
        const expectedGrid = buildMonthGrid({
          range: NOVEMBER,
          restaurant,
          appliances: APPLIANCES,
          tasks: TASKS,
          entries,
          maintenanceEvents: rows.maintenanceEvent,
          nowMs: NOW_MS,
        });
        const database = await createSeededDatabase({
          restaurant: [restaurant],
          appliance: APPLIANCES,
          cleaningTask: TASKS,
          ...rows,
        });

        expect(
          await loadInspectionMonth(database, NOVEMBER, NOW_MS),
        ).toMatchObject({
          grid: createGridView(expectedGrid),
          outOfRangeEntries: expectedGrid.outOfRangeEntries,
          maintenanceEntries: entries.filter(
            ({ entityType, date }) =>
              entityType === 'maintenanceEvent' && date.startsWith('2027-11'),
          ),
        });
      }),
      { seed: 1, numRuns: 25 },
    );
  },
);

test('a cell lists only its appliance’s readings of its local date', async () => {
  const takenAt = convertToInstant('2027-11-07T23:59-05:00');
  const reading = createReading({ takenAt });
  const database = await createSeededDatabase({
    restaurant: [createRestaurant()],
    reading: [
      reading,
      createReading({ takenAt, applianceId: createAppliance().id }),
      createReading({ takenAt: convertToInstant('2027-11-08T00:00-05:00') }),
    ],
  });

  const entries = await listCellEntries(database, {
    entityType: 'reading',
    subjectId: APPLIANCE_ID,
    date: '2027-11-07',
  });

  expect(entries).toMatchObject([{ id: reading.id }]);
});

test('a cell lists a voided completion', async () => {
  const original = createTaskCompletion();
  const database = await createSeededDatabase({
    restaurant: [createRestaurant()],
    taskCompletion: [
      original,
      createTaskCompletion({
        amendsId: original.id,
        amendmentReason: 'Wrong task',
        isVoid: true,
      }),
    ],
  });

  const entries = await listCellEntries(database, {
    entityType: 'taskCompletion',
    subjectId: TASK_ID,
    date: '2026-03-02',
  });

  expect(entries).toMatchObject([{ id: original.id, status: 'voided' }]);
});
