import type { CorrectedFields } from '@frimas/domain/corrections/buildCorrection';
import type { HistoryEntry } from '@frimas/domain/history/historyEntry';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useToast } from '../../components/Toast';
import { useCorrection } from './useCorrection';

interface CorrectionForm {
  /** Saves `fields` and closes the form, or opens CorrectionReason over it. It rejects when the save fails. */
  saveFields: (fields: CorrectedFields) => Promise<'deferred' | void>;
  discardDialog: ReactElement | null;
}

/** For a form, opened from HistoryEntry, that starts with the entry's current values. */
export function useCorrectionForm(
  entry: HistoryEntry,
  isDirty: boolean,
): CorrectionForm {
  const { t } = useTranslation();
  const showToast = useToast();
  const { submitCorrection } = useCorrection(entry);
  // CorrectionReason removes this form after saving it, while the form is not focused.
  const { discardDialog, closeScreen } = useDiscardGuard(
    useIsFocused() && isDirty,
  );

  async function saveFields(
    fields: CorrectedFields,
  ): Promise<'deferred' | void> {
    if (!isDirty && !entry.current.isVoid) {
      showToast(t('corrections.unchanged'));
    } else if ((await submitCorrection(fields)) === 'deferred') {
      return 'deferred';
    }
    closeScreen();
  }

  return { saveFields, discardDialog };
}
