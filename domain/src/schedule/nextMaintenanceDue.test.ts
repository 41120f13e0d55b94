import type { MaintenanceEvent } from '../records/maintenanceEvent';
import { createAppliance, createMaintenanceEvent } from '../testing/factories';
import { getNextMaintenanceDue } from './nextMaintenanceDue';

const done = createMaintenanceEvent({
  date: '2026-11-15',
  createdAt: '2026-11-15T15:00:00.000Z',
});

function getDueDate(
  events: MaintenanceEvent[],
  maintenanceEveryDays: number | null = 90,
) {
  return getNextMaintenanceDue(
    createAppliance({ maintenanceEveryDays }),
    events,
    'America/Toronto',
  );
}

test('without events, the interval runs from the creation date', () => {
  expect(getDueDate([])).toBe('2026-05-31');
});

test('the interval runs from the last done date', () => {
  expect(getDueDate([done])).toBe('2027-02-13');
});

test('nothing is due without an interval', () => {
  expect(getDueDate([done], null)).toBeNull();
});

test.each([
  ['2026-11-16T15:00:00.000Z', '2026-12-01'],
  ['2026-11-14T15:00:00.000Z', '2027-02-13'],
])(
  'a scheduled date counts only if made after the last done event: %s',
  (createdAt, expected) => {
    const scheduled = createMaintenanceEvent({
      kind: 'scheduled',
      date: '2026-12-01',
      createdAt,
    });

    expect(getDueDate([done, scheduled])).toBe(expected);
  },
);

test('backdated maintenance does not replace a later done date', () => {
  const backdated = createMaintenanceEvent({
    date: '2026-06-01',
    createdAt: '2026-11-20T15:00:00.000Z',
  });

  expect(getDueDate([done, backdated])).toBe('2027-02-13');
});

test('the due date follows a corrected date', () => {
  const correction = createMaintenanceEvent({
    amendsId: done.id,
    date: '2026-11-14',
  });

  expect(getDueDate([done, correction])).toBe('2027-02-12');
});
