import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useGetScheduleSnapshotQuery } from '../../store/scheduleApi';

/** Replaces a screen whose task is loading, failed to load or does not exist. */
export function TaskFallbackScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGetScheduleSnapshotQuery();
  return (
    <Screen title={t('tasks.checkOff.title')}>
      <QueryContent query={query}>
        {() => (
          <EmptyState
            icon="help-circle-outline"
            title={t('tasks.notFound.title')}
            message={t('tasks.notFound.message')}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
