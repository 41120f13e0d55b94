import type { RecallResults } from '@frimas/domain/traceability/searchRecall';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { CardList } from '../../components/CardList';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import type { LocalRecord } from '../../database/schema';
import { DeliveryResultCard } from './DeliveryResultCard';
import { DishResultCard } from './DishResultCard';
import { listResultRows, type ResultRow } from './resultRows';
import { StaleDataBanner } from './StaleDataBanner';
import { useDishStatusGetter } from './useDishStatusGetter';

interface ResultListProps {
  query: string;
  results: RecallResults<LocalRecord<'dish'>>;
}

export function ResultList({ query, results }: ResultListProps): ReactElement {
  const { t } = useTranslation();
  const getDishStatus = useDishStatusGetter();

  function renderRow(row: ResultRow): ReactElement {
    switch (row.kind) {
      case 'section':
        return (
          <SectionTitle
            title={t(`recall.sections.${row.key}`)}
            trailing={
              <Text variant="bodyStrong" color="textSecondary">
                {row.itemCount}
              </Text>
            }
          />
        );
      case 'dish':
        return (
          <DishResultCard
            result={row.result}
            status={getDishStatus(row.result.dish)}
          />
        );
      case 'delivery':
        return <DeliveryResultCard result={row.result} />;
      case 'noMatch':
        return (
          <Banner
            tone="warning"
            title={t('recall.noMatch.title', { query: query.trim() })}
            message={t('recall.noMatch.message')}
          />
        );
      case 'scope':
        return <Banner message={t('recall.scope')} />;
    }
  }

  return (
    <CardList
      rows={listResultRows(results)}
      getRowKey={row => row.key}
      renderRow={renderRow}
      header={<StaleDataBanner />}
    />
  );
}
