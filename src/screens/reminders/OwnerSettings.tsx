import { formatTimeOfDay } from '@frimas/domain/format/dateTime';
import type { Restaurant } from '@frimas/domain/records/restaurant';
import { DEFAULT_TASK_REMINDER_TIME } from '@frimas/domain/schedule/taskReminderTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { TimeField } from '../../components/TimeField';
import { useLocale } from '../../i18n/useLocale';
import { useSaveRestaurant } from './useSaveSettings';

export function OwnerSettings({
  restaurant,
}: {
  restaurant: Restaurant;
}): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const saveRestaurant = useSaveRestaurant();

  return (
    <>
      <SectionTitle title={t('reminders.times.title')} />
      <Card>
        <Text variant="detail" color="textSecondary">
          {t('reminders.times.readings')}
        </Text>
        <TimeField
          label={t('reminders.times.task')}
          hint={t('reminders.times.taskHint')}
          value={restaurant.taskReminderTime}
          placeholder={
            restaurant.openingHours
              ? t('reminders.times.beforeClosing')
              : formatTimeOfDay(DEFAULT_TASK_REMINDER_TIME, locale)
          }
          initialTime={DEFAULT_TASK_REMINDER_TIME}
          onChange={taskReminderTime => saveRestaurant({ taskReminderTime })}
          onClear={() => saveRestaurant({ taskReminderTime: null })}
        />
        <TimeField
          label={t('reminders.times.maintenance')}
          hint={t('reminders.times.maintenanceHint')}
          value={restaurant.maintenanceReminderTime}
          onChange={maintenanceReminderTime =>
            saveRestaurant({ maintenanceReminderTime })
          }
        />
      </Card>
      <SectionTitle title={t('reminders.email.title')} />
      <RowGroup>
        <SwitchRow
          icon="warning-outline"
          label={t('reminders.email.alert')}
          detail={t('reminders.email.alertDetail')}
          value={restaurant.isAlertEmailEnabled}
          onChange={isAlertEmailEnabled =>
            saveRestaurant({ isAlertEmailEnabled })
          }
        />
        <SwitchRow
          icon="time-outline"
          label={t('reminders.email.overdue')}
          detail={t('reminders.email.overdueDetail')}
          value={restaurant.isOverdueEmailEnabled}
          onChange={isOverdueEmailEnabled =>
            saveRestaurant({ isOverdueEmailEnabled })
          }
        />
      </RowGroup>
    </>
  );
}
