import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppSelector } from '../../store/hooks';
import { selectPreferences } from '../../store/preferencesSlice';
import { useGetRestaurantQuery } from '../../store/recordsApi';
import { selectIsOwner } from '../../store/sessionSlice';
import { ExactAlarmBanner } from './ExactAlarmBanner';
import { OwnerSettings } from './OwnerSettings';
import { PermissionBanner } from './PermissionBanner';
import { useSavePreferences } from './useSaveSettings';

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const isOwner = useAppSelector(selectIsOwner);
  const { areRemindersMuted } = useAppSelector(selectPreferences);
  const { data: restaurant } = useGetRestaurantQuery();
  const savePreferences = useSavePreferences();

  return (
    <Screen title={t('reminders.title')}>
      <SectionTitle title={t('reminders.device.title')} />
      <PermissionBanner />
      <ExactAlarmBanner />
      <RowGroup>
        <SwitchRow
          icon="notifications-off-outline"
          label={t('reminders.device.mute')}
          detail={t('reminders.device.muteDetail')}
          value={areRemindersMuted}
          onChange={value => savePreferences({ areRemindersMuted: value })}
        />
      </RowGroup>
      {isOwner && restaurant && <OwnerSettings restaurant={restaurant} />}
    </Screen>
  );
}
