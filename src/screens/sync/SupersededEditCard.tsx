import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FailureBanner } from '../../components/FailureBanner';
import { Text } from '../../components/Text';
import type { SupersededEdit } from '../../database/supersededEdits';
import { useDismissSupersededEditMutation } from '../../store/syncApi';
import { ChangeHeader } from './ChangeHeader';

interface SupersededEditCardProps {
  edit: SupersededEdit;
}

export function SupersededEditCard({
  edit,
}: SupersededEditCardProps): ReactElement {
  const { t } = useTranslation();
  const [dismissEdit, { error }] = useDismissSupersededEditMutation();
  return (
    <Card>
      <ChangeHeader change={edit.change} tone="neutral" />
      <Text variant="detail" color="textSecondary">
        {t('sync.supersededMessage')}
      </Text>
      <FailureBanner failure={error} />
      <Button
        isCompact
        variant="neutral"
        label={t('sync.dismiss')}
        onPress={() => dismissEdit(edit.id)}
      />
    </Card>
  );
}
