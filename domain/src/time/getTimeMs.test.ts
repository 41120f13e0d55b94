import { getTimeMs } from './zonedTime';

test('a time that daylight saving skips moves forward', () => {
  expect(getTimeMs('2027-03-14', '02:30', 'America/Toronto')).toBe(
    Date.parse('2027-03-14T03:30-04:00'),
  );
});

test('a time that daylight saving repeats is its first occurrence', () => {
  expect(getTimeMs('2027-11-07', '01:30', 'America/Toronto')).toBe(
    Date.parse('2027-11-07T01:30-04:00'),
  );
});
