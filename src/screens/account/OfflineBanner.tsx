import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/syncSlice';

/** While the device is offline, shows `message`, which names the actions that need the server. */
export function OfflineBanner({
  message,
}: {
  message: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  return isOnline ? null : (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={t('account.offlineTitle')}
      message={message}
    />
  );
}
