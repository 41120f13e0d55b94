import { listHistoryEntries } from '../history/historyEntry';
import type { Appliance } from '../records/appliance';
import type { CleaningTask } from '../records/cleaningTask';
import type {
  MaintenanceEvent,
  MaintenanceKind,
} from '../records/maintenanceEvent';
import type { Reading } from '../records/reading';
import type { Restaurant } from '../records/restaurant';
import type { TaskCompletion } from '../records/taskCompletion';
import {
  APPLIANCE_ID,
  createAppliance,
  createCleaningTask,
  createMaintenanceEvent,
  createReading,
  createRestaurant,
  createTaskCompletion,
  TASK_ID,
} from '../testing/factories';
import type { CellStatus } from './gridCell';
import { buildMonthGrid, getCompletionRange } from './monthGrid';

// April 1 is a Wednesday.
const APRIL = { startDate: '2026-04-01', endDate: '2026-04-30' };
const IN_USE = { archived: false, usageHours: null };
const APRIL_10 = '2026-04-10T14:00:00.000Z';

interface GridOptions {
  restaurant?: Partial<Restaurant>;
  appliance?: Partial<Appliance>;
  task?: Partial<CleaningTask>;
  reading?: Reading[];
  taskCompletion?: TaskCompletion[];
  maintenanceEvents?: MaintenanceEvent[];
  now?: string;
}

function buildAprilGrid({
  restaurant = {},
  appliance = {},
  task = {},
  reading = [],
  taskCompletion = [],
  maintenanceEvents = [],
  now = '2026-06-01T12:00:00Z',
}: GridOptions = {}) {
  return buildMonthGrid({
    range: APRIL,
    restaurant: createRestaurant(restaurant),
    appliances: [createAppliance({ id: APPLIANCE_ID, ...appliance })],
    tasks: [createCleaningTask({ id: TASK_ID, ...task })],
    entries: listHistoryEntries({ reading, taskCompletion }, 'America/Toronto'),
    maintenanceEvents,
    nowMs: Date.parse(now),
  });
}

function getApril10Cell(options: GridOptions) {
  return buildAprilGrid(options).applianceRows[0].cells[9];
}

function listTaskDays(status: CellStatus, options?: GridOptions) {
  return buildAprilGrid(options)
    .taskRows[0].cells.filter(cell => cell.status === status)
    .map(({ date }) => Number(date.slice(8)));
}

function createReadings(valuesC: number[], limits: Partial<Reading> = {}) {
  return valuesC.map(valueC =>
    createReading({ takenAt: APRIL_10, valueC, ...limits }),
  );
}

function createAmendedReading(valueC: number, amendment: Partial<Reading>) {
  const [original] = createReadings([valueC]);
  return [
    original,
    createReading({
      takenAt: APRIL_10,
      amendsId: original.id,
      amendmentReason: 'Typo',
      ...amendment,
    }),
  ];
}

function createEvent(kind: MaintenanceKind, date: string) {
  return createMaintenanceEvent({
    kind,
    date,
    createdAt: `${date}T14:00:00.000Z`,
  });
}

function createPreviousSchedule<Schedule>(endDay: string, schedule: Schedule) {
  return { endedAt: `2026-04-${endDay}T14:00:00.000Z`, schedule };
}

describe('a day with readings', () => {
  test('shows the reading nearest its limit', () => {
    expect(
      getApril10Cell({ reading: createReadings([2, 3.8, 1]) }),
    ).toMatchObject({ status: 'inRange', valueC: 3.8 });
  });

  test('is out of range when any reading is', () => {
    expect(
      getApril10Cell({ reading: createReadings([3, 7, 3.5]) }),
    ).toMatchObject({ status: 'outOfRange', valueC: 7 });
  });

  test('shows the coldest reading under a minimum', () => {
    const reading = createReadings([70, 55, 62], { minC: 60, maxC: null });

    expect(getApril10Cell({ reading }).valueC).toBe(55);
  });

  test('follows an amended value', () => {
    expect(
      getApril10Cell({ reading: createAmendedReading(3, { valueC: 8 }) }),
    ).toMatchObject({ status: 'outOfRange', valueC: 8 });
  });

  test('is marked when an amendment brought it in range', () => {
    expect(
      getApril10Cell({ reading: createAmendedReading(8, { valueC: 3 }) }),
    ).toMatchObject({ status: 'inRange', hasAmendment: true });
  });

  test('has no record once its only reading is voided', () => {
    expect(
      getApril10Cell({ reading: createAmendedReading(3, { isVoid: true }) }),
    ).toMatchObject({ status: 'noRecord', valueC: null });
  });

  test('is out of range even on a closed date', () => {
    const cell = getApril10Cell({
      restaurant: { closedDates: ['2026-04-10'] },
      reading: createReadings([9]),
    });

    expect(cell.status).toBe('outOfRange');
  });
});

describe('a day without readings', () => {
  test.each([
    ['noRecord', 'on a past open date', {}],
    [
      'closed',
      'on a closed date',
      { restaurant: { closedDates: ['2026-04-10'] } },
    ],
    ['future', 'until it ends', { now: '2026-04-11T03:59:00Z' }],
    ['future', 'before it starts', { now: '2026-04-02T12:00:00Z' }],
    [
      'inactive',
      'before the appliance was created',
      { appliance: { createdAt: '2026-04-11T14:00:00.000Z' } },
    ],
    [
      'inactive',
      'after the appliance was archived',
      {
        appliance: {
          archived: true,
          previousSchedules: [createPreviousSchedule('09', IN_USE)],
        },
      },
    ],
    [
      'noRecord',
      'before the appliance was archived',
      {
        appliance: {
          archived: true,
          previousSchedules: [createPreviousSchedule('11', IN_USE)],
        },
      },
    ],
    [
      'inactive',
      'while an appliance that is now unarchived was archived',
      {
        appliance: {
          previousSchedules: [
            createPreviousSchedule('09', IN_USE),
            createPreviousSchedule('20', { archived: true, usageHours: null }),
          ],
        },
      },
    ],
    [
      'inactive',
      'when the appliance was created after closing',
      {
        restaurant: {
          openingHours: Array(7).fill({ opensAt: '07:00', closesAt: '15:00' }),
        },
        appliance: { createdAt: '2026-04-10T22:00:00.000Z' },
      },
    ],
    [
      'noRecord',
      'before the appliance was given hours that exclude it',
      {
        restaurant: {
          openingHours: Array(7).fill({ opensAt: '17:00', closesAt: '22:00' }),
        },
        appliance: {
          usageHours: { opensAt: '11:00', closesAt: '14:00' },
          previousSchedules: [createPreviousSchedule('11', IN_USE)],
        },
      },
    ],
    [
      'outOfService',
      'during an outage from an earlier month',
      { maintenanceEvents: [createEvent('outOfService', '2026-03-20')] },
    ],
    [
      'noRecord',
      'on the date that service resumes',
      {
        maintenanceEvents: [
          createEvent('outOfService', '2026-03-20'),
          createEvent('inService', '2026-04-10'),
        ],
      },
    ],
    [
      'notDue',
      "when the restaurant opens after the appliance's own hours",
      {
        restaurant: {
          openingHours: Array(7).fill({ opensAt: '17:00', closesAt: '22:00' }),
        },
        appliance: { usageHours: { opensAt: '11:00', closesAt: '14:00' } },
      },
    ],
  ])('is %s %s', (expectedStatus, _condition, options) => {
    expect(getApril10Cell(options).status).toBe(expectedStatus);
  });
});

describe('a task', () => {
  test('is done on the day of its completion', () => {
    const taskCompletion = [createTaskCompletion({ doneAt: APRIL_10 })];

    expect(listTaskDays('done', { taskCompletion })).toEqual([10]);
  });

  test('that is daily is missed every day', () => {
    expect(listTaskDays('noRecord', {})).toHaveLength(30);
  });

  test('that is weekly is missed on the last open day of each week', () => {
    const options: GridOptions = {
      task: { frequency: 'weekly' },
      restaurant: { closedDates: ['2026-04-12'] },
    };

    expect(listTaskDays('noRecord', options)).toEqual([5, 11, 19, 26]);
  });

  test('that is weekly counts a completion from the previous month', () => {
    const options: GridOptions = {
      task: { frequency: 'weekly' },
      taskCompletion: [
        createTaskCompletion({ doneAt: '2026-03-30T14:00:00.000Z' }),
      ],
    };

    expect(listTaskDays('noRecord', options)).toEqual([12, 19, 26]);
  });

  test('that became weekly keeps its missed days', () => {
    const task: Partial<CleaningTask> = {
      frequency: 'weekly',
      previousSchedules: [
        createPreviousSchedule('03', { active: true, frequency: 'daily' }),
      ],
    };

    expect(listTaskDays('noRecord', { task })).toEqual([1, 2, 5, 12, 19, 26]);
  });

  test('that was reactivated is not missed on its inactive days', () => {
    const task: Partial<CleaningTask> = {
      previousSchedules: [
        createPreviousSchedule('29', { active: false, frequency: 'daily' }),
      ],
    };

    expect(listTaskDays('noRecord', { task })).toEqual([29, 30]);
  });

  test('that is monthly is missed once', () => {
    expect(
      listTaskDays('noRecord', { task: { frequency: 'monthly' } }),
    ).toEqual([30]);
  });

  test('that is monthly is not missed before the month ends', () => {
    const options: GridOptions = {
      task: { frequency: 'monthly' },
      now: '2026-04-30T20:00:00Z',
    };

    expect(listTaskDays('noRecord', options)).toEqual([]);
  });
});

test('an appliance archived before the month has no row', () => {
  expect(
    buildAprilGrid({ appliance: { archived: true } }).applianceRows,
  ).toEqual([]);
});

test("outOfRangeEntries holds only the month's out-of-range readings", () => {
  const reading = [...createReadings([3, 7]), createReading({ valueC: 9 })];

  const { outOfRangeEntries } = buildAprilGrid({ reading });

  expect(outOfRangeEntries.map(({ current }) => current.valueC)).toEqual([7]);
});

test('the completion range extends the month to whole weeks', () => {
  expect(
    getCompletionRange({ startDate: '2026-04-10', endDate: '2026-04-12' }),
  ).toEqual({ startDate: '2026-03-30', endDate: '2026-05-03' });
});

test("a row keeps its readings' limits after the appliance is edited", () => {
  const grid = buildAprilGrid({
    appliance: { maxC: 8 },
    reading: createReadings([2, 3]),
  });

  expect(grid.applianceRows[0].safeRanges).toEqual([{ minC: null, maxC: 4 }]);
});

test("a past month keeps the task's frequency of that month", () => {
  const previousSchedules: CleaningTask['previousSchedules'] = [
    {
      endedAt: '2026-05-04T14:00:00.000Z',
      schedule: { active: true, frequency: 'monthly' },
    },
  ];

  const { taskRows } = buildAprilGrid({ task: { previousSchedules } });

  expect(taskRows[0].frequency).toBe('monthly');
});
