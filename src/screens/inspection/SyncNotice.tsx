import { formatDateTime } from '@frimas/domain/format/dateTime';
import { HOUR_MS } from '@frimas/domain/time/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { IconText } from '../../components/IconText';
import { useNowMs } from '../../context/useNowMs';
import { useLocale } from '../../i18n/useLocale';
import { useAppSelector } from '../../store/hooks';
import { selectSyncStatus } from '../../store/syncSlice';

const STALE_SYNC_AGE_MS = HOUR_MS;

/** States how recent this device's copy of the logbook is. */
export function SyncNotice({ timezone }: { timezone: string }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const nowMs = useNowMs();
  const { lastSyncedAt } = useAppSelector(selectSyncStatus);
  const syncText = lastSyncedAt
    ? t('inspection.lastSync', {
        time: formatDateTime(Date.parse(lastSyncedAt), timezone, locale),
      })
    : t('inspection.notSynced');

  return lastSyncedAt &&
    nowMs - Date.parse(lastSyncedAt) < STALE_SYNC_AGE_MS ? (
    <IconText icon="cloud-done-outline" text={syncText} />
  ) : (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={syncText}
      message={t('inspection.staleWarning')}
    />
  );
}
