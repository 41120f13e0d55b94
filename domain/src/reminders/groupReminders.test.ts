import { APPLIANCE_ID } from '../testing/factories';
import { MINUTE_MS } from '../time/calendar';
import { groupReminders } from './groupReminders';
import type { PlannedReminder, ReminderReason } from './plannedReminder';

function createReminder(
  minute: number,
  reason: ReminderReason = 'due',
): PlannedReminder {
  return {
    kind: 'reading',
    targetId: APPLIANCE_ID,
    targetName: 'Walk-in',
    reason,
    dueAtMs: minute * MINUTE_MS,
    dueAt: new Date(minute * MINUTE_MS).toISOString(),
    maintenanceDate: null,
  };
}

function listFireMinutes(reminders: PlannedReminder[]) {
  return groupReminders(reminders).map(({ fireAtMs }) => fireAtMs / MINUTE_MS);
}

test('reminders within 15 minutes fire once, when the last is due', () => {
  expect(listFireMinutes([createReminder(0), createReminder(15)])).toEqual([
    15,
  ]);
});

test('a chain of reminders delays none by more than 15 minutes', () => {
  expect(
    listFireMinutes([
      createReminder(0),
      createReminder(10),
      createReminder(16),
    ]),
  ).toEqual([10, 16]);
});

test('a recheck does not wait for a later reminder', () => {
  expect(
    listFireMinutes([
      createReminder(0),
      createReminder(5, 'recheck'),
      createReminder(10),
    ]),
  ).toEqual([5, 10]);
});

test('only the earliest 50 groups are kept', () => {
  const minutes = Array.from({ length: 60 }, (_, index) => index * 20);

  expect(
    listFireMinutes(minutes.map(minute => createReminder(minute))),
  ).toEqual(minutes.slice(0, 50));
});
