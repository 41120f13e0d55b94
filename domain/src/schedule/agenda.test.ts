import { execFileSync } from 'node:child_process';
import {
  APPLIANCE_ID,
  createAppliance,
  createCleaningTask,
  createReading,
  createRestaurant,
} from '../testing/factories';
import {
  createOpeningHours,
  createSnapshot,
  convertToInstant,
} from '../testing/schedule';
import { computeAgenda } from './agenda';

const NOW_MS = Date.parse('2027-03-01T12:00-05:00');
const appliance = createAppliance({ id: APPLIANCE_ID });
const snapshot = createSnapshot({
  restaurant: createRestaurant({
    openingHours: createOpeningHours(
      { opensAt: '10:00', closesAt: '22:00' },
      [1],
    ),
  }),
  appliances: [appliance, createAppliance()],
  latestReadings: [
    createReading({ takenAt: convertToInstant('2027-03-01T11:00-05:00') }),
  ],
  tasks: [
    createCleaningTask({
      createdAt: convertToInstant('2027-03-01T11:00-05:00'),
    }),
  ],
});

test('items are sorted by status', () => {
  expect(
    computeAgenda(snapshot, NOW_MS).items.map(({ status }) => status),
  ).toEqual(['overdue', 'due', 'done']);
});

test('progress counts the items of the day', () => {
  expect(computeAgenda(snapshot, NOW_MS)).toMatchObject({
    doneCount: 1,
    totalCount: 3,
  });
});

test('a missed reading still counts after closing', () => {
  expect(
    computeAgenda(snapshot, Date.parse('2027-03-01T23:00-05:00')).totalCount,
  ).toBe(3);
});

test('a closed day has no expected item', () => {
  expect(
    computeAgenda(snapshot, Date.parse('2027-03-02T12:00-05:00')).totalCount,
  ).toBe(0);
});

test('a closed restaurant has its next opening time', () => {
  expect(
    computeAgenda(snapshot, Date.parse('2027-03-01T23:00-05:00')).nextOpeningMs,
  ).toBe(Date.parse('2027-03-03T10:00-05:00'));
});

test('an archived appliance has no item', () => {
  expect(
    computeAgenda(
      createSnapshot({ appliances: [createAppliance({ archived: true })] }),
      NOW_MS,
    ).items,
  ).toEqual([]);
});

test.each([
  ['2026-03-08', undefined],
  ['2026-03-09', 'upcoming'],
  ['2026-03-12', 'due'],
  ['2026-03-13', 'overdue'],
])('on %s, maintenance due on 2026-03-12 is %s', (date, expected) => {
  const appliances = [createAppliance({ maintenanceEveryDays: 10 })];
  const { items } = computeAgenda(
    createSnapshot({ appliances }),
    Date.parse(`${date}T17:00Z`),
  );

  expect(items.find(({ kind }) => kind === 'maintenance')?.status).toBe(
    expected,
  );
});

// Jest's sandbox ignores changes to `process.env.TZ`, so this needs a child process.
test('the agenda does not depend on the process time zone', () => {
  const script = `JSON.stringify(require('./agenda').computeAgenda(${JSON.stringify(snapshot)}, ${NOW_MS}))`;
  const output = execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--print', script],
    {
      cwd: __dirname,
      env: { ...process.env, TZ: 'Pacific/Auckland' },
      encoding: 'utf8',
    },
  );

  expect(JSON.parse(output)).toEqual(computeAgenda(snapshot, NOW_MS));
});
