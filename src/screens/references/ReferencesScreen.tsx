import {
  REGULATORY_DISCLAIMER,
  REGULATORY_REFERENCES,
} from '@frimas/domain/labels/regulatoryReferences';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n/useLocale';

export function ReferencesScreen(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <Screen title={t('references.title')}>
      <Banner tone="primary" message={REGULATORY_DISCLAIMER[locale]} />
      {REGULATORY_REFERENCES.map(({ fact, source }) => (
        <Card key={source[locale]}>
          <Text>{fact[locale]}</Text>
          <IconText icon="book-outline" text={source[locale]} />
        </Card>
      ))}
      <SectionTitle title={t('references.applicationSection')} />
      <Card>
        <Text>{t('references.cookingNote')}</Text>
        <Text>{t('references.retentionNote')}</Text>
      </Card>
    </Screen>
  );
}
