import {
  APPLIANCE_ID,
  createAppliance,
  createMaintenanceEvent,
  createReading,
} from '../testing/factories';
import { createSnapshot } from '../testing/schedule';
import { getOpenAlert } from './alert';
import { getApplianceState } from './snapshot';

const outOfRange = createReading({
  valueC: 7,
  takenAt: '2026-03-02T14:00:00.000Z',
});

function getAlert({ readings = [], events = [], archived = false }) {
  const snapshot = createSnapshot({
    latestReadings: [outOfRange, ...readings],
    maintenanceEvents: events,
  });
  return getOpenAlert(
    getApplianceState(
      snapshot,
      createAppliance({ id: APPLIANCE_ID, archived }),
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
  expect(getAlert({ archived: true })).toBeNull();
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
