import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { useGetScheduleSnapshotQuery } from '../../store/scheduleApi';
import { selectUser } from '../../store/sessionSlice';
import { ApplianceFallbackScreen } from '../appliances/ApplianceFallbackScreen';
import { MaintenanceForm } from './MaintenanceForm';

export function MaintenanceEntryScreen({
  route,
}: StackScreenProps<'MaintenanceEntry'>): ReactElement {
  const { t } = useTranslation();
  const { applianceId, kind } = route.params;
  const user = useAppSelector(selectUser);
  const { data: snapshot } = useGetScheduleSnapshotQuery();
  const appliance = snapshot?.appliances.find(({ id }) => id === applianceId);

  if (!snapshot || !appliance || !user) {
    return <ApplianceFallbackScreen title={t('maintenance.title')} />;
  }
  return (
    <MaintenanceForm
      appliance={appliance}
      kind={kind}
      timezone={snapshot.restaurant.timezone}
      authorId={user.id}
    />
  );
}
