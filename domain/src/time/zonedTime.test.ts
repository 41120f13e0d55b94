import { HOUR_MS } from './calendar';
import { getLocalDate, getTimeRange } from './zonedTime';

test.each([
  ['2027-03-14', 23],
  ['2027-11-07', 25],
])('%s lasts %d hours in America/Toronto', (date, expectedHourCount) => {
  const { startMs, endMs } = getTimeRange(
    { startDate: date, endDate: date },
    'America/Toronto',
  );

  expect((endMs - startMs) / HOUR_MS).toBe(expectedHourCount);
});

test.each([
  ['America/Toronto', '2026-12-31'],
  ['America/Halifax', '2027-01-01'],
])('04:30 UTC on January 1 in %s is on %s', (timezone, expectedDate) => {
  expect(getLocalDate(Date.parse('2027-01-01T04:30:00Z'), timezone)).toBe(
    expectedDate,
  );
});
