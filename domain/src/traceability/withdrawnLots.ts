import { groupCorrections } from '../corrections/resolveCorrections';
import type { Delivery } from '../records/delivery';
import type { Dish, Ingredient } from '../records/dish';
import type { LotAssignment } from '../records/lotAssignment';
import { getDeliveredLot } from './lotOffers';
import { getSearchKey } from './searchKey';

type WithdrawalReason = 'voided' | 'refused' | 'corrected';

/** A lot that a dish still shows, although the delivery that it was applied from no longer supplies it. */
export interface WithdrawnLot {
  /** The id of the lot's assignment. */
  id: string;
  dishId: string;
  dishName: string;
  ingredient: Ingredient;
  reason: WithdrawalReason;
}

interface WithdrawnLotRecords {
  dishes: readonly Dish[];
  /** The latest assignment of each ingredient. */
  latestAssignments: readonly LotAssignment[];
  /** The deliveries that `latestAssignments` name, each with all its corrections. */
  deliveryRows: readonly Delivery[];
}

function getWithdrawalReason(
  delivery: Delivery,
  { name, lotOrOrigin }: Ingredient,
): WithdrawalReason | null {
  if (delivery.isVoid) {
    return 'voided';
  }
  if (delivery.status === 'refused') {
    return 'refused';
  }
  const deliveredKey = getSearchKey(getDeliveredLot(delivery, name));
  return deliveredKey.includes(getSearchKey(lotOrOrigin)) ? null : 'corrected';
}

export function listWithdrawnLots({
  dishes,
  latestAssignments,
  deliveryRows,
}: WithdrawnLotRecords): WithdrawnLot[] {
  const deliveriesById = new Map<string | null, Delivery>(
    groupCorrections(deliveryRows).map(({ original, current }) => [
      original.id,
      current,
    ]),
  );

  function findWithdrawnLot(
    dish: Dish,
    ingredient: Ingredient,
  ): WithdrawnLot | null {
    const assignment = latestAssignments.find(
      ({ dishId, ingredientId, lotOrOrigin }) =>
        dishId === dish.id &&
        ingredientId === ingredient.id &&
        lotOrOrigin === ingredient.lotOrOrigin,
    );
    const delivery = assignment && deliveriesById.get(assignment.deliveryId);
    if (!assignment || !delivery) {
      return null;
    }
    const reason = getWithdrawalReason(delivery, ingredient);
    return (
      reason && {
        id: assignment.id,
        dishId: dish.id,
        dishName: dish.name,
        ingredient,
        reason,
      }
    );
  }

  return dishes
    .filter(dish => !dish.archived)
    .flatMap(dish =>
      dish.ingredients.flatMap(
        ingredient => findWithdrawnLot(dish, ingredient) ?? [],
      ),
    );
}
