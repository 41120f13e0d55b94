import type { Dish } from '@frimas/domain/records/dish';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DestructiveButton } from '../../components/DestructiveButton';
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

  async function archiveDish(): Promise<void> {
    await runSave({
      save: () => setDishArchived({ dishId: dish.id, archived: true }),
      successMessage: t('menu.archive.archived', { name: dish.name }),
      onSaved: onArchived,
    });
  }

  return (
    <DestructiveButton
      label={t('menu.archive.action')}
      icon="archive-outline"
      dialog={{
        title: t('menu.archive.title', { name: dish.name }),
        message: t('menu.archive.message'),
        confirmLabel: t('menu.archive.confirm'),
      }}
      onConfirm={archiveDish}
    />
  );
}
