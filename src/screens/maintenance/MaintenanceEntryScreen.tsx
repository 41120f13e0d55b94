import { listCountingRecords } from '@frimas/domain/schedule/countingRecords';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../navigation/routes';
import { useGetScheduleSnapshotQuery } from '../../store/scheduleApi';
import { ApplianceFallbackScreen } from '../appliances/ApplianceFallbackScreen';
import { useAuthorId } from '../team/useAuthorId';
import { MaintenanceForm } from './MaintenanceForm';

export function MaintenanceEntryScreen({
  route,
}: StackScreenProps<'MaintenanceEntry'>): ReactElement {
  const { t } = useTranslation();
  const { applianceId, kind } = route.params;
  const authorId = useAuthorId();
  const { data: snapshot } = useGetScheduleSnapshotQuery();
  const appliance = snapshot?.appliances.find(({ id }) => id === applianceId);

  if (!snapshot || !appliance || !authorId) {
    return <ApplianceFallbackScreen title={t('maintenance.title')} />;
  }
  const latestEvent = listCountingRecords(
    snapshot.maintenanceEvents.filter(
      event => event.applianceId === applianceId,
    ),
    event => event.createdAt,
  ).pop();
  return (
    <MaintenanceForm
      appliance={appliance}
      kind={kind}
      timezone={snapshot.restaurant.timezone}
      authorId={authorId}
      latestEventAtMs={latestEvent?.effectiveAtMs}
    />
  );
}
