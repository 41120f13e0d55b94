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
import { createOpeningHours, createSnapshot } from '../testing/schedule';
import { getOpenAlert } from './alert';
import { getApplianceState } from './snapshot';

const outOfRange = createReading({
  valueC: 7,
  takenAt: '2026-03-02T14:00:00.000Z',
});

interface AlertOptions {
  restaurant?: Partial<Restaurant>;
  appliance?: Partial<Appliance>;
  readings?: Reading[];
  events?: MaintenanceEvent[];
}

function getAlert({
  readings = [],
  events = [],
  appliance = {},
  restaurant = {},
}: AlertOptions) {
  const snapshot = createSnapshot({
    restaurant: createRestaurant(restaurant),
    latestReadings: [outOfRange, ...readings],
    maintenanceEvents: events,
  });
  return getOpenAlert(
    snapshot.restaurant,
    getApplianceState(
      snapshot,
      createAppliance({ id: APPLIANCE_ID, ...appliance }),
    ),
  );
}

test('an out-of-range reading is to be rechecked after 30 minutes', () => {
  expect(getAlert({})?.recheckAtMs).toBe(Date.parse('2026-03-02T14:30Z'));
});

test('a later in-range reading closes the alert', () => {
  expect(
    getAlert({
      readings: [createReading({ takenAt: '2026-03-02T14:20:00.000Z' })],
    }),
  ).toBeNull();
});

test('an in-range correction closes the alert', () => {
  expect(
    getAlert({ readings: [createReading({ amendsId: outOfRange.id })] }),
  ).toBeNull();
});

test('voiding the in-range recheck reopens the alert', () => {
  const recheck = createReading({ takenAt: '2026-03-02T14:20:00.000Z' });
  const correction = createReading({
    takenAt: recheck.takenAt,
    amendsId: recheck.id,
    isVoid: true,
  });

  expect(
    getAlert({ readings: [recheck, correction] })?.reading.current.valueC,
  ).toBe(7);
});

test('archiving the appliance closes the alert', () => {
  expect(getAlert({ appliance: { archived: true } })).toBeNull();
});

test('the alert stays closed after a return to service', () => {
  const events = [
    createMaintenanceEvent({
      kind: 'outOfService',
      createdAt: '2026-03-02T15:00:00.000Z',
    }),
    createMaintenanceEvent({
      kind: 'inService',
      createdAt: '2026-03-02T18:00:00.000Z',
    }),
  ];

  expect(getAlert({ events })).toBeNull();
});

test('the alert stays closed after unarchiving', () => {
  const previousSchedules = [
    {
      endedAt: '2026-03-09T14:00:00.000Z',
      schedule: { archived: true, usageHours: null },
    },
  ];

  expect(getAlert({ appliance: { previousSchedules } })).toBeNull();
});

test.each([
  ['fridge', '06:00', '09:10', '2026-03-02T09:30-05:00'],
  ['hot-holding', '06:00', '09:10', '2026-03-03T06:00-05:00'],
  ['cooking', '06:00', '09:10', '2026-03-03T06:00-05:00'],
  ['hot-holding', '06:00', '10:00', '2026-03-02T09:30-05:00'],
  ['hot-holding', '11:00', '22:00', '2026-03-02T09:30-05:00'],
] as const)(
  'a %s reading at 09:00, with hours from %s to %s, is rechecked at %s',
  (type, opensAt, closesAt, expected) => {
    const alert = getAlert({
      appliance: { type },
      restaurant: { openingHours: createOpeningHours({ opensAt, closesAt }) },
    });

    expect(alert?.recheckAtMs).toBe(Date.parse(expected));
  },
);
