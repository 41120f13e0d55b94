import { formatSafeRange, formatTemperature } from './temperature';

test.each([
  ['fr', '\u221218,0\u00a0°C'],
  ['en', '\u221218.0\u00a0°C'],
] as const)('-18 in %s is "%s"', (locale, expectedText) => {
  expect(formatTemperature(-18, locale)).toBe(expectedText);
});

test.each([
  [null, 4, '4\u00a0°C ou moins'],
  [60, null, '60\u00a0°C ou plus'],
  [0.5, 4, '0,5\u00a0°C à 4\u00a0°C'],
  [null, null, 'Aucune limite'],
])('the range from %s to %s is "%s"', (minC, maxC, expectedText) => {
  expect(formatSafeRange({ minC, maxC }, 'fr')).toBe(expectedText);
});
