import type { ScheduleSnapshot } from '../schedule/snapshot';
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
import {
  createOpeningHours,
  createSnapshot,
  convertToInstant,
} from '../testing/schedule';
import { getLocalDate, getLocalTime } from '../time/zonedTime';
import { planReminders } from './planReminders';

const TIMEZONE = 'America/Toronto';
/** A Monday, when the factories' records were made. */
const NOW = '2026-03-02T09:00-05:00';
const OPEN_11_TO_22 = createRestaurant({
  openingHours: createOpeningHours({ opensAt: '11:00', closesAt: '22:00' }),
});

/** Returns each reminder of `kind` as `MM-DD HH:mm reason`, in the restaurant's time. */
function describePlan(
  kind: string,
  overrides: Partial<ScheduleSnapshot>,
  now = NOW,
) {
  return planReminders(createSnapshot(overrides), Date.parse(now))
    .filter(reminder => reminder.kind === kind)
    .map(
      ({ dueAtMs, reason }) =>
        `${getLocalDate(dueAtMs, TIMEZONE).slice(5)} ${getLocalTime(dueAtMs, TIMEZONE)} ${reason}`,
    );
}

describe('readings', () => {
  const appliances = [
    createAppliance({ id: APPLIANCE_ID, readingEveryHours: 1 }),
  ];
  const latestReadings = [createReading()];

  test('the reminder at the due time has one follow-up a day for a week', () => {
    expect(describePlan('reading', { appliances, latestReadings })).toEqual([
      '03-02 10:00 due',
      '03-03 09:00 followUp',
      '03-04 09:00 followUp',
      '03-05 09:00 followUp',
      '03-06 09:00 followUp',
      '03-07 09:00 followUp',
      '03-08 09:00 followUp',
      '03-09 09:00 followUp',
    ]);
  });

  test('a missed reminder stays in the plan', () => {
    const plan = describePlan(
      'reading',
      { appliances, latestReadings },
      '2026-03-02T15:00-05:00',
    );

    expect(plan[0]).toBe('03-02 10:00 due');
  });

  test('the reminder of a first reading repeats one interval after creation', () => {
    expect(describePlan('reading', { appliances }).slice(0, 2)).toEqual([
      '03-02 09:00 firstReading',
      '03-02 10:00 due',
    ]);
  });

  test('a reading due while closed is reminded at opening', () => {
    const plan = describePlan('reading', {
      restaurant: OPEN_11_TO_22,
      appliances,
      latestReadings,
    });

    expect(plan.slice(0, 2)).toEqual([
      '03-02 11:00 due',
      '03-03 11:00 followUp',
    ]);
  });

  test('a closed date has no follow-up', () => {
    const restaurant = createRestaurant({ closedDates: ['2026-03-03'] });

    const plan = describePlan('reading', {
      restaurant,
      appliances,
      latestReadings,
    });

    expect(plan[1]).toBe('03-04 09:00 followUp');
  });

  test('a recheck follows an out-of-range reading by 30 minutes, even while closed', () => {
    const plan = describePlan('reading', {
      restaurant: OPEN_11_TO_22,
      appliances,
      latestReadings: [createReading({ valueC: 7 })],
    });

    expect(plan[0]).toBe('03-02 09:30 recheck');
  });

  test('clock skew: a reading from a phone one day ahead does not postpone the reminder', () => {
    const reading = createReading({
      takenAt: convertToInstant('2026-03-03T09:00-05:00'),
      receivedAt: convertToInstant(NOW),
    });

    const plan = describePlan('reading', {
      appliances,
      latestReadings: [reading],
    });

    expect(plan[0]).toBe('03-02 10:00 due');
  });

  test('an appliance out of service has no reminder', () => {
    const maintenanceEvents = [
      createMaintenanceEvent({ kind: 'outOfService' }),
    ];

    expect(describePlan('reading', { appliances, maintenanceEvents })).toEqual(
      [],
    );
  });
});

describe('tasks', () => {
  const dailyTask = createCleaningTask({ id: TASK_ID });
  const weeklyTask = createCleaningTask({ id: TASK_ID, frequency: 'weekly' });

  test('a daily task keeps its local time across daylight saving', () => {
    expect(describePlan('task', { tasks: [dailyTask] }).slice(5)).toEqual([
      '03-07 20:00 due',
      '03-08 20:00 due',
      '03-09 20:00 due',
    ]);
  });

  test("a completion cancels that day's reminder", () => {
    const plan = describePlan('task', {
      tasks: [dailyTask],
      latestCompletions: [createTaskCompletion()],
    });

    expect(plan[0]).toBe('03-03 20:00 due');
  });

  test('a task created after the reminder time is first reminded the next day', () => {
    const now = '2026-03-02T21:00-05:00';
    const tasks = [createCleaningTask({ createdAt: convertToInstant(now) })];

    expect(describePlan('task', { tasks }, now)[0]).toBe('03-03 20:00 due');
  });

  test("the previous date's reminder stays while its hours run past midnight", () => {
    const restaurant = createRestaurant({
      openingHours: createOpeningHours({ opensAt: '17:00', closesAt: '03:00' }),
    });

    const plan = describePlan(
      'task',
      { restaurant, tasks: [dailyTask] },
      '2026-03-03T00:30-05:00',
    );

    expect(plan[0]).toBe('03-03 02:00 due');
  });

  test("a weekly task's follow-ups start after the last day of its week", () => {
    expect(describePlan('task', { tasks: [weeklyTask] }).slice(0, 2)).toEqual([
      '03-08 20:00 due',
      '03-09 09:00 followUp',
    ]);
  });

  test('an overdue weekly task keeps its follow-ups in the next week', () => {
    const plan = describePlan(
      'task',
      { tasks: [weeklyTask] },
      '2026-03-16T08:00-04:00',
    );

    expect(plan[0]).toBe('03-16 09:00 followUp');
  });

  test('a monthly task done in December is next reminded at the end of January', () => {
    const now = '2026-12-15T09:00-05:00';

    const plan = describePlan(
      'task',
      {
        tasks: [createCleaningTask({ id: TASK_ID, frequency: 'monthly' })],
        latestCompletions: [
          createTaskCompletion({ doneAt: convertToInstant(now) }),
        ],
      },
      now,
    );

    expect(plan[0]).toBe('01-31 20:00 due');
  });
});

describe('maintenance', () => {
  const appliances = [
    createAppliance({ id: APPLIANCE_ID, maintenanceEveryDays: 90 }),
  ];

  test('a notice comes three days before the reminder on the day', () => {
    expect(describePlan('maintenance', { appliances }).slice(0, 2)).toEqual([
      '05-28 09:00 notice',
      '05-31 09:00 due',
    ]);
  });

  test('a reminder time before opening waits for the opening', () => {
    const plan = describePlan('maintenance', {
      restaurant: OPEN_11_TO_22,
      appliances,
    });

    expect(plan[1]).toBe('05-31 11:00 due');
  });

  test('maintenance just done on a two-day interval has no notice', () => {
    const plan = describePlan('maintenance', {
      appliances: [
        createAppliance({ id: APPLIANCE_ID, maintenanceEveryDays: 2 }),
      ],
      maintenanceEvents: [createMaintenanceEvent()],
    });

    expect(plan[0]).toBe('03-04 09:00 due');
  });
});
