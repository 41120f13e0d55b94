import type { WithdrawnLot } from '@frimas/domain/traceability/withdrawnLots';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useStackNavigation } from '../../navigation/stack';
import { useListWithdrawnLotsQuery } from '../../store/deliveriesApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectPreferences,
  updatePreferences,
} from '../../store/preferencesSlice';
import { selectIsOwner } from '../../store/sessionSlice';

/** Shows the owner, one at a time, the lots that a dish still shows after their delivery was voided, refused or corrected. */
export function WithdrawnLotNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const isOwner = useAppSelector(selectIsOwner);
  const { dismissedWithdrawnLotIds } = useAppSelector(selectPreferences);
  const { currentData: allLots = [] } = useListWithdrawnLotsQuery(undefined, {
    skip: !isOwner,
  });

  function isDismissed({ id }: WithdrawnLot): boolean {
    return dismissedWithdrawnLotIds.includes(id);
  }

  function dismissLot(lot: WithdrawnLot): void {
    // Keeping only current lots bounds the stored list.
    const ids = [...allLots.filter(isDismissed), lot].map(({ id }) => id);
    dispatch(updatePreferences({ dismissedWithdrawnLotIds: ids }));
  }

  const lots = allLots.filter(lot => !isDismissed(lot));
  const [firstLot] = lots;
  if (!firstLot) {
    return null;
  }
  const { dishId, dishName, ingredient, reason } = firstLot;
  return (
    <Banner
      tone="warning"
      title={t('deliveries.withdrawn.title', { count: lots.length })}
      message={t(`deliveries.withdrawn.${reason}`, {
        dishName,
        product: ingredient.name,
        lot: ingredient.lotOrOrigin,
      })}
      action={{
        label: t('deliveries.withdrawn.action'),
        onPress: () => navigation.navigate('DishEdit', { dishId }),
      }}
      onDismiss={() => dismissLot(firstLot)}
    />
  );
}
