import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';

interface LotTextProps {
  product: string;
  lotOrOrigin: string;
  quantity?: string;
}

export function LotText({
  product,
  lotOrOrigin,
  quantity,
}: LotTextProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="detail">
      {product} ·{' '}
      <Text variant="detailStrong">{lotOrOrigin || t('recall.noLot')}</Text>
      {quantity ? ` · ${quantity}` : null}
    </Text>
  );
}
