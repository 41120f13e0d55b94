import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SettingsRow } from '../../components/SettingsRow';
import { Text } from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { useStackNavigation } from '../../navigation/stack';
import { useAppSelector } from '../../store/hooks';
import { selectIsOwner } from '../../store/sessionSlice';
import { SignOutButton } from '../auth/SignOutButton';
import { RemindersSettingsRow } from '../reminders/RemindersSettingsRow';
import { useSyncSummary } from '../sync/useSyncSummary';
import { SharedDeviceSwitch } from '../team/SharedDeviceSwitch';
import { LanguageSelector } from './LanguageSelector';
import { ProfileCard } from './ProfileCard';
import { RestaurantSettings } from './RestaurantSettings';
import { TeamSettings } from './TeamSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { deviceInfo } = useServices();
  const isOwner = useAppSelector(selectIsOwner);
  const syncSummary = useSyncSummary();

  return (
    <Screen title={t('common.tabs.settings')}>
      <ProfileCard />
      {isOwner && <RestaurantSettings />}
      {isOwner && <TeamSettings />}
      <SectionTitle title={t('settings.application')} />
      <RowGroup>
        <RemindersSettingsRow />
        {!isOwner && <SharedDeviceSwitch />}
        <SettingsRow
          icon={syncSummary.icon}
          tone={syncSummary.tone}
          label={t('sync.title')}
          detail={syncSummary.text}
          onPress={() => navigation.navigate('Sync')}
        />
        <SettingsRow
          icon="book-outline"
          label={t('references.title')}
          detail={t('references.settingsDetail')}
          onPress={() => navigation.navigate('References')}
        />
      </RowGroup>
      <SectionTitle title={t('settings.language')} />
      <LanguageSelector />
      <SignOutButton variant="dangerTint" />
      <Text variant="caption" color="textSecondary" align="center">
        {t('settings.version', { version: deviceInfo.appVersion })}
      </Text>
    </Screen>
  );
}
