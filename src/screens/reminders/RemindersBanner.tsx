import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAppSelector } from '../../store/hooks';
import { selectPreferences } from '../../store/preferencesSlice';
import { ExactAlarmBanner } from './ExactAlarmBanner';
import { PermissionBanner } from './PermissionBanner';
import { useSavePreferences } from './useSaveSettings';

/** Says on Today why this device would miss its reminders, if it would. */
export function RemindersBanner(): ReactElement {
  const { t } = useTranslation();
  const { areRemindersMuted, isExactAlarmBannerDismissed } =
    useAppSelector(selectPreferences);
  const savePreferences = useSavePreferences();

  if (areRemindersMuted) {
    return (
      <Banner
        icon="notifications-off-outline"
        message={t('reminders.muted.message')}
        action={{
          label: t('reminders.muted.action'),
          onPress: () => savePreferences({ areRemindersMuted: false }),
        }}
      />
    );
  }
  return (
    <>
      <PermissionBanner />
      {!isExactAlarmBannerDismissed && (
        <ExactAlarmBanner
          onDismiss={() =>
            savePreferences({ isExactAlarmBannerDismissed: true })
          }
        />
      )}
    </>
  );
}
