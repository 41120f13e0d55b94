import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { FailureBanner } from '../../components/FailureBanner';
import { Text } from '../../components/Text';
import type { OutboxEntry } from '../../database/outbox';
import {
  useDiscardRecordMutation,
  useRetryRecordMutation,
} from '../../store/syncApi';
import { ChangeHeader } from './ChangeHeader';

interface FailedRecordCardProps {
  entry: OutboxEntry;
}

export function FailedRecordCard({
  entry: { change, errorCode, queuedAt },
}: FailedRecordCardProps): ReactElement {
  const { t } = useTranslation();
  const [retryRecord, retryState] = useRetryRecordMutation();
  const [discardRecord, discardState] = useDiscardRecordMutation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const recordKey = { entityType: change.entityType, id: change.record.id };
  const header = (
    <ChangeHeader change={change} tone="danger" queuedAt={queuedAt} />
  );

  return (
    <Card
      footer={
        <>
          <Button
            isCompact
            variant="dangerTint"
            label={t('sync.discard.action')}
            onPress={() => setIsConfirmingDiscard(true)}
            style={styles.button}
          />
          <Button
            isCompact
            variant="neutral"
            label={t('common.retry')}
            isLoading={retryState.isLoading}
            onPress={() => retryRecord(recordKey)}
            style={styles.button}
          />
        </>
      }
    >
      {header}
      {errorCode && (
        <Text variant="detail" color="danger">
          {t(`errors.rejected.${errorCode}`)}
        </Text>
      )}
      <FailureBanner failure={retryState.error} />
      <Dialog
        isVisible={isConfirmingDiscard}
        isDestructive
        title={t('sync.discard.title')}
        message={t('sync.discard.message')}
        confirmLabel={t('sync.discard.confirm')}
        isLoading={discardState.isLoading}
        onConfirm={() => discardRecord(recordKey)}
        onCancel={() => setIsConfirmingDiscard(false)}
      >
        {header}
        <FailureBanner failure={discardState.error} />
      </Dialog>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
