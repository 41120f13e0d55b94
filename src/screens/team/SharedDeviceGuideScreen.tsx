import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SettingsRow } from '../../components/SettingsRow';
import { Text } from '../../components/Text';
import type { StackScreenProps } from '../../navigation/routes';
import { useGetRestaurantQuery } from '../../store/recordsApi';

const STEPS = [
  { key: 'account', icon: 'mail-outline' },
  { key: 'join', icon: 'key-outline' },
  { key: 'enable', icon: 'toggle-outline' },
] as const;

export function SharedDeviceGuideScreen({
  navigation,
}: StackScreenProps<'SharedDeviceGuide'>): ReactElement {
  const { t } = useTranslation();
  const inviteCode = useGetRestaurantQuery().data?.inviteCode ?? '';

  return (
    <Screen title={t('team.sharedDevice.title')}>
      <Text color="textSecondary">{t('team.sharedDevice.introduction')}</Text>
      <RowGroup>
        {STEPS.map(({ key, icon }) => (
          <SettingsRow
            key={key}
            icon={icon}
            label={t(`team.sharedDevice.steps.${key}.title`)}
            detail={t(`team.sharedDevice.steps.${key}.detail`, { inviteCode })}
          />
        ))}
      </RowGroup>
      <Banner tone="warning" message={t('team.sharedDevice.warning')} />
      <Button
        variant="secondary"
        label={t('team.sharedDevice.manageNames')}
        onPress={() => navigation.navigate('Team')}
      />
    </Screen>
  );
}
