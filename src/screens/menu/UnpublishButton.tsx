import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DestructiveButton } from '../../components/DestructiveButton';
import { useToast } from '../../components/Toast';
import { useSetMenuPublishedMutation } from '../../store/menuApi';

export function UnpublishButton({
  onUnpublished,
}: {
  onUnpublished: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [setMenuPublished] = useSetMenuPublishedMutation();

  async function unpublishMenu(): Promise<void> {
    const { error } = await setMenuPublished(false);
    if (error) {
      showToast(t('common.saveFailed'), 'danger');
    } else {
      onUnpublished();
    }
  }

  return (
    <DestructiveButton
      label={t('menu.publication.unpublish')}
      icon="eye-off-outline"
      dialog={{
        title: t('menu.publication.unpublishTitle'),
        message: t('menu.publication.unpublishMessage'),
        confirmLabel: t('menu.publication.unpublishConfirm'),
      }}
      onConfirm={unpublishMenu}
    />
  );
}
