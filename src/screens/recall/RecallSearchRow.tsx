import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components/SettingsRow';
import { useStackNavigation } from '../../navigation/stack';

export function RecallSearchRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <SettingsRow
      icon="megaphone-outline"
      label={t('recall.title')}
      detail={t('recall.entryDetail')}
      onPress={() => navigation.navigate('Recall')}
    />
  );
}
