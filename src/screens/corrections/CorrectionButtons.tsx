import type { HistoryEntry } from '@frimas/domain/history/historyEntry';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Dialog } from '../../components/Dialog';
import { FailureBanner } from '../../components/FailureBanner';
import { useNowMs } from '../../context/useNowMs';
import { useStackNavigation } from '../../navigation/stack';
import { useAsyncAction } from '../../store/useAsyncAction';
import { useCorrection } from './useCorrection';

/** The actions of HistoryEntry. */
export function CorrectionButtons({
  entry,
}: {
  entry: HistoryEntry;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const nowMs = useNowMs();
  const { needsReason, submitCorrection } = useCorrection(entry);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const entryKey = { entityType: entry.entityType, id: entry.id };

  const deletion = useAsyncAction(async () => {
    setIsDialogVisible(false);
    if ((await submitCorrection({ isVoid: true })) === 'saved') {
      navigation.goBack();
    }
  });

  function askForReason(isVoid: boolean): void {
    navigation.navigate('CorrectionReason', { entryKey, fields: { isVoid } });
  }

  if (entry.current.isVoid) {
    return (
      <Button
        variant="secondary"
        label={t('corrections.restore')}
        onPress={() => askForReason(false)}
      />
    );
  }
  return (
    <>
      <FailureBanner failure={deletion.failure} />
      <ButtonRow>
        {needsReason({ isVoid: true }, nowMs) ? (
          <Button
            variant="dangerTint"
            label={t('corrections.void')}
            onPress={() => askForReason(true)}
          />
        ) : (
          <Button
            variant="dangerTint"
            label={t('common.delete')}
            onPress={() => setIsDialogVisible(true)}
          />
        )}

        <Button
          label={t(
            needsReason({}, nowMs) ? 'corrections.amend' : 'common.edit',
          )}
          onPress={() => navigation.navigate('Correction', entryKey)}
        />
      </ButtonRow>
      <Dialog
        isVisible={isDialogVisible}
        isDestructive
        icon="trash-outline"
        title={t('corrections.deletion.title')}
        message={t('corrections.deletion.message')}
        confirmLabel={t('common.delete')}
        onConfirm={deletion.run}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
