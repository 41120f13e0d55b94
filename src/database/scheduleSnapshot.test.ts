import type { MaintenanceEvent } from '@frimas/domain/records/maintenanceEvent';
import type { Reading } from '@frimas/domain/records/reading';
import type { TaskCompletion } from '@frimas/domain/records/taskCompletion';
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
import { listCountingRecords } from '@frimas/domain/schedule/countingRecords';
import { getApplianceState } from '@frimas/domain/schedule/snapshot';
import fc from 'fast-check';
import { createSeededDatabase } from '../testing/createSeededDatabase';
import { loadScheduleSnapshot } from './scheduleSnapshot';

interface StoredRecords {
  readings?: Reading[];
  completions?: TaskCompletion[];
  events?: MaintenanceEvent[];
}

async function loadSnapshot({
  readings = [],
  completions = [],
  events = [],
}: StoredRecords) {
  const database = await createSeededDatabase({
    restaurant: [createRestaurant()],
    appliance: [createAppliance({ id: APPLIANCE_ID })],
    cleaningTask: [createCleaningTask({ id: TASK_ID })],
    reading: readings,
    taskCompletion: completions,
    maintenanceEvent: events,
  });
  return (await loadScheduleSnapshot(database))!;
}

function getInstant(hour: number) {
  return new Date(Date.UTC(2027, 2, 1, hour)).toISOString();
}

test('the snapshot holds only the latest completion of a task', async () => {
  const completions = [1, 3, 2].map(hour =>
    createTaskCompletion({ doneAt: getInstant(hour) }),
  );

  const { latestCompletions } = await loadSnapshot({ completions });

  expect(latestCompletions).toMatchObject([
    { doneAt: '2027-03-01T03:00:00.000Z' },
  ]);
});

test('the snapshot falls back to the reading before a voided one', async () => {
  const earlier = createReading({ takenAt: getInstant(1) });
  const voided = createReading({ takenAt: getInstant(2) });
  const correction = createReading({
    takenAt: voided.takenAt,
    amendsId: voided.id,
    isVoid: true,
  });

  const { latestReadings } = await loadSnapshot({
    readings: [earlier, voided, correction],
  });

  expect(latestReadings).toMatchObject([{ id: earlier.id }]);
});

test('the query selects the same current reading as the domain rule on the full history', async () => {
  const instant = fc.integer({ min: 0, max: 3 }).map(getInstant);
  const rowFields = {
    id: fc.noBias(fc.uuid()),
    createdAt: instant,
    receivedAt: fc.option(instant),
  };
  const history = fc.array(
    fc.tuple(
      fc.record({ ...rowFields, takenAt: instant }),
      fc.array(fc.record({ ...rowFields, isVoid: fc.boolean() }), {
        maxLength: 3,
      }),
    ),
  );
  const getCurrentId = (rows: Reading[]) =>
    listCountingRecords(rows, ({ takenAt }) => takenAt).pop()?.current.id;

  await fc.assert(
    fc.asyncProperty(history, async entries => {
      const readings = entries.flatMap(([original, corrections]) => [
        createReading(original),
        ...corrections.map(correction =>
          createReading({ ...original, ...correction, amendsId: original.id }),
        ),
      ]);

      const { latestReadings } = await loadSnapshot({ readings });

      expect(getCurrentId(latestReadings)).toBe(getCurrentId(readings));
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('the snapshot omits maintenance that later maintenance supersedes', async () => {
  const events = [1, 3, 2].map(hour =>
    createMaintenanceEvent({ createdAt: getInstant(hour), receivedAt: null }),
  );

  const { maintenanceEvents } = await loadSnapshot({ events });

  expect(maintenanceEvents).toMatchObject([{ createdAt: getInstant(3) }]);
});

test('the maintenance events of the snapshot give the same appliance state as the full history', async () => {
  const appliance = createAppliance({
    id: APPLIANCE_ID,
    maintenanceEveryDays: 30,
  });
  const instant = fc.integer({ min: 0, max: 5 }).map(getInstant);
  const rowFields = {
    id: fc.noBias(fc.uuid()),
    kind: fc.constantFrom('done', 'scheduled', 'outOfService', 'inService'),
    date: fc.constantFrom('2027-02-27', '2027-02-28', '2027-03-01'),
    createdAt: instant,
    receivedAt: fc.option(instant),
  };
  const history = fc.array(
    fc.tuple(
      fc.record(rowFields),
      fc.array(fc.record({ ...rowFields, isVoid: fc.boolean() }), {
        maxLength: 1,
      }),
    ),
  );

  await fc.assert(
    fc.asyncProperty(history, async entries => {
      const events = entries.flatMap(([original, corrections]) => [
        createMaintenanceEvent(original),
        ...corrections.map(correction =>
          createMaintenanceEvent({ ...correction, amendsId: original.id }),
        ),
      ]);

      const snapshot = await loadSnapshot({ events });

      expect(getApplianceState(snapshot, appliance)).toEqual(
        getApplianceState(
          { ...snapshot, maintenanceEvents: events },
          appliance,
        ),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});
