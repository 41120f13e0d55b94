import type { Dish } from '@frimas/domain/records/dish';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useToast } from '../../components/Toast';
import { useSetDishArchivedMutation } from '../../store/menuApi';

interface ArchiveDishButtonProps {
  dish: Dish;
  onArchived: () => void;
}

export function ArchiveDishButton({
  dish,
  onArchived,
}: ArchiveDishButtonProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [setDishArchived] = useSetDishArchivedMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function archiveDish(): Promise<void> {
    setIsConfirming(false);
    const { error } = await setDishArchived({
      dishId: dish.id,
      archived: true,
    });
    if (error) {
      showToast(t('common.saveFailed'), 'danger');
    } else {
      showToast(t('menu.archive.archived', { name: dish.name }));
      onArchived();
    }
  }

  return (
    <>
      <Button
        label={t('menu.archive.action')}
        variant="dangerTint"
        icon="archive-outline"
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        isDestructive
        icon="archive-outline"
        title={t('menu.archive.title', { name: dish.name })}
        message={t('menu.archive.message')}
        confirmLabel={t('menu.archive.confirm')}
        onConfirm={archiveDish}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
