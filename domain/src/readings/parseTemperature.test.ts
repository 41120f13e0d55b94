import fc from 'fast-check';
import { formatTemperature } from '../format/temperature';
import { parseTemperature } from './parseTemperature';

test.each([
  ['4,9', 4.9],
  ['\u221218', -18],
  [' 3.5 ', 3.5],
  ['3,5 °C', 3.5],
  ['3,5\u202f°c', 3.5],
  ['- 18,5', -18.5],
  ['+4', 4],
  [',5', 0.5],
  ['3,', 3],
  ['-0', 0],
  ['-40', -40],
  ['300', 300],
])('%j is parsed as %d', (text, expectedValueC) => {
  expect(parseTemperature(text).valueC).toBe(expectedValueC);
});

test.each([
  ['', 'empty'],
  ['-', 'notNumeric'],
  ['1e2', 'notNumeric'],
  ['4 9', 'notNumeric'],
  ['1,2,3', 'notNumeric'],
  ['38 °F', 'notNumeric'],
  ['3.55', 'implausible'],
  ['-40,1', 'implausible'],
  ['300.1', 'implausible'],
])('%j is refused as %s', (text, expectedError) => {
  expect(parseTemperature(text).error).toBe(expectedError);
});

test('every formatted temperature parses back to its value', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -400, max: 3000 }),
      fc.constantFrom('fr', 'en'),
      (tenths, locale) => {
        expect(
          parseTemperature(formatTemperature(tenths / 10, locale)).valueC,
        ).toBe(tenths / 10);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
