import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useServices } from '../../context/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import {
  selectHasExactAlarmAccess,
  selectNotificationPermission,
} from '../../store/remindersSlice';

export function ExactAlarmBanner({
  onDismiss,
}: {
  onDismiss?: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { pushGateway, crashReporter } = useServices();
  const permission = useAppSelector(selectNotificationPermission);
  const hasExactAlarmAccess = useAppSelector(selectHasExactAlarmAccess);

  if (permission !== 'granted' || hasExactAlarmAccess) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="alarm-outline"
      title={t('reminders.exactAlarm.title')}
      message={t('reminders.exactAlarm.message')}
      action={{
        label: t('reminders.exactAlarm.action'),
        onPress: () =>
          pushGateway.openExactAlarmSettings().catch(crashReporter.reportError),
      }}
      onDismiss={onDismiss}
    />
  );
}
