import type { Dish } from '@frimas/domain/records/dish';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useSaveAction } from '../../components/form/useSaveAction';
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
  const runSave = useSaveAction();
  const [setDishArchived] = useSetDishArchivedMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function archiveDish(): Promise<void> {
    setIsConfirming(false);
    await runSave({
      save: () => setDishArchived({ dishId: dish.id, archived: true }),
      successMessage: t('menu.archive.archived', { name: dish.name }),
      onSaved: onArchived,
    });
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
