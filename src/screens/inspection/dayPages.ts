const MIN_CELL_WIDTH = 44;

/** The days of the month that the grid shows side by side. */
export interface DayPage {
  /** Indexes in the month. `endIndex` is exclusive. */
  startIndex: number;
  endIndex: number;
  columnCount: number;
}

export function getColumnCount(
  gridWidth: number,
  fontScale: number,
  monthDayCount: number,
): number {
  const fittingCount = Math.floor(
    gridWidth / (MIN_CELL_WIDTH * Math.max(1, fontScale)),
  );
  return Math.max(1, Math.min(fittingCount, monthDayCount));
}

/** Splits the first `elapsedDayCount` days into pages, oldest first. Only the oldest can be partial, so the latest days fill the grid. */
export function listDayPages(
  elapsedDayCount: number,
  columnCount: number,
): [DayPage, ...DayPage[]] {
  if (elapsedDayCount <= columnCount) {
    return [{ startIndex: 0, endIndex: columnCount, columnCount }];
  }
  const firstEndIndex = elapsedDayCount % columnCount || columnCount;
  const laterPages: DayPage[] = [];
  for (
    let startIndex = firstEndIndex;
    startIndex < elapsedDayCount;
    startIndex += columnCount
  ) {
    laterPages.push({
      startIndex,
      endIndex: startIndex + columnCount,
      columnCount,
    });
  }
  return [
    { startIndex: 0, endIndex: firstEndIndex, columnCount },
    ...laterPages,
  ];
}

/** Returns one slot per column. The slots after the end of a partial page are `undefined`. */
export function listPageSlots<Item>(
  items: readonly Item[],
  { startIndex, endIndex, columnCount }: DayPage,
): (Item | undefined)[] {
  const pageItems = items.slice(startIndex, endIndex);
  return Array.from({ length: columnCount }, (_, index) => pageItems[index]);
}
