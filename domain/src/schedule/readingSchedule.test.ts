import type { Appliance } from '../records/appliance';
import type { MaintenanceEvent } from '../records/maintenanceEvent';
import type { Reading } from '../records/reading';
import type { Restaurant } from '../records/restaurant';
import {
  APPLIANCE_ID,
  createAppliance,
  createMaintenanceEvent,
  createReading,
  createRestaurant,
} from '../testing/factories';
import {
  createOpeningHours,
  createSnapshot,
  convertToInstant,
} from '../testing/schedule';
import { listDates } from '../time/calendar';
import { getReadingSchedule } from './readingSchedule';
import { getApplianceState } from './snapshot';

const DAYTIME = { opensAt: '10:00', closesAt: '22:00' };
const openingHours = createOpeningHours(DAYTIME);

function createReadingAt(time: string, overrides: Partial<Reading> = {}) {
  return createReading({ takenAt: convertToInstant(time), ...overrides });
}

interface ScheduleOptions {
  restaurant?: Partial<Restaurant>;
  appliance?: Partial<Appliance>;
  readings?: Reading[];
  events?: MaintenanceEvent[];
}

function getSchedule(
  now: string,
  {
    restaurant = {},
    appliance = {},
    readings = [],
    events = [],
  }: ScheduleOptions,
) {
  const snapshot = createSnapshot({
    restaurant: createRestaurant(restaurant),
    latestReadings: readings,
    maintenanceEvents: events,
  });
  const state = getApplianceState(
    snapshot,
    createAppliance({ id: APPLIANCE_ID, ...appliance }),
  );
  return getReadingSchedule(snapshot.restaurant, state, Date.parse(now));
}

test('a new appliance’s first reading is due at once', () => {
  const now = '2027-03-01T09:00-05:00';

  expect(
    getSchedule(now, { appliance: { createdAt: convertToInstant(now) } })
      .status,
  ).toBe('due');
});

test.each([
  ['09:59', 'done'],
  ['10:00', 'due'],
  ['10:29', 'due'],
  ['10:30', 'overdue'],
])('at %s, an hourly reading taken at 09:00 is %s', (time, expected) => {
  const { status } = getSchedule(`2027-03-01T${time}-05:00`, {
    appliance: { readingEveryHours: 1 },
    readings: [createReadingAt('2027-03-01T09:00-05:00')],
  });

  expect(status).toBe(expected);
});

test('yesterday’s reading is upcoming until it falls due today', () => {
  const readings = [createReadingAt('2027-02-28T15:00-05:00')];

  expect(getSchedule('2027-03-01T09:00-05:00', { readings })).toEqual({
    status: 'upcoming',
    dueAtMs: Date.parse('2027-03-01T15:00-05:00'),
  });
});

test.each([
  ['2027-03-13T09:00-05:00', '2027-03-14T10:00-04:00'],
  ['2027-11-06T09:00-04:00', '2027-11-07T08:00-05:00'],
])(
  'the interval from %s is elapsed time across a daylight-saving change',
  (takenAt, expected) => {
    expect(
      getSchedule(takenAt, { readings: [createReadingAt(takenAt)] }).dueAtMs,
    ).toBe(Date.parse(expected));
  },
);

test('midnight does not reset an overdue reading when always open', () => {
  const readings = [createReadingAt('2027-02-27T15:00-05:00')];

  expect(getSchedule('2027-03-01T00:10-05:00', { readings })).toEqual({
    status: 'overdue',
    dueAtMs: Date.parse('2027-02-28T15:00-05:00'),
  });
});

test.each([
  ['2027-03-01T21:59-05:00', 'overdue'],
  ['2027-03-01T22:00-05:00', 'upcoming'],
  ['2027-03-02T10:00-05:00', 'due'],
  ['2027-03-02T10:30-05:00', 'overdue'],
])('at %s, a reading missed before closing is %s', (now, expected) => {
  const { status } = getSchedule(now, {
    restaurant: { openingHours },
    appliance: { readingEveryHours: 4 },
    readings: [createReadingAt('2027-03-01T11:00-05:00')],
  });

  expect(status).toBe(expected);
});

test('a reading falls due after midnight within the previous evening’s hours', () => {
  const { status } = getSchedule('2027-03-01T01:00-05:00', {
    restaurant: {
      openingHours: createOpeningHours(
        { opensAt: '17:00', closesAt: '03:00' },
        [0],
      ),
    },
    appliance: { readingEveryHours: 4 },
    readings: [createReadingAt('2027-02-28T21:00-05:00')],
  });

  expect(status).toBe('due');
});

test('a lunch-only appliance stays done until its hours next begin', () => {
  const schedule = getSchedule('2027-03-01T18:00-05:00', {
    restaurant: { openingHours },
    appliance: {
      readingEveryHours: 4,
      usageHours: { opensAt: '11:00', closesAt: '14:00' },
    },
    readings: [createReadingAt('2027-03-01T11:30-05:00')],
  });

  expect(schedule).toEqual({
    status: 'done',
    dueAtMs: Date.parse('2027-03-02T11:00-05:00'),
  });
});

test('a reading is due on reopening after a seasonal closure', () => {
  const closedDates = listDates({
    startDate: '2027-11-01',
    endDate: '2028-04-30',
  });

  expect(
    getSchedule('2027-11-02T12:00-04:00', {
      restaurant: { openingHours, closedDates },
    }).dueAtMs,
  ).toBe(Date.parse('2028-05-01T10:00-04:00'));
});

test('nothing falls due when every weekday is closed', () => {
  const restaurant = { openingHours: Array(7).fill(null) };

  expect(
    getSchedule('2027-03-01T12:00-05:00', { restaurant }).dueAtMs,
  ).toBeNull();
});

test('nothing falls due when usage hours never overlap opening hours', () => {
  const { dueAtMs } = getSchedule('2027-03-01T12:00-05:00', {
    restaurant: { openingHours },
    appliance: { usageHours: { opensAt: '06:00', closesAt: '09:00' } },
  });

  expect(dueAtMs).toBeNull();
});

describe('out of service', () => {
  const outOfService = createMaintenanceEvent({ kind: 'outOfService' });

  test('nothing falls due', () => {
    expect(
      getSchedule('2027-03-01T12:00-05:00', { events: [outOfService] }).dueAtMs,
    ).toBeNull();
  });

  test('the reading is due on return to service', () => {
    const now = '2027-03-01T12:00-05:00';
    const inService = createMaintenanceEvent({
      kind: 'inService',
      date: '2027-03-01',
      createdAt: convertToInstant(now),
    });

    expect(getSchedule(now, { events: [inService, outOfService] }).status).toBe(
      'due',
    );
  });

  test('a voided event has no effect', () => {
    const correction = createMaintenanceEvent({
      kind: 'outOfService',
      amendsId: outOfService.id,
      isVoid: true,
    });

    expect(
      getSchedule('2027-03-01T12:00-05:00', {
        events: [outOfService, correction],
      }).status,
    ).toBe('overdue');
  });
});

test('a clock one day ahead does not postpone the due time', () => {
  const now = '2027-03-01T09:00-05:00';
  const readings = [
    createReadingAt('2027-03-02T09:00-05:00', {
      receivedAt: convertToInstant(now),
    }),
  ];

  expect(getSchedule(now, { readings }).dueAtMs).toBe(
    Date.parse('2027-03-02T09:00-05:00'),
  );
});

test('a voided reading does not count', () => {
  const now = '2027-03-01T09:00-05:00';
  const original = createReadingAt(now);
  const correction = createReadingAt(now, {
    amendsId: original.id,
    isVoid: true,
  });

  expect(getSchedule(now, { readings: [original, correction] }).status).toBe(
    'overdue',
  );
});

test.each([
  ['09:00', 'due'],
  ['09:30', 'overdue'],
])('at %s, an appliance unarchived at 09:00 is %s', (time, expected) => {
  const { status } = getSchedule(`2027-03-01T${time}-05:00`, {
    appliance: {
      previousSchedules: [
        {
          endedAt: convertToInstant('2027-03-01T09:00-05:00'),
          schedule: { archived: true, usageHours: null },
        },
      ],
    },
    readings: [createReadingAt('2027-01-01T09:00-05:00')],
  });

  expect(status).toBe(expected);
});
