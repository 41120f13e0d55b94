import type { Dish } from '@frimas/domain/records/dish';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useToast } from '../../components/Toast';
import { useStackNavigation } from '../../navigation/stack';
import { useSetMenuPublishedMutation } from '../../store/menuApi';

/** Publishes the menu and opens its QR code, after pointing out the dishes that declare no allergen. */
export function PublishButton({
  visibleDishes,
}: {
  visibleDishes: Dish[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const [setMenuPublished, { isLoading }] = useSetMenuPublishedMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const undeclaredDishes = visibleDishes.filter(
    dish => dish.allergens.length === 0,
  );

  async function publishMenu(): Promise<void> {
    setIsConfirming(false);
    const { error } = await setMenuPublished(true);
    if (error) {
      showToast(t('common.saveFailed'), 'danger');
    } else {
      navigation.navigate('MenuQrCode');
    }
  }

  function openDish(dishId: string): void {
    setIsConfirming(false);
    navigation.navigate('DishEdit', { dishId });
  }

  return (
    <>
      <Button
        label={t('menu.publication.publish')}
        icon="qr-code-outline"
        isLoading={isLoading}
        onPress={
          undeclaredDishes.length > 0
            ? () => setIsConfirming(true)
            : publishMenu
        }
      />
      <Dialog
        isVisible={isConfirming}
        title={t('menu.publication.warningTitle', {
          count: undeclaredDishes.length,
        })}
        message={t('menu.publication.warningMessage')}
        confirmLabel={t('menu.publication.publishAnyway')}
        onConfirm={publishMenu}
        onCancel={() => setIsConfirming(false)}
      >
        <RowGroup>
          {undeclaredDishes.map(dish => (
            <SettingsRow
              key={dish.id}
              icon="help-circle-outline"
              tone="warning"
              label={dish.name}
              onPress={() => openDish(dish.id)}
            />
          ))}
        </RowGroup>
      </Dialog>
    </>
  );
}
