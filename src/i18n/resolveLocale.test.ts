import { resolveLocale } from './resolveLocale';

test.each([
  ['en', 'en'],
  ['en-CA', 'en'],
  ['en_US', 'en'],
  ['fr-CA', 'fr'],
  ['es-MX', 'fr'],
])('language tag %s resolves to %s', (languageTag, expected) => {
  expect(resolveLocale(languageTag)).toBe(expected);
});
