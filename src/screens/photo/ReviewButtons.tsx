import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import type { ReadingEntry } from '../readings/useReadingEntry';
import type { ReadingPhoto } from './useReadingPhoto';

export interface PhotoReadProps {
  photo: ReadingPhoto;
  entry: ReadingEntry;
  /** Submits the entry, so that a confirmed value gets the same question and corrective action as a typed one. */
  onSave: () => void;
  onSaveAndNext?: () => void;
}

/** The bottom row keeps its position in every state, so that a press meant for manual entry cannot confirm a proposal. */
export function ReviewButtons({
  photo,
  entry,
  onSave,
  onSaveAndNext,
}: PhotoReadProps): ReactElement {
  const { t } = useTranslation();
  const { readState, setStep } = photo;
  const hasTypedValue = entry.form.getValues('valueText') !== '';
  const retakeButton = (
    <Button
      variant="neutral"
      label={t('photo.read.retake')}
      accessibilityLabel={t('photo.retake')}
      onPress={() => setStep('camera')}
    />
  );

  if (readState.status !== 'proposed') {
    return (
      <ButtonRow>
        {retakeButton}
        <Button
          variant={readState.status === 'failed' ? 'primary' : 'secondary'}
          label={t('photo.read.enterManually')}
          onPress={() => setStep(null)}
        />
      </ButtonRow>
    );
  }

  const proposedText = String(readState.proposal.valueC);

  function applyProposal(): void {
    entry.form.setValue('valueText', proposedText, { shouldDirty: true });
    photo.acceptProposal();
    setStep(null);
  }

  function confirmProposal(submitEntry: () => void): void {
    applyProposal();
    submitEntry();
  }

  return (
    <>
      <ButtonRow isSingleRow>
        <Button
          variant={onSaveAndNext ? 'secondary' : 'primary'}
          label={t('common.confirm')}
          onPress={() => confirmProposal(onSave)}
        />
        {onSaveAndNext && (
          <Button
            label={t('photo.read.confirmAndNext')}
            onPress={() => confirmProposal(onSaveAndNext)}
          />
        )}
      </ButtonRow>
      <ButtonRow>
        {retakeButton}
        {hasTypedValue ? (
          <Button
            variant="neutral"
            label={t('photo.read.keepTyped')}
            onPress={() => setStep(null)}
          />
        ) : (
          <Button
            variant="neutral"
            label={t('photo.read.editValue')}
            onPress={applyProposal}
          />
        )}
      </ButtonRow>
    </>
  );
}
