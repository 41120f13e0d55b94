import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { SettingsRow } from '../../components/SettingsRow';
import { useStackNavigation } from '../../navigation/stack';

export function TeamSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <>
      <SectionTitle title={t('team.title')} />
      <RowGroup>
        <SettingsRow
          icon="people-outline"
          label={t('team.settingsLabel')}
          detail={t('team.settingsDetail')}
          onPress={() => navigation.navigate('Team')}
        />
        <SettingsRow
          icon="tablet-portrait-outline"
          label={t('team.sharedDevice.title')}
          detail={t('team.sharedDevice.settingsDetail')}
          onPress={() => navigation.navigate('SharedDeviceGuide')}
        />
      </RowGroup>
    </>
  );
}
