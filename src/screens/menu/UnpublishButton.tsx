import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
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
  const [isConfirming, setIsConfirming] = useState(false);

  async function unpublishMenu(): Promise<void> {
    setIsConfirming(false);
    const { error } = await setMenuPublished(false);
    if (error) {
      showToast(t('common.saveFailed'), 'danger');
    } else {
      onUnpublished();
    }
  }

  return (
    <>
      <Button
        label={t('menu.publication.unpublish')}
        variant="dangerTint"
        icon="eye-off-outline"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        isDestructive
        icon="eye-off-outline"
        title={t('menu.publication.unpublishTitle')}
        message={t('menu.publication.unpublishMessage')}
        confirmLabel={t('menu.publication.unpublishConfirm')}
        onConfirm={unpublishMenu}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
