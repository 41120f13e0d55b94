import type { LocalRecord } from '../../database/schema';
import { useListQueuedPublicDishIdsQuery } from '../../store/recallApi';

/** `hidePending`: hidden or archived on this device, but still on the public page. */
export type DishStatus = 'visible' | 'hidePending' | 'hidden' | 'archived';

export function useDishStatusGetter(): (
  dish: LocalRecord<'dish'>,
) => DishStatus {
  const { data: publicDishIds = [] } = useListQueuedPublicDishIdsQuery();
  return ({ id, visible, archived }) => {
    if (visible && !archived) {
      return 'visible';
    }
    if (publicDishIds.includes(id)) {
      return 'hidePending';
    }
    return archived ? 'archived' : 'hidden';
  };
}
