import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { Text } from '../../components/Text';

interface DeletionSummaryProps {
  deletedItems: string[];
  keptItem: string;
}

export function DeletionSummary({
  deletedItems,
  keptItem,
}: DeletionSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Text role="heading" variant="bodyStrong" color="danger">
        {t('account.deletion.deletedTitle')}
      </Text>
      {deletedItems.map(item => (
        <IconText key={item} icon="close-circle-outline" text={item} />
      ))}
      <Text role="heading" variant="bodyStrong">
        {t('account.deletion.keptTitle')}
      </Text>
      <IconText icon="checkmark-circle-outline" text={keptItem} />
    </Card>
  );
}
