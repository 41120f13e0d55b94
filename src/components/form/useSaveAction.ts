import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../Toast';

interface SaveAction {
  /** Starts a mutation. */
  save: () => Promise<{ error?: unknown }>;
  successMessage: string;
  onSaved?: () => void;
}

/** Returns a function that runs a form's one save and reports its outcome. Later calls are ignored unless it failed. */
export function useSaveAction(): (action: SaveAction) => Promise<void> {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showToast = useToast();
  const isSaveStarted = useRef(false);

  return async ({ save, successMessage, onSaved }) => {
    if (isSaveStarted.current) {
      return;
    }
    isSaveStarted.current = true;
    const { error } = await save();
    if (error) {
      isSaveStarted.current = false;
      haptics.triggerFeedback('error');
      showToast(t('common.saveFailed'), 'danger');
    } else {
      haptics.triggerFeedback('success');
      showToast(successMessage);
      onSaved?.();
    }
  };
}
