import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OutboxEntry } from '../../database/outbox';
import {
  useDiscardRecordMutation,
  useRetryRecordMutation,
} from '../../store/syncApi';
import { ChangeHeader } from './ChangeHeader';
import { FailedItemCard } from './FailedItemCard';

interface FailedRecordCardProps {
  entry: OutboxEntry;
}

export function FailedRecordCard({
  entry: { change, errorCode, queuedAt },
}: FailedRecordCardProps): ReactElement {
  const { t } = useTranslation();
  const [retryRecord] = useRetryRecordMutation();
  const [discardRecord] = useDiscardRecordMutation();
  const recordKey = { entityType: change.entityType, id: change.record.id };

  return (
    <FailedItemCard
      header={
        <ChangeHeader change={change} tone="danger" queuedAt={queuedAt} />
      }
      reason={errorCode && t(`errors.rejected.${errorCode}`)}
      discardTexts={{
        title: t('sync.discard.title'),
        message: t('sync.discard.message'),
        confirmLabel: t('sync.discard.confirm'),
      }}
      onRetry={() => retryRecord(recordKey).unwrap()}
      onDiscard={() => discardRecord(recordKey).unwrap()}
    />
  );
}
