import { parseLabels } from './parseLabels';

const HEADER = 'file,expected_text,unit,repository\n';

test('a row becomes a label', () => {
  expect(parseLabels(`${HEADER}a.jpg,-4.0,F,owner/name`)).toEqual([
    {
      file: 'a.jpg',
      displayValue: -4,
      decimalCount: 1,
      isFahrenheit: true,
      repository: 'owner/name',
    },
  ]);
});

test('an empty expected_text means no number', () => {
  expect(parseLabels(`${HEADER}a.jpg,,,`)).toMatchObject([
    { displayValue: null },
  ]);
});

test('a decimal comma reads as a point', () => {
  expect(parseLabels(`${HEADER}a.jpg,"2,8",C,`)).toMatchObject([
    { displayValue: 2.8 },
  ]);
});

test('the error for a bad expected_text names its line', () => {
  expect(() => parseLabels(`${HEADER}a.jpg,Lo,,`)).toThrow(
    'line 2: expected_text must be a number or empty, received "Lo"',
  );
});

test('the error for a bad header names the missing column', () => {
  expect(() => parseLabels('file,value\na.jpg,4')).toThrow('expected_text');
});
