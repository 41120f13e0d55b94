import { formatTemperature } from '@frimas/domain/format/temperature';
import type { SeriesSummary } from '@frimas/domain/readings/readingSeries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n/useLocale';
import { colors, type ColorName } from '../../theme/colors';
import { spacing } from '../../theme/layout';

interface StatisticProps {
  label: string;
  value: string;
  color?: ColorName;
}

function Statistic({ label, value, color }: StatisticProps): ReactElement {
  return (
    <View accessible style={styles.statistic}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="bodyStrong" color={color}>
        {value}
      </Text>
    </View>
  );
}

export function SeriesStatistics({
  summary: { lowestC, highestC, outOfRangeCount },
}: {
  summary: SeriesSummary;
}): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <View style={styles.row}>
      <Statistic
        label={t('applianceDetail.chart.minimum')}
        value={formatTemperature(lowestC, locale)}
      />
      <Statistic
        label={t('applianceDetail.chart.maximum')}
        value={formatTemperature(highestC, locale)}
      />
      <Statistic
        label={t('readings.outOfRange')}
        value={String(outOfRangeCount)}
        color={outOfRangeCount > 0 ? 'danger' : 'text'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  statistic: { flexGrow: 1, alignItems: 'center' },
});
