import { findNextDueReading } from '@frimas/domain/schedule/nextDueReading';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { useGetScheduleSnapshotQuery } from '../../store/scheduleApi';
import { selectUser } from '../../store/sessionSlice';
import { ApplianceFallbackScreen } from '../appliances/ApplianceFallbackScreen';
import { useAgenda } from '../today/useAgenda';
import { LogReadingForm } from './LogReadingForm';

export function LogReadingScreen({
  navigation,
  route,
}: StackScreenProps<'LogReading'>): ReactElement {
  const { t } = useTranslation();
  const { applianceId } = route.params;
  const user = useAppSelector(selectUser);
  const { data: snapshot } = useGetScheduleSnapshotQuery();
  const agenda = useAgenda(snapshot);
  const appliance = snapshot?.appliances.find(({ id }) => id === applianceId);

  if (!appliance || !agenda || !user) {
    return <ApplianceFallbackScreen title={t('readings.title')} />;
  }
  const nextItem = findNextDueReading(agenda.items, applianceId);
  return (
    <LogReadingForm
      key={applianceId}
      appliance={appliance}
      authorId={user.id}
      onNext={
        nextItem &&
        (() => navigation.setParams({ applianceId: nextItem.appliance.id }))
      }
    />
  );
}
