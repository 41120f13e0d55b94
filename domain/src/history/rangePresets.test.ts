import { findRangePreset, getPresetRange } from './rangePresets';

test.each([
  ['today', '2027-03-10', '2027-03-10'],
  ['last7Days', '2027-03-04', '2027-03-10'],
  ['last30Days', '2027-02-09', '2027-03-10'],
  ['currentMonth', '2027-03-01', '2027-03-10'],
  ['previousMonth', '2027-02-01', '2027-02-28'],
  ['last12Months', '2026-03-01', '2027-03-10'],
] as const)('on 2027-03-10, %s is %s to %s', (preset, startDate, endDate) => {
  expect(getPresetRange(preset, '2027-03-10')).toEqual({ startDate, endDate });
});

test('a custom range matches no preset', () => {
  expect(
    findRangePreset(
      { startDate: '2027-03-02', endDate: '2027-03-10' },
      '2027-03-10',
    ),
  ).toBeUndefined();
});
