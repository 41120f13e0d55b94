import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useGetScheduleSnapshotQuery } from '../../store/scheduleApi';

/** Replaces a screen whose appliance is loading, failed to load or does not exist. */
export function ApplianceFallbackScreen({
  title,
}: {
  title: string;
}): ReactElement {
  const { t } = useTranslation();
  const query = useGetScheduleSnapshotQuery();
  return (
    <Screen title={title}>
      <QueryContent query={query}>
        {() => (
          <EmptyState
            icon="help-circle-outline"
            title={t('appliances.notFound.title')}
            message={t('appliances.notFound.message')}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
