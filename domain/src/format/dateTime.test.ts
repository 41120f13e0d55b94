import { formatDate, formatDateTime, formatTimeOfDay } from './dateTime';

test.each([
  ['2027-03-01', 'fr', '1er mars 2027'],
  ['2027-03-21', 'fr', '21 mars 2027'],
  ['2027-03-01', 'en', 'March 1, 2027'],
] as const)('the date %s in %s is "%s"', (date, locale, expectedText) => {
  expect(formatDate(date, locale, 'long')).toBe(expectedText);
});

test.each([
  ['14:30', 'fr', '14\u00a0h\u00a030'],
  ['00:05', 'en', '12:05\u00a0a.m.'],
  ['12:00', 'en', '12:00\u00a0p.m.'],
] as const)('the time %s in %s is "%s"', (timeOfDay, locale, expectedText) => {
  expect(formatTimeOfDay(timeOfDay, locale)).toBe(expectedText);
});

test("an instant is formatted in the restaurant's time zone", () => {
  expect(
    formatDateTime(
      Date.parse('2027-01-01T02:00:00Z'),
      'America/Toronto',
      'fr',
      'long',
    ),
  ).toBe('31 décembre 2026, 21\u00a0h\u00a000');
});
