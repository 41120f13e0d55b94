import type { CleaningTask } from '../records/cleaningTask';
import { decideTestPush, OWNER, RECEIVED_AT } from '../testing/decideTestPush';
import {
  APPLIANCE_ID,
  CREATED_AT,
  createAppliance,
  createCleaningTask,
  TASK_ID,
} from '../testing/factories';

const FIRST_EDIT_AT = '2026-03-02T15:00:00.000Z';
const SECOND_EDIT_AT = '2026-03-02T16:00:00.000Z';
const DAILY = { active: true, frequency: 'daily' } as const;
const WEEKLY = { active: true, frequency: 'weekly' } as const;
const INACTIVE = { active: false, frequency: 'daily' } as const;
const DAILY_UNTIL_FIRST_EDIT = { endedAt: FIRST_EDIT_AT, schedule: DAILY };

const dailyTask = createCleaningTask({ id: TASK_ID });
const weeklyTask = createCleaningTask({
  id: TASK_ID,
  ...WEEKLY,
  previousSchedules: [DAILY_UNTIL_FIRST_EDIT],
  updatedAt: FIRST_EDIT_AT,
});

/** Pushes the contract's required fields, plus `overrides`. */
function pushTask(
  stored: CleaningTask | undefined,
  overrides: Partial<CleaningTask>,
  sentAt = RECEIVED_AT,
) {
  const record = {
    id: TASK_ID,
    name: dailyTask.name,
    area: dailyTask.area,
    ...DAILY,
    createdAt: CREATED_AT,
    updatedAt: SECOND_EDIT_AT,
    ...overrides,
  };
  const { results } = decideTestPush(
    OWNER,
    [{ entityType: 'cleaningTask', record }],
    stored ? [{ entityType: 'cleaningTask', record: stored }] : [],
    sentAt,
  );
  return results[0];
}

test('a new frequency ends the stored schedule at updatedAt', () => {
  expect(pushTask(dailyTask, WEEKLY).record).toHaveProperty(
    'previousSchedules',
    [{ endedAt: SECOND_EDIT_AT, schedule: DAILY }],
  );
});

test('archiving an appliance ends its stored schedule', () => {
  const stored = createAppliance({ id: APPLIANCE_ID });
  const record = { ...stored, archived: true, updatedAt: FIRST_EDIT_AT };

  const { writes } = decideTestPush(
    OWNER,
    [{ entityType: 'appliance', record }],
    [{ entityType: 'appliance', record: stored }],
  );

  expect(writes[0].record).toHaveProperty('previousSchedules', [
    { endedAt: FIRST_EDIT_AT, schedule: { archived: false, usageHours: null } },
  ]);
});

test('a rename that omits previousSchedules keeps the stored entries', () => {
  const { record } = pushTask(weeklyTask, { ...WEEKLY, name: 'Counters' });

  expect(record).toHaveProperty('previousSchedules', [DAILY_UNTIL_FIRST_EDIT]);
});

test('a replay that omits previousSchedules is accepted', () => {
  const { status } = pushTask(weeklyTask, {
    ...WEEKLY,
    updatedAt: FIRST_EDIT_AT,
  });

  expect(status).toBe('accepted');
});

test('a pushed entry cannot replace a stored one', () => {
  const { record } = pushTask(weeklyTask, {
    ...WEEKLY,
    previousSchedules: [{ endedAt: FIRST_EDIT_AT, schedule: INACTIVE }],
  });

  expect(record).toHaveProperty('previousSchedules', [DAILY_UNTIL_FIRST_EDIT]);
});

test.each([
  ['a stored task', dailyTask],
  ['a task that the server does not have', undefined],
])('two offline edits of %s keep both entries', (_condition, stored) => {
  const previousSchedules = [
    DAILY_UNTIL_FIRST_EDIT,
    { endedAt: SECOND_EDIT_AT, schedule: INACTIVE },
  ];

  expect(pushTask(stored, { previousSchedules }).record).toHaveProperty(
    'previousSchedules',
    previousSchedules,
  );
});

test('an edit of a stale version ends the stored schedule', () => {
  const { record } = pushTask(weeklyTask, {
    ...INACTIVE,
    previousSchedules: [{ endedAt: SECOND_EDIT_AT, schedule: DAILY }],
  });

  expect(record).toHaveProperty('previousSchedules', [
    DAILY_UNTIL_FIRST_EDIT,
    { endedAt: SECOND_EDIT_AT, schedule: WEEKLY },
  ]);
});

test('clock skew is subtracted from endedAt', () => {
  const { record } = pushTask(
    dailyTask,
    { ...WEEKLY, updatedAt: '2026-03-03T16:00:00.000Z' },
    '2026-03-03T20:00:00.000Z',
  );

  expect(record).toHaveProperty('previousSchedules[0].endedAt', SECOND_EDIT_AT);
});

test('entries out of order are rejected', () => {
  const { errorCode } = pushTask(dailyTask, {
    previousSchedules: [
      { endedAt: SECOND_EDIT_AT, schedule: INACTIVE },
      DAILY_UNTIL_FIRST_EDIT,
    ],
  });

  expect(errorCode).toBe('invalid_record');
});
