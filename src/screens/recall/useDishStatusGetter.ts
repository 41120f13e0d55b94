import { isDishPublic } from '@frimas/domain/records/dish';
import type { LocalRecord } from '../../database/schema';
import { useListQueuedPublicDishIdsQuery } from '../../store/recallApi';

/** `hidePending`: hidden or archived on this device, but still on the public page. */
export type DishStatus = 'visible' | 'hidePending' | 'hidden' | 'archived';

export function useDishStatusGetter(): (
  dish: LocalRecord<'dish'>,
) => DishStatus {
  const { data: publicDishIds = [] } = useListQueuedPublicDishIdsQuery();
  return dish => {
    if (isDishPublic(dish)) {
      return 'visible';
    }
    if (publicDishIds.includes(dish.id)) {
      return 'hidePending';
    }
    return dish.archived ? 'archived' : 'hidden';
  };
}
