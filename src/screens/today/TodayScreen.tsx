import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../../components/LoadingState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useGetScheduleSnapshotQuery } from '../../store/scheduleApi';
import { InspectionButton } from '../inspection/InspectionButton';
import { AgendaList } from './AgendaList';
import { useAgenda } from './useAgenda';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGetScheduleSnapshotQuery();
  const agenda = useAgenda(query.data);

  return (
    <Screen
      title={t('today.title')}
      isScrollable={false}
      headerAction={<InspectionButton />}
    >
      <QueryContent query={query}>
        {snapshot =>
          snapshot && agenda ? (
            <AgendaList snapshot={snapshot} agenda={agenda} />
          ) : (
            <LoadingState />
          )
        }
      </QueryContent>
    </Screen>
  );
}
