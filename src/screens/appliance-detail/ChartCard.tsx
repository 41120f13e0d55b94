import type { Appliance } from '@frimas/domain/records/appliance';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { QueryContent } from '../../components/QueryContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useGetReadingSeriesQuery } from '../../store/readingSeriesApi';
import { spacing } from '../../theme/layout';
import { ReadingChart } from './ReadingChart';

const DAY_COUNTS = [7, 30, 90];

interface ChartCardProps {
  appliance: Appliance;
  currentDate: string;
  timezone: string;
}

export function ChartCard({
  appliance,
  currentDate,
  timezone,
}: ChartCardProps): ReactElement {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState(7);
  const query = useGetReadingSeriesQuery({
    applianceId: appliance.id,
    endDate: currentDate,
    dayCount,
    timezone,
  });

  return (
    <Card>
      <SegmentedControl
        label={t('applianceDetail.chart.period')}
        options={DAY_COUNTS.map(value => ({
          value,
          label: t('applianceDetail.chart.dayCount', { dayCount: value }),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
      <QueryContent query={query}>
        {series =>
          series.points.length === 0 ? (
            <Text color="textSecondary" align="center" style={styles.empty}>
              {t('applianceDetail.chart.empty')}
            </Text>
          ) : (
            <ReadingChart series={series} safeRange={appliance} />
          )
        }
      </QueryContent>
    </Card>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: spacing.xxl },
});
