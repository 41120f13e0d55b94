import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../Dialog';

interface DiscardChangesDialogProps {
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardChangesDialog({
  onConfirm,
  onCancel,
}: DiscardChangesDialogProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Dialog
      isDestructive
      title={t('common.discardChanges.title')}
      message={t('common.discardChanges.message')}
      confirmLabel={t('common.discardChanges.confirm')}
      cancelLabel={t('common.discardChanges.cancel')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
