import { addDays, getMonthRange, type DateRange } from '../time/calendar';

export const RANGE_PRESETS = [
  'today',
  'last7Days',
  'last30Days',
  'currentMonth',
  'previousMonth',
  'last12Months',
] as const;
type RangePreset = (typeof RANGE_PRESETS)[number];

export function getPresetRange(
  preset: RangePreset,
  currentDate: string,
): DateRange {
  switch (preset) {
    case 'today':
      return { startDate: currentDate, endDate: currentDate };
    case 'last7Days':
      return { startDate: addDays(currentDate, -6), endDate: currentDate };
    case 'last30Days':
      return { startDate: addDays(currentDate, -29), endDate: currentDate };
    case 'currentMonth':
      return { ...getMonthRange(currentDate), endDate: currentDate };
    case 'previousMonth':
      return getMonthRange(currentDate, -1);
    case 'last12Months':
      // Twelve whole months precede the current one, so the range covers at least a year.
      return { ...getMonthRange(currentDate, -12), endDate: currentDate };
  }
}

export function findRangePreset(
  range: DateRange,
  currentDate: string,
): RangePreset | undefined {
  return RANGE_PRESETS.find(preset => {
    const { startDate, endDate } = getPresetRange(preset, currentDate);
    return startDate === range.startDate && endDate === range.endDate;
  });
}
