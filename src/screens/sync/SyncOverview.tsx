import { MINUTE_MS } from '@frimas/domain/time/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { describeFailure } from '../../i18n/describeFailure';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { dismissClockSkew } from '../../store/syncApi';
import { selectSyncStatus } from '../../store/syncSlice';
import { useInstantFormatter } from './useInstantFormatter';
import { useSyncSummary } from './useSyncSummary';

export function SyncOverview(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatInstant = useInstantFormatter();
  const summary = useSyncSummary();
  const { lastSyncedAt, clockSkewMs, failure } =
    useAppSelector(selectSyncStatus);

  return (
    <>
      <Card>
        <CardHeader
          icon={summary.icon}
          tone={summary.tone}
          title={summary.text}
          detail={
            lastSyncedAt
              ? t('sync.lastSynced', { dateTime: formatInstant(lastSyncedAt) })
              : undefined
          }
        />
      </Card>
      {failure && (
        <Banner
          icon="cloud-offline-outline"
          message={describeFailure(failure, t)}
        />
      )}
      {clockSkewMs !== null && (
        <Banner
          tone="warning"
          icon="time-outline"
          title={t('sync.clockSkew.title')}
          message={t('sync.clockSkew.message', {
            minutes: Math.round(Math.abs(clockSkewMs) / MINUTE_MS),
          })}
          onDismiss={() => dispatch(dismissClockSkew())}
        />
      )}
    </>
  );
}
