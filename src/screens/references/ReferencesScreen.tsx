import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { ReferenceList } from '../inspection/ReferenceList';

export function ReferencesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('references.title')}>
      <ReferenceList />
      <SectionTitle title={t('references.applicationSection')} />
      <Card>
        <Text>{t('references.cookingNote')}</Text>
        <Text>{t('references.retentionNote')}</Text>
      </Card>
    </Screen>
  );
}
