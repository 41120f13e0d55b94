const MIN_CELL_WIDTH = 44;
/** A month, half a month and a week. */
const PAGE_DAY_COUNTS = [31, 16, 7];
const MIN_PAGE_DAY_COUNT = 4;

/** The days of the month that the grid shows side by side. */
export interface DayPage {
  /** The index in the month of the first visible day. */
  startIndex: number;
  dayCount: number;
}

/** Returns the widest page that fits in `gridWidth` and contains the day at `dayIndex`. */
export function getDayPage(
  dayIndex: number,
  gridWidth: number,
  fontScale: number,
): DayPage {
  const dayCount =
    PAGE_DAY_COUNTS.find(
      count => count * MIN_CELL_WIDTH * Math.max(1, fontScale) <= gridWidth,
    ) ?? MIN_PAGE_DAY_COUNT;
  return { startIndex: dayIndex - (dayIndex % dayCount), dayCount };
}

/** Returns one slot per column. The slots after the end of the month are `undefined`. */
export function listPageSlots<Item>(
  items: readonly Item[],
  { startIndex, dayCount }: DayPage,
): (Item | undefined)[] {
  return Array.from(
    { length: dayCount },
    (_, index) => items[startIndex + index],
  );
}
