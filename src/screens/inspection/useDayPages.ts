import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../../theme/layout';
import { getColumnCount, listDayPages, type DayPage } from './dayPages';

export interface DayPaging {
  pages: DayPage[];
  page: DayPage;
  selectDay: (dayIndex: number) => void;
}

/** Fits the month's `dates` to the screen's width, starting on the latest page. */
export function useDayPages(dates: string[], currentDate: string): DayPaging {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const elapsedDayCount = dates.filter(date => date <= currentDate).length;
  const [dayIndex, selectDay] = useState(elapsedDayCount - 1);

  const gridWidth = width - insets.left - insets.right - 2 * sizes.gutter;
  const pages = listDayPages(
    elapsedDayCount,
    getColumnCount(gridWidth, fontScale, dates.length),
  );
  const page = pages.find(({ endIndex }) => dayIndex < endIndex) ?? pages[0];
  return { pages, page, selectDay };
}
