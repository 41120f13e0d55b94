import { formatDate } from '@frimas/domain/format/dateTime';
import { getLocalDate } from '@frimas/domain/time/zonedTime';
import type { LotUse } from '@frimas/domain/traceability/lotUses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n/useLocale';
import { useTimezone } from '../../store/useTimezone';
import { LotText } from './LotText';

export function LotUseRow({ lotUse }: { lotUse: LotUse }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const timezone = useTimezone();
  const { product, lotOrOrigin, supplier, startedAt, endedAt } = lotUse;

  function formatInstantDate(instant: string): string {
    return formatDate(getLocalDate(Date.parse(instant), timezone), locale);
  }

  function formatPeriod(): string {
    const startDate = formatInstantDate(startedAt);
    if (endedAt === null) {
      return t('recall.use.current', { startDate });
    }
    const endDate = formatInstantDate(endedAt);
    return endDate === startDate
      ? t('recall.use.singleDay', { startDate })
      : t('recall.use.period', { startDate, endDate });
  }

  return (
    <View accessible>
      <LotText product={product} lotOrOrigin={lotOrOrigin} />
      {supplier ? (
        <Text variant="detail" color="textSecondary">
          {supplier}
        </Text>
      ) : null}
      <Text
        variant={endedAt === null ? 'detailStrong' : 'detail'}
        color={endedAt === null ? 'text' : 'textSecondary'}
      >
        {formatPeriod()}
      </Text>
    </View>
  );
}
