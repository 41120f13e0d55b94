import { addDays, getMonthRange, getWeekRange, listDates } from './calendar';

test('adding days crosses a year end', () => {
  expect(addDays('2027-12-01', 90)).toBe('2028-02-29');
});

test('a Sunday ends its week', () => {
  expect(getWeekRange('2027-01-03')).toEqual({
    startDate: '2026-12-28',
    endDate: '2027-01-03',
  });
});

test('the month before March 31 is February', () => {
  expect(getMonthRange('2027-03-31', -1)).toEqual({
    startDate: '2027-02-01',
    endDate: '2027-02-28',
  });
});

test('a date range includes its end date', () => {
  expect(listDates({ startDate: '2027-02-28', endDate: '2027-03-01' })).toEqual(
    ['2027-02-28', '2027-03-01'],
  );
});
