import { formatTitleDate } from '@frimas/domain/format/dateTime';
import { getMonthRange } from '@frimas/domain/time/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n/useLocale';
import { spacing } from '../../theme/layout';

interface MonthSelectorProps {
  currentDate: string;
  /** 0 for the month of `currentDate`, negative for earlier months. */
  monthOffset: number;
  onChange: (monthOffset: number) => void;
}

export function MonthSelector({
  currentDate,
  monthOffset,
  onChange,
}: MonthSelectorProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { startDate } = getMonthRange(currentDate, monthOffset);
  return (
    <View style={styles.selector}>
      <IconButton
        icon="chevron-back"
        color="primary"
        label={t('inspection.previousMonth')}
        onPress={() => onChange(monthOffset - 1)}
      />
      <Text
        role="heading"
        variant="section"
        align="center"
        maxFontSizeMultiplier={1.4}
        style={styles.month}
      >
        {formatTitleDate(startDate, locale, 'month')}
      </Text>
      <IconButton
        icon="chevron-forward"
        color={monthOffset === 0 ? 'controlOutline' : 'primary'}
        label={t('inspection.nextMonth')}
        isDisabled={monthOffset === 0}
        onPress={() => onChange(monthOffset + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  selector: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
  },
  month: { flex: 1 },
});
