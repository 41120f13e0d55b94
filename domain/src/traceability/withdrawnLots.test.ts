import type { Delivery } from '../records/delivery';
import type { Dish } from '../records/dish';
import {
  createDelivery,
  createDish,
  createLotAssignment,
  DISH_ID,
} from '../testing/factories';
import { createIngredient } from '../testing/ingredients';
import { listWithdrawnLots } from './withdrawnLots';

/** Lot L-2231 of Peanuts. */
const delivery = createDelivery();
const ingredient = createIngredient({ lotOrOrigin: 'L-2231' });
const assignment = createLotAssignment({
  ingredientId: ingredient.id,
  lotOrOrigin: 'L-2231',
  deliveryId: delivery.id,
});

function listReasons(
  correctedFields: Partial<Delivery>,
  dishFields: Partial<Dish> = {},
) {
  return listWithdrawnLots({
    dishes: [
      createDish({ id: DISH_ID, ingredients: [ingredient], ...dishFields }),
    ],
    latestAssignments: [assignment],
    deliveryRows: [
      delivery,
      createDelivery({ amendsId: delivery.id, ...correctedFields }),
    ],
  }).map(({ reason }) => reason);
}

test.each<[Partial<Delivery>, string[]]>([
  [{ isVoid: true }, ['voided']],
  [{ status: 'refused' }, ['refused']],
  [
    { lines: [{ product: 'Peanuts', lotOrOrigin: '', quantity: '' }] },
    ['corrected'],
  ],
  [
    { lines: [{ product: 'Rice', lotOrOrigin: 'L-2231', quantity: '' }] },
    ['corrected'],
  ],
  [{ note: 'Two boxes' }, []],
])('the correction %j gives the reasons %j', (correctedFields, expected) => {
  expect(listReasons(correctedFields)).toEqual(expected);
});

test('a lot that the dish has replaced is not listed', () => {
  const ingredients = [{ ...ingredient, lotOrOrigin: 'L-3000' }];

  expect(listReasons({ isVoid: true }, { ingredients })).toEqual([]);
});

test('the lot of an archived dish is not listed', () => {
  expect(listReasons({ isVoid: true }, { archived: true })).toEqual([]);
});
