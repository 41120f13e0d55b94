import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useStackNavigation } from '../../navigation/stack';

export function InspectionButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <IconButton
      icon="clipboard-outline"
      color="primary"
      label={t('inspection.title')}
      onPress={() => navigation.navigate('Inspection')}
    />
  );
}
