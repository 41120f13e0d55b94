import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import type { RecallPage } from '../../database/recallSearch';
import { DeliveryResultCard } from './DeliveryResultCard';
import { DishResultCard } from './DishResultCard';
import { listResultRows, type ResultRow } from './resultRows';
import { StaleDataBanner } from './StaleDataBanner';
import { useDishStatusGetter } from './useDishStatusGetter';

interface ResultListProps {
  page: RecallPage;
  onLoadOlder: () => void;
}

export function ResultList({
  page,
  onLoadOlder,
}: ResultListProps): ReactElement {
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
                {row.isPartial ? `${row.itemCount}+` : row.itemCount}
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
            title={t('recall.noMatch.title', { query: page.query.trim() })}
            message={t('recall.noMatch.message')}
          />
        );
      case 'olderMatches':
        return (
          <Banner
            tone="warning"
            message={t('recall.older.message')}
            action={{ label: t('recall.older.action'), onPress: onLoadOlder }}
          />
        );
      case 'loadOlder':
        return (
          <Button
            variant="secondary"
            label={t('recall.older.action')}
            onPress={onLoadOlder}
          />
        );
      case 'scope':
        return <Banner message={t('recall.scope')} />;
    }
  }

  return (
    <CardList
      rows={listResultRows(page)}
      getRowKey={row => row.key}
      renderRow={renderRow}
      header={<StaleDataBanner />}
    />
  );
}
