import type { Dish } from '@frimas/domain/records/dish';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { useAppSelector } from '../../store/hooks';
import {
  useListDishesQuery,
  useReorderDishesMutation,
} from '../../store/menuApi';
import { selectIsOnline } from '../../store/syncSlice';
import { useAsyncAction } from '../../store/useAsyncAction';
import { DishOrderRow } from './DishOrderRow';

export function DishOrderScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const query = useListDishesQuery();
  const [reorderDishes] = useReorderDishesMutation();
  const [editedOrder, setEditedOrder] = useState<Dish[] | null>(null);
  const dishes =
    editedOrder ?? (query.data ?? []).filter(dish => !dish.archived);
  const { discardDialog, closeScreen } = useDiscardGuard(editedOrder !== null);

  const saveOrder = useAsyncAction(async () => {
    await reorderDishes(dishes.map(({ id }) => id)).unwrap();
    showToast(t('menu.order.saved'));
    closeScreen();
  });

  function moveDish(movedDish: Dish, targetIndex: number): void {
    const nextOrder = dishes.filter(({ id }) => id !== movedDish.id);
    nextOrder.splice(targetIndex, 0, movedDish);
    setEditedOrder(nextOrder);
  }

  return (
    <Screen
      title={t('menu.order.title')}
      isScrollable={false}
      backgroundColor="surface"
      footer={
        <>
          {isOnline ? (
            <FailureBanner failure={saveOrder.failure} />
          ) : (
            <Banner
              tone={saveOrder.failure ? 'danger' : 'warning'}
              icon="cloud-offline-outline"
              message={t('menu.order.offline')}
            />
          )}
          <Button
            label={t('common.save')}
            isDisabled={editedOrder === null}
            isLoading={saveOrder.isPending}
            onPress={saveOrder.run}
          />
        </>
      }
    >
      <QueryContent query={query}>
        {() => (
          <FlashList
            data={dishes}
            keyExtractor={dish => dish.id}
            // The default would scroll after a moved row.
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item, index }) => (
              <DishOrderRow
                name={item.name}
                index={index}
                isLast={index === dishes.length - 1}
                onMove={targetIndex => moveDish(item, targetIndex)}
              />
            )}
          />
        )}
      </QueryContent>
      {discardDialog}
    </Screen>
  );
}
