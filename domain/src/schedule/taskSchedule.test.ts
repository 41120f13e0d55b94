import type { CleaningTask } from '../records/cleaningTask';
import type { Restaurant } from '../records/restaurant';
import {
  createCleaningTask,
  createRestaurant,
  createTaskCompletion,
  TASK_ID,
} from '../testing/factories';
import {
  createOpeningHours,
  createSnapshot,
  convertToInstant,
} from '../testing/schedule';
import { listTaskStates } from './snapshot';
import { getTaskReminderTimeMs } from './taskReminderTime';
import { getTaskStatus } from './taskSchedule';

const CLOSED_ON_SUNDAY = createOpeningHours(
  { opensAt: '10:00', closesAt: '22:00' },
  [6],
);
const OPEN_PAST_MIDNIGHT = createOpeningHours({
  opensAt: '17:00',
  closesAt: '03:00',
});

interface TaskOptions {
  restaurant?: Partial<Restaurant>;
  task?: Partial<CleaningTask>;
  doneAt?: string;
}

function createTaskState({ task = {}, doneAt }: TaskOptions) {
  const [state] = listTaskStates(
    createSnapshot({
      tasks: [createCleaningTask({ id: TASK_ID, ...task })],
      latestCompletions: doneAt
        ? [createTaskCompletion({ doneAt: convertToInstant(doneAt) })]
        : [],
    }),
  );
  return state;
}

describe('getTaskStatus', () => {
  function getStatus(
    now: string,
    { restaurant = {}, ...options }: TaskOptions,
  ) {
    return getTaskStatus(
      createRestaurant(restaurant),
      createTaskState(options),
      Date.parse(now),
    );
  }

  test.each([
    ['reactivated', '2027-03-02', { active: false, frequency: 'daily' }, 'due'],
    ['made daily', '2027-03-02', { active: true, frequency: 'monthly' }, 'due'],
    [
      'reactivated',
      '2027-02-27',
      { active: false, frequency: 'daily' },
      'overdue',
    ],
  ] as const)(
    'on 2027-03-02, a task %s on %s, after %j, is %s',
    (_edit, date, schedule, expected) => {
      const previousSchedules = [
        { endedAt: convertToInstant(`${date}T09:00-05:00`), schedule },
      ];

      expect(
        getStatus('2027-03-02T10:00-05:00', { task: { previousSchedules } }),
      ).toBe(expected);
    },
  );

  test.each([
    ['2027-11-07T23:45-05:00', 'done'],
    ['2027-11-08T00:00-05:00', 'due'],
  ])(
    'daylight saving: at %s, a daily task done at 00:30 on a 25-hour day is %s',
    (now, expected) => {
      expect(getStatus(now, { doneAt: '2027-11-07T00:30-04:00' })).toBe(
        expected,
      );
    },
  );

  test.each([
    ['2027-03-14T23:59-04:00', 'done'],
    ['2027-03-15T00:00-04:00', 'due'],
  ])(
    'at %s, a daily task done at 00:30 on a 23-hour day is %s',
    (now, expected) => {
      expect(getStatus(now, { doneAt: '2027-03-14T00:30-05:00' })).toBe(
        expected,
      );
    },
  );

  test.each([
    ['weekly', '2028-01-02T23:59-05:00', 'done'],
    ['weekly', '2028-01-03T00:00-05:00', 'due'],
    ['weekly', '2028-01-10T00:00-05:00', 'overdue'],
    ['monthly', '2027-12-31T23:59-05:00', 'done'],
    ['monthly', '2028-01-01T00:00-05:00', 'due'],
    ['monthly', '2028-02-01T00:00-05:00', 'overdue'],
  ] as const)(
    'a %s task done on 2027-12-27 is, at %s, %s',
    (frequency, now, expected) => {
      expect(
        getStatus(now, {
          task: { frequency },
          doneAt: '2027-12-27T09:00-05:00',
        }),
      ).toBe(expected);
    },
  );

  test('a task created during the previous period is not overdue', () => {
    const task = { createdAt: convertToInstant('2027-02-28T15:00-05:00') };

    expect(getStatus('2027-03-01T12:00-05:00', { task })).toBe('due');
  });

  test('a closed day has no daily task', () => {
    expect(
      getStatus('2027-02-28T12:00-05:00', {
        restaurant: { openingHours: CLOSED_ON_SUNDAY },
      }),
    ).toBeNull();
  });

  test('a task is not due before opening', () => {
    expect(
      getStatus('2027-03-01T08:00-05:00', {
        restaurant: { openingHours: CLOSED_ON_SUNDAY },
      }),
    ).toBe('upcoming');
  });

  test.each([
    ['2027-02-27T21:00-05:00', 'due'],
    ['2027-02-26T21:00-05:00', 'overdue'],
  ])(
    'after a closed Sunday, a daily task done at %s is %s',
    (doneAt, expected) => {
      expect(
        getStatus('2027-03-01T12:00-05:00', {
          restaurant: { openingHours: CLOSED_ON_SUNDAY },
          doneAt,
        }),
      ).toBe(expected);
    },
  );
});

describe('getTaskReminderTimeMs', () => {
  function getReminderTimeMs(
    date: string,
    { restaurant = {}, ...options }: TaskOptions,
  ) {
    return getTaskReminderTimeMs(
      createRestaurant(restaurant),
      createTaskState(options),
      date,
    );
  }

  test.each([
    ['20:00 without opening hours', {}, '2027-03-01T20:00-05:00'],
    [
      'an hour before closing',
      { openingHours: OPEN_PAST_MIDNIGHT },
      '2027-03-02T02:00-05:00',
    ],
    [
      'the owner’s time',
      { taskReminderTime: '15:30' },
      '2027-03-01T15:30-05:00',
    ],
    [
      'the owner’s time after midnight',
      { openingHours: OPEN_PAST_MIDNIGHT, taskReminderTime: '01:00' },
      '2027-03-02T01:00-05:00',
    ],
  ])('the reminder time is %s', (_, restaurant, expected) => {
    expect(getReminderTimeMs('2027-03-01', { restaurant })).toBe(
      Date.parse(expected),
    );
  });

  test.each([
    ['2027-03-05', null],
    ['2027-03-06', Date.parse('2027-03-06T21:00-05:00')],
    ['2027-03-07', null],
  ])(
    'a weekly task has a reminder only on the last open day: %s',
    (date, expected) => {
      expect(
        getReminderTimeMs(date, {
          restaurant: { openingHours: CLOSED_ON_SUNDAY },
          task: { frequency: 'weekly' },
        }),
      ).toBe(expected);
    },
  );

  test('a completion cancels the reminder', () => {
    expect(
      getReminderTimeMs('2027-03-01', { doneAt: '2027-03-01T09:00-05:00' }),
    ).toBeNull();
  });

  test('last night’s cleaning after midnight does not cancel the reminder', () => {
    expect(
      getReminderTimeMs('2027-03-01', {
        restaurant: { openingHours: OPEN_PAST_MIDNIGHT },
        doneAt: '2027-03-01T02:30-05:00',
      }),
    ).toBe(Date.parse('2027-03-02T02:00-05:00'));
  });
});
