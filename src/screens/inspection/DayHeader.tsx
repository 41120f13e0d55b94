import { formatDate } from '@frimas/domain/format/dateTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n/useLocale';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { listPageSlots, type DayPage } from './dayPages';
import { gridStyles } from './gridStyles';

interface DayHeaderProps {
  dates: string[];
  page: DayPage;
  currentDate: string;
  onPageSelect: (startIndex: number) => void;
}

export function DayHeader({
  dates,
  page,
  currentDate,
  onPageSelect,
}: DayHeaderProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const pageOptions = Array.from(
    { length: Math.ceil(dates.length / page.dayCount) },
    (_, pageIndex) => {
      const startIndex = pageIndex * page.dayCount;
      const firstDay = startIndex + 1;
      const lastDay = Math.min(startIndex + page.dayCount, dates.length);
      return {
        value: startIndex,
        label: firstDay === lastDay ? `${firstDay}` : `${firstDay}–${lastDay}`,
      };
    },
  );

  return (
    <View style={styles.header}>
      {pageOptions.length > 1 && (
        <SegmentedControl
          label={t('inspection.visibleDays')}
          options={pageOptions}
          value={page.startIndex}
          onChange={onPageSelect}
        />
      )}
      <View aria-hidden style={gridStyles.columns}>
        {listPageSlots(dates, page).map((date, index) => (
          <View
            key={index}
            style={[
              gridStyles.column,
              date === currentDate && styles.currentDay,
            ]}
          >
            {date && (
              <Text
                variant="captionStrong"
                color={date === currentDate ? 'primaryDark' : 'text'}
                align="center"
                style={styles.day}
              >
                {`${formatDate(date, locale, 'weekdayInitial')} ${page.startIndex + index + 1}`}
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.sm },
  day: { paddingVertical: spacing.xs },
  currentDay: { borderRadius: radii.sm, backgroundColor: colors.primaryTint },
});
