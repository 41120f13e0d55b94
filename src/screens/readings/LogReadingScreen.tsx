import { findNextDueReading } from '@frimas/domain/schedule/nextDueReading';
import { getApplianceState } from '@frimas/domain/schedule/snapshot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../navigation/routes';
import { useGetScheduleSnapshotQuery } from '../../store/scheduleApi';
import { ApplianceFallbackScreen } from '../appliances/ApplianceFallbackScreen';
import { useAuthorId } from '../team/useAuthorId';
import { useAgenda } from '../today/useAgenda';
import { LogReadingForm } from './LogReadingForm';

export function LogReadingScreen({
  navigation,
  route,
}: StackScreenProps<'LogReading'>): ReactElement {
  const { t } = useTranslation();
  const { applianceId } = route.params;
  const authorId = useAuthorId();
  const { data: snapshot } = useGetScheduleSnapshotQuery();
  const agenda = useAgenda(snapshot);
  const appliance = snapshot?.appliances.find(({ id }) => id === applianceId);

  if (!snapshot || !appliance || !agenda || !authorId) {
    return <ApplianceFallbackScreen title={t('readings.title')} />;
  }
  const { latestReading } = getApplianceState(snapshot, appliance);
  const nextItem = findNextDueReading(agenda.items, applianceId);
  return (
    <LogReadingForm
      key={applianceId}
      appliance={appliance}
      authorId={authorId}
      latestReadingAtMs={latestReading?.effectiveAtMs}
      onNext={
        nextItem &&
        (() => navigation.setParams({ applianceId: nextItem.appliance.id }))
      }
    />
  );
}
