import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { FailureBanner } from '../../components/FailureBanner';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../store/useAsyncAction';

interface FailedItemCardProps {
  header: ReactElement;
  reason: string | null;
  discardTexts: { title: string; message: string; confirmLabel: string };
  onRetry: () => Promise<unknown>;
  onDiscard: () => Promise<unknown>;
}

/** A record or photo that the server refused, with Retry and a confirmed Discard. */
export function FailedItemCard({
  header,
  reason,
  discardTexts,
  onRetry,
  onDiscard,
}: FailedItemCardProps): ReactElement {
  const { t } = useTranslation();
  const retryAction = useAsyncAction(onRetry);
  const discardAction = useAsyncAction(onDiscard);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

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
            isLoading={retryAction.isPending}
            onPress={retryAction.run}
            style={styles.button}
          />
        </>
      }
    >
      {header}
      {reason !== null && (
        <Text variant="detail" color="danger">
          {reason}
        </Text>
      )}
      <FailureBanner failure={retryAction.failure} />
      <Dialog
        {...discardTexts}
        isVisible={isConfirmingDiscard}
        isDestructive
        isLoading={discardAction.isPending}
        onConfirm={discardAction.run}
        onCancel={() => setIsConfirmingDiscard(false)}
      >
        {header}
        <FailureBanner failure={discardAction.failure} />
      </Dialog>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
