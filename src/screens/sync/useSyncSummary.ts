import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { useAppSelector } from '../../store/hooks';
import { useGetOutboxCountsQuery } from '../../store/syncApi';
import { selectSyncStatus } from '../../store/syncSlice';
import type { Tone } from '../../theme/colors';

interface SyncSummary {
  icon: IconName;
  tone: Tone;
  text: string;
}

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const { isOnline, failure } = useAppSelector(selectSyncStatus);
  const { data: counts } = useGetOutboxCountsQuery();

  if (!counts) {
    return {
      icon: 'cloud-outline',
      tone: 'neutral',
      text: t('common.loading'),
    };
  }
  if (counts.failedCount > 0) {
    return {
      icon: 'alert-circle-outline',
      tone: 'danger',
      text: t('sync.summary.failed', { count: counts.failedCount }),
    };
  }
  if (counts.pendingCount > 0) {
    return {
      icon: 'cloud-upload-outline',
      tone: 'warning',
      text: t('sync.summary.pending', { count: counts.pendingCount }),
    };
  }
  // Other devices may have records that this one has not pulled.
  if (!isOnline || failure) {
    return {
      icon: 'cloud-offline-outline',
      tone: 'neutral',
      text: t('sync.summary.nothingPending'),
    };
  }
  return {
    icon: 'cloud-done-outline',
    tone: 'success',
    text: t('sync.summary.synced'),
  };
}
