import type { Dish } from '@frimas/domain/records/dish';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { useToast } from '../../components/Toast';
import { useSetDishArchivedMutation } from '../../store/menuApi';

export function ArchivedDishCard({ dish }: { dish: Dish }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [setDishArchived] = useSetDishArchivedMutation();

  async function restoreDish(): Promise<void> {
    const { error } = await setDishArchived({
      dishId: dish.id,
      archived: false,
    });
    if (error) {
      showToast(t('common.saveFailed'), 'danger');
    } else {
      showToast(t('menu.archive.restored'));
    }
  }

  return (
    <Card>
      <CardHeader
        icon="archive-outline"
        tone="neutral"
        title={dish.name}
        trailing={
          <Button
            label={t('menu.archive.restore')}
            accessibilityLabel={t('menu.archive.restoreDish', {
              name: dish.name,
            })}
            variant="neutral"
            isCompact
            onPress={restoreDish}
          />
        }
      />
    </Card>
  );
}
