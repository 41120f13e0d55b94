import { englishCatalog, frenchCatalog } from './catalogs';

function flattenCatalog(catalog: object, prefix = ''): [string, string][] {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenCatalog(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(catalog: object) {
  return Object.fromEntries(
    flattenCatalog(catalog).map(([key, text]) => [
      key,
      new Set(text.match(/{{.+?}}/g)),
    ]),
  );
}

function listMatchingKeys(catalog: object, pattern: RegExp) {
  return flattenCatalog(catalog)
    .filter(([, text]) => pattern.test(text))
    .map(([key]) => key);
}

test('each key has the same placeholders in both languages', () => {
  expect(getPlaceholdersByKey(englishCatalog)).toEqual(
    getPlaceholdersByKey(frenchCatalog),
  );
});

test('each singular key has a plural key', () => {
  const keys = flattenCatalog(frenchCatalog).map(([key]) => key);

  expect(
    keys.filter(key => !keys.includes(key.replace(/_one$/, '_other'))),
  ).toEqual([]);
});

test('French text has no ASCII apostrophe', () => {
  expect(listMatchingKeys(frenchCatalog, /'/)).toEqual([]);
});

test('French text has no space before ?, ! or ;', () => {
  expect(listMatchingKeys(frenchCatalog, /\s[?!;]/)).toEqual([]);
});
