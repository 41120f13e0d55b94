import { MINUTE_MS } from '@frimas/domain/time/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useNowMs } from '../../context/useNowMs';
import { useAppSelector } from '../../store/hooks';
import { selectSyncStatus } from '../../store/syncSlice';
import { useInstantFormatter } from '../sync/useInstantFormatter';

const MAX_SYNC_AGE_MS = 15 * MINUTE_MS;

/** Warns that records from other devices may be missing. */
export function StaleDataBanner(): ReactElement | null {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const formatInstant = useInstantFormatter();
  const { isOnline, failure, lastSyncedAt } = useAppSelector(selectSyncStatus);
  const isRecent =
    lastSyncedAt !== null && nowMs - Date.parse(lastSyncedAt) < MAX_SYNC_AGE_MS;

  if (isOnline && failure === null && isRecent) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={t('recall.stale.title')}
      message={
        lastSyncedAt === null
          ? t('recall.stale.neverSynced')
          : t('recall.stale.message', { time: formatInstant(lastSyncedAt) })
      }
    />
  );
}
