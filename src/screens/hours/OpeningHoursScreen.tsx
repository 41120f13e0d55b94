import { ALWAYS_OPEN } from '@frimas/domain/schedule/changeOpeningHours';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../../components/LoadingState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useGetRestaurantQuery } from '../../store/recordsApi';
import { OpeningHoursForm } from './OpeningHoursForm';

export function OpeningHoursScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGetRestaurantQuery();

  if (!query.data) {
    return (
      <Screen title={t('hours.title')}>
        <QueryContent query={query}>{() => <LoadingState />}</QueryContent>
      </Screen>
    );
  }
  return (
    <OpeningHoursForm storedHours={query.data.openingHours ?? ALWAYS_OPEN} />
  );
}
