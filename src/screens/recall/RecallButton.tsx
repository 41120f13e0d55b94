import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useStackNavigation } from '../../navigation/stack';

export function RecallButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Button
      isCompact
      variant="secondary"
      icon="megaphone-outline"
      label={t('recall.title')}
      onPress={() => navigation.navigate('Recall')}
    />
  );
}
