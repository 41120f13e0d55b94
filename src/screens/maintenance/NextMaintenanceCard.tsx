import { formatDate } from '@frimas/domain/format/dateTime';
import { joinLabels } from '@frimas/domain/format/joinLabels';
import type { MaintenanceKind } from '@frimas/domain/records/maintenanceEvent';
import { getMaintenanceStatus } from '@frimas/domain/schedule/maintenanceStatus';
import type { RestaurantHours } from '@frimas/domain/schedule/openingHours';
import { isOutOfService } from '@frimas/domain/schedule/outOfService';
import type { ApplianceState } from '@frimas/domain/schedule/snapshot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { useLocale } from '../../i18n/useLocale';
import { useAppSelector } from '../../store/hooks';
import { selectIsOwner } from '../../store/sessionSlice';

interface NextMaintenanceCardProps {
  state: ApplianceState;
  restaurant: RestaurantHours;
  nowMs: number;
  onAddEvent: (kind: MaintenanceKind) => void;
}

export function NextMaintenanceCard({
  state,
  restaurant,
  nowMs,
  onAddEvent,
}: NextMaintenanceCardProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const isOwner = useAppSelector(selectIsOwner);
  const { appliance, nextMaintenanceDue } = state;
  const isOverdue =
    getMaintenanceStatus(restaurant, state, nowMs) === 'overdue';
  const serviceKind = isOutOfService(state.outOfServicePeriods)
    ? 'inService'
    : 'outOfService';
  const titleKey = isOverdue ? 'maintenance.overdue' : 'maintenance.next';
  const detail = joinLabels(
    nextMaintenanceDue && formatDate(nextMaintenanceDue, locale),
    appliance.maintenanceEveryDays !== null &&
      t('maintenance.interval', { count: appliance.maintenanceEveryDays }),
  );

  return (
    <Card>
      <CardHeader
        icon={isOverdue ? 'alert-circle' : 'construct-outline'}
        tone={isOverdue ? 'danger' : 'primary'}
        title={t(nextMaintenanceDue ? titleKey : 'maintenance.nonePlanned')}
        detail={detail}
      />
      <ButtonRow>
        {isOwner && (
          <Button
            label={t('maintenance.schedule')}
            variant="neutral"
            isCompact
            onPress={() => onAddEvent('scheduled')}
          />
        )}
        <Button
          label={t(`maintenance.forms.${serviceKind}.title`)}
          variant="neutral"
          isCompact
          onPress={() => onAddEvent(serviceKind)}
        />
      </ButtonRow>
    </Card>
  );
}
