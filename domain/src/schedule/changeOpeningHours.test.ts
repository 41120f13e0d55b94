import type { OpeningHours } from '../records/restaurant';
import { createRestaurant } from '../testing/factories';
import { createOpeningHours } from '../testing/schedule';
import { ALWAYS_OPEN, changeOpeningHours } from './changeOpeningHours';
import { getWeeklyHours } from './openingHours';

const LUNCH_HOURS = createOpeningHours({ opensAt: '11:00', closesAt: '14:00' });
const DINNER_HOURS = createOpeningHours({
  opensAt: '17:00',
  closesAt: '01:00',
});

function applyChanges(...changes: [string, OpeningHours][]) {
  return changes.reduce(
    (restaurant, [instant, hours]) => ({
      ...restaurant,
      ...changeOpeningHours(restaurant, hours, Date.parse(instant)),
    }),
    createRestaurant(),
  );
}

test.each([
  ['2027-02-28', null],
  ['2027-03-01', LUNCH_HOURS],
  ['2027-03-31', LUNCH_HOURS],
  ['2027-04-01', DINNER_HOURS],
])('%s keeps the hours in force on that local date', (date, expectedHours) => {
  const restaurant = applyChanges(
    ['2027-03-01T23:30-05:00', LUNCH_HOURS],
    ['2027-04-01T09:00-04:00', DINNER_HOURS],
  );

  expect(getWeeklyHours(restaurant, date)).toEqual(expectedHours);
});

test.each([
  ['on the same date', '2027-03-01T10:00-05:00', DINNER_HOURS],
  ['to the same hours', '2027-03-05T10:00-05:00', LUNCH_HOURS],
  ['with the clock set back', '2027-01-01T10:00-05:00', DINNER_HOURS],
])('a second change %s adds no previousOpeningHours', (_, instant, hours) => {
  const restaurant = applyChanges(
    ['2027-03-01T09:00-05:00', LUNCH_HOURS],
    [instant, hours],
  );

  expect(restaurant.previousOpeningHours).toEqual([
    { endDate: '2027-02-28', openingHours: null },
  ]);
});

test('seven 24-hour days are stored as null', () => {
  const restaurant = applyChanges(
    ['2027-03-01T09:00-05:00', LUNCH_HOURS],
    ['2027-03-02T09:00-05:00', ALWAYS_OPEN],
  );

  expect(restaurant.openingHours).toBeNull();
});
