import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updatePreferences } from '../../store/preferencesSlice';
import { selectIsSharedDevice } from '../../store/selectIsSharedDevice';

export function SharedDeviceSwitch(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSharedDevice = useAppSelector(selectIsSharedDevice);
  return (
    <SwitchRow
      icon="tablet-portrait-outline"
      label={t('team.sharedDevice.title')}
      detail={t('team.sharedDevice.switchDetail')}
      value={isSharedDevice}
      onChange={value => dispatch(updatePreferences({ isSharedDevice: value }))}
    />
  );
}
