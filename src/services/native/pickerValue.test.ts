import { formatPickerValue, parsePickerValue } from './pickerValue';

test('a date is parsed as noon UTC', () => {
  expect(parsePickerValue('2027-03-01', 'date').toISOString()).toBe(
    '2027-03-01T12:00:00.000Z',
  );
});

test('a time is parsed in UTC', () => {
  expect(parsePickerValue('02:30', 'time').toISOString()).toBe(
    '2000-01-01T02:30:00.000Z',
  );
});

test.each(['2027-03-01T00:00:00Z', '2027-03-01T23:59:00Z'])(
  '%s is formatted as its UTC date',
  instant => {
    expect(formatPickerValue(new Date(instant), 'date')).toBe('2027-03-01');
  },
);

test('a time is formatted on the 24-hour clock in UTC', () => {
  expect(formatPickerValue(new Date('2000-01-01T21:05:00Z'), 'time')).toBe(
    '21:05',
  );
});
