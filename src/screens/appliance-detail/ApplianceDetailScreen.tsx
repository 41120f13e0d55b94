import { formatSafeRange } from '@frimas/domain/format/temperature';
import { APPLIANCE_TYPE_LABELS } from '@frimas/domain/labels/recordLabels';
import type { MaintenanceKind } from '@frimas/domain/records/maintenanceEvent';
import { getMaintenanceStatus } from '@frimas/domain/schedule/maintenanceStatus';
import { isOutOfService } from '@frimas/domain/schedule/outOfService';
import { getApplianceState } from '@frimas/domain/schedule/snapshot';
import { getLocalDate } from '@frimas/domain/time/zonedTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { CardHeader } from '../../components/CardHeader';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useNowMs } from '../../context/useNowMs';
import { useLocale } from '../../i18n/useLocale';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { useGetScheduleSnapshotQuery } from '../../store/scheduleApi';
import { selectIsOwner } from '../../store/sessionSlice';
import { ApplianceFallbackScreen } from '../appliances/ApplianceFallbackScreen';
import { APPLIANCE_ICONS } from '../appliances/applianceIcons';
import { MaintenanceLog } from '../maintenance/MaintenanceLog';
import { NextMaintenanceCard } from '../maintenance/NextMaintenanceCard';
import { ChartCard } from './ChartCard';

export function ApplianceDetailScreen({
  navigation,
  route,
}: StackScreenProps<'ApplianceDetail'>): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { applianceId } = route.params;
  const isOwner = useAppSelector(selectIsOwner);
  const nowMs = useNowMs();
  const { data: snapshot } = useGetScheduleSnapshotQuery();
  const appliance = snapshot?.appliances.find(({ id }) => id === applianceId);

  function openMaintenanceEntry(kind: MaintenanceKind): void {
    navigation.navigate('MaintenanceEntry', { applianceId, kind });
  }

  if (!snapshot || !appliance) {
    return <ApplianceFallbackScreen title={t('applianceDetail.title')} />;
  }
  const { restaurant } = snapshot;
  const state = getApplianceState(snapshot, appliance);
  const isMaintenanceOnAgenda =
    getMaintenanceStatus(restaurant, state, nowMs) !== null;
  const maintenanceCard = !appliance.archived && (
    <NextMaintenanceCard
      state={state}
      restaurant={restaurant}
      nowMs={nowMs}
      onAddEvent={openMaintenanceEntry}
    />
  );

  return (
    <Screen
      title={t('applianceDetail.title')}
      headerAction={
        isOwner && (
          <IconButton
            icon="create-outline"
            label={t('appliances.edit.title')}
            color="primary"
            onPress={() =>
              navigation.navigate('ApplianceEdit', { applianceId })
            }
          />
        )
      }
      footer={
        !appliance.archived && (
          <ButtonRow>
            <Button
              label={t('readings.title')}
              variant="secondary"
              onPress={() => navigation.navigate('LogReading', { applianceId })}
            />
            <Button
              label={t('maintenance.forms.done.title')}
              onPress={() => openMaintenanceEntry('done')}
            />
          </ButtonRow>
        )
      }
    >
      <CardHeader
        icon={APPLIANCE_ICONS[appliance.type]}
        title={appliance.name}
        detail={`${APPLIANCE_TYPE_LABELS[appliance.type][locale]} · ${formatSafeRange(appliance, locale)}`}
      />
      {appliance.archived && (
        <Banner
          icon="archive-outline"
          message={t('applianceDetail.archived')}
        />
      )}
      {!appliance.archived && isOutOfService(state.outOfServicePeriods) && (
        <Banner
          tone="warning"
          icon="pause-circle-outline"
          title={t('appliances.outOfService')}
          message={t('maintenance.forms.outOfService.message')}
          action={{
            label: t('maintenance.forms.inService.title'),
            onPress: () => openMaintenanceEntry('inService'),
          }}
        />
      )}
      {isMaintenanceOnAgenda && maintenanceCard}
      <ChartCard
        key={applianceId}
        appliance={appliance}
        currentDate={getLocalDate(nowMs, restaurant.timezone)}
        timezone={restaurant.timezone}
      />
      {!isMaintenanceOnAgenda && maintenanceCard}
      <MaintenanceLog snapshot={snapshot} applianceId={applianceId} />
    </Screen>
  );
}
