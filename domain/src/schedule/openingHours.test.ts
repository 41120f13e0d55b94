import { createRestaurant } from '../testing/factories';
import { createOpeningHours } from '../testing/schedule';
import { HOUR_MS } from '../time/calendar';
import { getOpenPeriod, isOpenDate, listUsagePeriods } from './openingHours';

const EVENING = { opensAt: '17:00', closesAt: '03:00' };

test('a closed date is not open', () => {
  expect(
    isOpenDate(createRestaurant({ closedDates: ['2027-12-25'] }), '2027-12-25'),
  ).toBe(false);
});

test.each([
  ['2027-03-01', false],
  ['2027-03-08', true],
])('a Monday follows the hours in force on its date: %s', (date, expected) => {
  const restaurant = createRestaurant({
    previousOpeningHours: [
      { endDate: '2027-03-01', openingHours: createOpeningHours(EVENING, [0]) },
    ],
  });

  expect(isOpenDate(restaurant, date)).toBe(expected);
});

test('hours that run past midnight end in the next year', () => {
  const restaurant = createRestaurant({
    openingHours: createOpeningHours(EVENING),
  });

  expect(getOpenPeriod(restaurant, '2027-12-31')).toEqual({
    startMs: Date.parse('2027-12-31T17:00-05:00'),
    endMs: Date.parse('2028-01-01T03:00-05:00'),
  });
});

test.each([
  ['2027-03-14', 23],
  ['2027-11-07', 25],
])(
  'an always-open restaurant is open on %s for %i hours',
  (date, expectedHours) => {
    const { startMs, endMs } = getOpenPeriod(createRestaurant(), date)!;

    expect((endMs - startMs) / HOUR_MS).toBe(expectedHours);
  },
);

test('usage hours after midnight overlap the previous date’s opening', () => {
  const restaurant = createRestaurant({
    openingHours: createOpeningHours(EVENING),
  });

  expect(
    listUsagePeriods(
      restaurant,
      { opensAt: '01:00', closesAt: '05:00' },
      '2027-03-01',
    ),
  ).toEqual([
    {
      startMs: Date.parse('2027-03-02T01:00-05:00'),
      endMs: Date.parse('2027-03-02T03:00-05:00'),
    },
  ]);
});
