import { getTranslator } from './instances';

test('French text has a no-break space before a colon', () => {
  expect(getTranslator('fr')('common.clearField', { label: 'Date' })).toBe(
    'Effacer\u00a0: Date',
  );
});

test.each([
  ['fr', 0, '0 inscription en attente'],
  ['fr', 2, '2 inscriptions en attente'],
  ['en', 0, '0 records pending'],
  ['en', 1, '1 record pending'],
] as const)('%s plural of count %d is "%s"', (locale, count, expected) => {
  expect(getTranslator(locale)('sync.summary.pending', { count })).toBe(
    expected,
  );
});

test.each(['<b> & "Fils"', '$t(common.back)', '{{label}}', '$&'])(
  'interpolated value %s stays text',
  label => {
    expect(getTranslator('en')('common.clearField', { label })).toBe(
      `Clear: ${label}`,
    );
  },
);
