import { formatDate } from '@frimas/domain/format/dateTime';
import type { MaintenanceItem } from '@frimas/domain/schedule/agenda';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/useLocale';
import { useStackNavigation } from '../../navigation/stack';
import { AgendaRow } from '../today/AgendaRow';
import type { TodayProps } from '../today/TodayProps';

/** An appliance's next maintenance on Today. */
export function MaintenanceRow({
  item: { appliance, nextMaintenanceDue, status },
  agenda,
}: TodayProps & { item: MaintenanceItem }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useStackNavigation();
  return (
    <AgendaRow
      icon="construct-outline"
      title={t('maintenance.todayTitle', { name: appliance.name })}
      detail={
        nextMaintenanceDue === agenda.date
          ? t('maintenance.dueToday')
          : t('maintenance.dueOn', {
              date: formatDate(nextMaintenanceDue, locale, 'short'),
            })
      }
      status={status}
      onPress={() =>
        navigation.navigate('ApplianceDetail', { applianceId: appliance.id })
      }
    />
  );
}
