import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../navigation/routes';
import { useGetScheduleSnapshotQuery } from '../../store/scheduleApi';
import { ApplianceFallbackScreen } from './ApplianceFallbackScreen';
import { ApplianceForm } from './ApplianceForm';

export function ApplianceEditScreen({
  route,
}: StackScreenProps<'ApplianceEdit'>): ReactElement {
  const { t } = useTranslation();
  const applianceId = route.params?.applianceId;
  const { data: snapshot } = useGetScheduleSnapshotQuery();
  const appliance = snapshot?.appliances.find(({ id }) => id === applianceId);
  const [addedCount, setAddedCount] = useState(0);

  if (applianceId && !appliance) {
    return <ApplianceFallbackScreen title={t('appliances.edit.title')} />;
  }
  return (
    <ApplianceForm
      key={addedCount}
      appliance={appliance}
      onAddAnother={() => setAddedCount(addedCount + 1)}
    />
  );
}
