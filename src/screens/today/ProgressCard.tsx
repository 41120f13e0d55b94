import { formatDate } from '@frimas/domain/format/dateTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n/useLocale';
import { useRelativeTimeFormatter } from '../../i18n/useRelativeTimeFormatter';
import type { TodayProps } from './TodayProps';

export function ProgressCard({ snapshot, agenda }: TodayProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { date, doneCount, totalCount, isOpen, nextOpeningMs, alerts } = agenda;
  const formatRelativeTime = useRelativeTimeFormatter(
    date,
    snapshot.restaurant.timezone,
  );
  const isComplete =
    totalCount > 0 && doneCount === totalCount && alerts.length === 0;
  const summary =
    totalCount === 0
      ? t('today.nothingExpected')
      : t('today.progress', { count: doneCount, totalCount });

  return (
    <Card>
      <View>
        <Text variant="captionStrong" color="primary" style={styles.date}>
          {formatDate(date, locale, 'weekdayAndDay')}
        </Text>
        <Text variant="heading">{summary}</Text>
      </View>
      {totalCount > 0 && (
        <ProgressBar
          progress={doneCount / totalCount}
          label={summary}
          color={isComplete ? 'success' : 'accent'}
        />
      )}
      {isComplete && (
        <IconText
          icon="checkmark-circle"
          color="success"
          text={t('today.allDone')}
        />
      )}
      {!isOpen && (
        <IconText
          icon="moon-outline"
          text={
            nextOpeningMs === null
              ? t('today.closed')
              : t('today.closedUntil', {
                  time: formatRelativeTime(nextOpeningMs),
                })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  date: { textTransform: 'uppercase', letterSpacing: 0.6 },
});
