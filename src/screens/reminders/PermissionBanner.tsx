import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useServices } from '../../context/ServicesContext';
import { getRuntime } from '../../runtime';
import { useAppSelector } from '../../store/hooks';
import { selectNotificationPermission } from '../../store/remindersSlice';

/** Gives the reason before the system asks for the permission, and leads to the system settings once it is denied. */
export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const { pushGateway, systemSettings, crashReporter } = services;
  const permission = useAppSelector(selectNotificationPermission);

  async function requestPermission(): Promise<void> {
    await pushGateway.requestPermission();
    await getRuntime(services).reconcileReminders();
  }

  switch (permission) {
    case 'undetermined':
      return (
        <Banner
          tone="primary"
          icon="notifications-outline"
          title={t('reminders.permission.title')}
          message={t('reminders.permission.message')}
          action={{
            label: t('reminders.permission.action'),
            onPress: () => requestPermission().catch(crashReporter.reportError),
          }}
        />
      );
    case 'denied':
      return (
        <Banner
          tone="warning"
          icon="notifications-off-outline"
          title={t('reminders.denied.title')}
          message={t('reminders.denied.message')}
          action={{
            label: t('reminders.denied.action'),
            onPress: () =>
              systemSettings.openAppSettings().catch(crashReporter.reportError),
          }}
        />
      );
    default:
      return null;
  }
}
