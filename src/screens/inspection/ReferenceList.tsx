import {
  REGULATORY_DISCLAIMER,
  REGULATORY_REFERENCES,
} from '@frimas/domain/labels/regulatoryReferences';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n/useLocale';

export function ReferenceList(): ReactElement {
  const locale = useLocale();
  return (
    <>
      <Banner tone="primary" message={REGULATORY_DISCLAIMER[locale]} />
      {REGULATORY_REFERENCES.map(({ fact, source }) => (
        <Card key={source[locale]}>
          <Text>{fact[locale]}</Text>
          <IconText icon="book-outline" text={source[locale]} />
        </Card>
      ))}
    </>
  );
}
