import { getLocalDate } from '@frimas/domain/time/zonedTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../../components/LoadingState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useNowMs } from '../../context/useNowMs';
import { useGetRestaurantQuery } from '../../store/recordsApi';
import { useAuthorId } from '../team/useAuthorId';
import { NewDeliveryForm } from './NewDeliveryForm';

export function DeliveryScreen(): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const authorId = useAuthorId();
  const query = useGetRestaurantQuery();

  if (!query.data || authorId === null) {
    return (
      <Screen title={t('deliveries.title')} isScrollable={false}>
        <QueryContent query={query}>{() => <LoadingState />}</QueryContent>
      </Screen>
    );
  }
  return (
    <NewDeliveryForm
      authorId={authorId}
      currentDate={getLocalDate(nowMs, query.data.timezone)}
    />
  );
}
