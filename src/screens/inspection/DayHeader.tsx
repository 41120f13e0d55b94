import { formatDate } from '@frimas/domain/format/dateTime';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n/useLocale';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { DayPageSelector } from './DayPageSelector';
import { listPageSlots } from './dayPages';
import { gridStyles } from './gridStyles';
import type { DayPaging } from './useDayPages';

interface DayHeaderProps {
  dates: string[];
  paging: DayPaging;
  currentDate: string;
}

export function DayHeader({
  dates,
  paging,
  currentDate,
}: DayHeaderProps): ReactElement {
  const locale = useLocale();
  const { page, pages } = paging;

  return (
    <View style={styles.header}>
      {pages.length > 1 && <DayPageSelector {...paging} />}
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
