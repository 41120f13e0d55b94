import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { selectSessionStatus } from '../../store/sessionSlice';
import {
  useGetOutboxCountsQuery,
  useListSupersededEditsQuery,
} from '../../store/syncApi';
import { selectSyncStatus } from '../../store/syncSlice';

interface SyncNotice {
  tone: 'warning' | 'danger';
  message: string;
  /** The screen where the user resolves it. */
  routeName: 'SignIn' | 'Sync';
}

/** Returns the highest-priority sync problem that needs the user, if any. */
export function useSyncNotice(): SyncNotice | null {
  const { t } = useTranslation();
  const sessionStatus = useAppSelector(selectSessionStatus);
  const { clockSkewMs } = useAppSelector(selectSyncStatus);
  const failedCount = useGetOutboxCountsQuery().data?.failedCount ?? 0;
  const supersededCount = useListSupersededEditsQuery().data?.length ?? 0;

  if (sessionStatus === 'sessionExpired') {
    return {
      tone: 'warning',
      message: t('sync.statusBar.sessionExpired'),
      routeName: 'SignIn',
    };
  }
  if (failedCount > 0) {
    return {
      tone: 'danger',
      message: t('sync.summary.failed', { count: failedCount }),
      routeName: 'Sync',
    };
  }
  if (supersededCount > 0) {
    return {
      tone: 'warning',
      message: t('sync.statusBar.superseded', { count: supersededCount }),
      routeName: 'Sync',
    };
  }
  if (clockSkewMs !== null) {
    return {
      tone: 'warning',
      message: t('sync.clockSkew.title'),
      routeName: 'Sync',
    };
  }
  return null;
}
