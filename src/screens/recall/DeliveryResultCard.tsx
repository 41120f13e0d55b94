import { formatDate } from '@frimas/domain/format/dateTime';
import { HISTORY_FLAG_LABELS } from '@frimas/domain/history/historyLabels';
import { DELIVERY_STATUS_LABELS } from '@frimas/domain/labels/recordLabels';
import type { DeliveryResult } from '@frimas/domain/traceability/searchRecall';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Icon } from '../../components/Icon';
import { IconText } from '../../components/IconText';
import { useLocale } from '../../i18n/useLocale';
import { useStackNavigation } from '../../navigation/stack';
import { LotText } from './LotText';

export function DeliveryResultCard({
  result: { delivery, reason, lines },
}: {
  result: DeliveryResult;
}): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useStackNavigation();
  const { supplier, date, status, isVoid } = delivery.current;

  return (
    <Card
      onPress={() =>
        navigation.navigate('HistoryEntry', {
          entityType: 'delivery',
          id: delivery.id,
        })
      }
    >
      <CardHeader
        icon="cube-outline"
        tone={reason === 'match' ? 'danger' : 'warning'}
        title={supplier}
        detail={formatDate(date, locale, 'long')}
        trailing={
          <Icon name="chevron-forward" size={20} color="controlOutline" />
        }
      />
      {lines.map(({ product, lotOrOrigin, quantity }, index) =>
        product === '' ? (
          <IconText
            key={index}
            icon="image-outline"
            text={t('recall.photoOnly')}
          />
        ) : (
          <LotText
            key={index}
            product={product}
            lotOrOrigin={lotOrOrigin}
            quantity={quantity}
          />
        ),
      )}
      {reason !== 'match' && (
        <IconText
          icon="help-circle-outline"
          color="warning"
          text={t(`recall.reasons.${reason}`)}
        />
      )}
      {status === 'refused' && (
        <IconText
          icon="hand-left-outline"
          text={DELIVERY_STATUS_LABELS.refused[locale]}
        />
      )}
      {isVoid && (
        <IconText
          icon="close-circle-outline"
          text={HISTORY_FLAG_LABELS.voided[locale]}
        />
      )}
    </Card>
  );
}
