import { getLocalDate } from '@frimas/domain/time/zonedTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../../components/LoadingState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useNowMs } from '../../context/useNowMs';
import { useAppSelector } from '../../store/hooks';
import { useGetRestaurantQuery } from '../../store/recordsApi';
import { selectUser } from '../../store/sessionSlice';
import { NewDeliveryForm } from './NewDeliveryForm';

export function DeliveryScreen(): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const user = useAppSelector(selectUser);
  const query = useGetRestaurantQuery();

  if (!query.data || !user) {
    return (
      <Screen title={t('deliveries.title')} isScrollable={false}>
        <QueryContent query={query}>{() => <LoadingState />}</QueryContent>
      </Screen>
    );
  }
  return (
    <NewDeliveryForm
      authorId={user.id}
      currentDate={getLocalDate(nowMs, query.data.timezone)}
    />
  );
}
