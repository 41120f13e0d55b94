import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { DayPaging } from './useDayPages';

/** The width of a label such as `25–31`, in grid columns. */
const SEGMENT_COLUMN_SPAN = 1.2;

export function DayPageSelector({
  pages,
  page,
  selectDay,
}: DayPaging): ReactElement {
  const { t } = useTranslation();
  const options = pages.map(({ startIndex, endIndex }) => ({
    value: startIndex,
    label:
      startIndex + 1 === endIndex
        ? `${endIndex}`
        : `${startIndex + 1}–${endIndex}`,
  }));

  if (pages.length * SEGMENT_COLUMN_SPAN <= page.columnCount) {
    return (
      <SegmentedControl
        label={t('inspection.visibleDays')}
        options={options}
        value={page.startIndex}
        onChange={selectDay}
      />
    );
  }
  // With a large system font the options scroll, latest first, so that the initial one is visible.
  return (
    <ChipRow isScrollable>
      {options.reverse().map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === page.startIndex}
          onPress={() => selectDay(value)}
        />
      ))}
    </ChipRow>
  );
}
