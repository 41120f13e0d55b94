import { randomUUID } from 'node:crypto';
import type { Delivery } from '../records/delivery';
import type { Dish } from '../records/dish';
import { createDelivery, createDish, DISH_ID } from '../testing/factories';
import { createIngredient } from '../testing/ingredients';
import type { RecordedUse } from './lotUses';
import { indexDeliveries, indexUses } from './recallIndex';
import { isSearchableQuery, searchRecall } from './searchRecall';

const INGREDIENT_ID = randomUUID();
const MARCH_2 = '2026-03-02T14:00:00.000Z';
const MARCH_9 = '2026-03-09T14:00:00.000Z';

function searchRecords(
  query: string,
  {
    deliveries = [],
    uses = [],
    dishes = [],
  }: { deliveries?: Delivery[]; uses?: RecordedUse[]; dishes?: Dish[] },
) {
  const index = {
    deliveries: indexDeliveries(deliveries),
    recordedUsesByDishId: indexUses(uses),
  };
  return searchRecall(index, dishes, query);
}

function createLotDelivery(lotOrOrigin: string, product = 'Peanuts') {
  return createDelivery({ lines: [{ product, lotOrOrigin, quantity: '' }] });
}

function createPhotoDelivery(supplier: string) {
  return createDelivery({ supplier, lines: [], mediaId: randomUUID() });
}

function createAmendment(original: Delivery, replacement: Delivery) {
  return { ...replacement, amendsId: original.id, amendmentReason: 'Typo' };
}

function createLotDish(lotOrOrigin: string, name = 'Peanuts') {
  return createDish({
    id: DISH_ID,
    ingredients: [createIngredient({ id: INGREDIENT_ID, name, lotOrOrigin })],
  });
}

function createUse(
  lotOrOrigin: string,
  startedAt: string,
  fields: Partial<RecordedUse> = {},
) {
  return {
    dishId: DISH_ID,
    ingredientId: INGREDIENT_ID,
    product: 'Peanuts',
    supplier: createIngredient().supplier,
    lotOrOrigin,
    deliveryId: null,
    startedAt,
    endedAt: null,
    ...fields,
  };
}

function listReasons(results: { reason: string }[]) {
  return results.map(({ reason }) => reason);
}

describe('deliveries', () => {
  test.each([
    ['l 2231', 'L-2231'],
    ['L2231', 'l. 22/31'],
    ['L\u20112231', 'L_2231'],
    ['BOEUF hache', 'Bœuf haché'],
    ["ile d'orleans", 'Île d’Orléans'],
    ['100%', 'Jus 100 % pur'],
    ['豆腐', '豆腐'],
  ])('%s matches %s', (query, storedText) => {
    const deliveries = [createLotDelivery(storedText)];

    expect(
      listReasons(searchRecords(query, { deliveries }).deliveries),
    ).toEqual(['match']);
  });

  test.each([
    ['lot L-2231', '2231'],
    ['peanuts 2231', 'L-2231'],
    ['tomates', 'Tomate cerise'],
  ])('%s is similar to %s', (query, storedText) => {
    const deliveries = [createLotDelivery(storedText)];

    expect(
      listReasons(searchRecords(query, { deliveries }).deliveries),
    ).toEqual(['similar']);
  });

  test('% is not a wildcard', () => {
    const deliveries = [createLotDelivery('1005')];

    expect(searchRecords('100%', { deliveries }).deliveries).toEqual([]);
  });

  test('a query of punctuation alone is not searched', () => {
    expect(isSearchableQuery(' -- ')).toBe(false);
  });

  test('a supplier matches its photo-only delivery', () => {
    const deliveries = [createPhotoDelivery('Ferme du Nord')];

    expect(
      listReasons(searchRecords('ferme', { deliveries }).deliveries),
    ).toEqual(['match']);
  });

  test.each([
    ['L-2231', 'match'],
    ['L-2213', 'corrected'],
  ])(
    'after L-2213 is corrected to L-2231, %s has the reason %s',
    (query, expectedReason) => {
      const original = createLotDelivery('L-2213');
      const deliveries = [
        original,
        createAmendment(original, createLotDelivery('L-2231')),
      ];

      expect(
        listReasons(searchRecords(query, { deliveries }).deliveries),
      ).toEqual([expectedReason]);
    },
  );

  test('a voided delivery is still found', () => {
    const original = createDelivery();
    const deliveries = [
      original,
      createAmendment(original, createDelivery({ isVoid: true })),
    ];

    expect(searchRecords('L-2231', { deliveries }).deliveries).toHaveLength(1);
  });

  test.each([
    ['only a photo', createPhotoDelivery('TEST SUPPLIER inc.')],
    [
      'a photo where only another product was typed',
      { ...createLotDelivery('R-1000', 'Rice'), mediaId: randomUUID() },
    ],
    ['a blank lot', createLotDelivery('')],
    ['only an origin', createLotDelivery('Québec')],
  ])(
    'a delivery of the same supplier with %s is possibly affected',
    (_, delivery) => {
      const deliveries = [createDelivery(), delivery];

      expect(
        listReasons(searchRecords('L-2231', { deliveries }).deliveries),
      ).toEqual(['match', 'missingLot']);
    },
  );

  test('a delivery of another lot is not listed', () => {
    const deliveries = [createDelivery(), createLotDelivery('L-3000')];

    expect(searchRecords('L-2231', { deliveries }).deliveries).toHaveLength(1);
  });

  test('a photo-only delivery is unverified when nothing matches', () => {
    const deliveries = [createPhotoDelivery('Ferme du Nord')];

    expect(
      searchRecords('L-2231', { deliveries }).unverifiedDeliveries,
    ).toHaveLength(1);
  });
});

describe('dishes', () => {
  test('a lot with no assignment is in use since the creation of the dish', () => {
    const { dishes } = searchRecords('L-2231', {
      dishes: [createLotDish('L-2231')],
    });

    expect(dishes[0].uses).toMatchObject([
      { startedAt: MARCH_2, endedAt: null },
    ]);
  });

  test('the assignment of a superseded edit does not end the current lot', () => {
    const { dishes } = searchRecords('L-2231', {
      dishes: [createLotDish('L-2231')],
      uses: [
        createUse('L-2231', MARCH_2, { endedAt: MARCH_9 }),
        createUse('L-3000', MARCH_9),
      ],
    });

    expect(dishes[0].uses).toMatchObject([{ endedAt: null }]);
  });

  test('a dish matches the corrected lot of the delivery that it came from', () => {
    const original = createLotDelivery('L-2213');

    const { dishes } = searchRecords('L-2231', {
      deliveries: [original, createAmendment(original, createDelivery())],
      dishes: [createLotDish('L-2213')],
      uses: [createUse('L-2213', MARCH_2, { deliveryId: original.id })],
    });

    expect(listReasons(dishes)).toEqual(['match']);
  });

  test.each(['Peanuts', 'Roasted peanut'])(
    'a dish with another lot of %s is possibly affected',
    ingredientName => {
      const { dishes } = searchRecords('L-2231', {
        deliveries: [createDelivery()],
        dishes: [createLotDish('L-1000', ingredientName)],
      });

      expect(listReasons(dishes)).toEqual(['sameProduct']);
    },
  );

  test('a dish without the product is not listed', () => {
    const { dishes } = searchRecords('L-2231', {
      deliveries: [createDelivery()],
      dishes: [createLotDish('R-1000', 'Rice')],
    });

    expect(dishes).toEqual([]);
  });
});
