import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components/SettingsRow';
import { useStackNavigation } from '../../navigation/stack';
import { useAppSelector } from '../../store/hooks';
import { selectPreferences } from '../../store/preferencesSlice';
import { selectNotificationPermission } from '../../store/remindersSlice';

export function RemindersSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { areRemindersMuted } = useAppSelector(selectPreferences);
  const permission = useAppSelector(selectNotificationPermission);
  const unmutedStatus = permission === 'granted' ? 'on' : 'notAllowed';
  const status = areRemindersMuted ? 'muted' : unmutedStatus;

  return (
    <SettingsRow
      icon={
        status === 'on' ? 'notifications-outline' : 'notifications-off-outline'
      }
      label={t('reminders.title')}
      detail={t(`reminders.status.${status}`)}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
