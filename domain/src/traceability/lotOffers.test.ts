import { randomUUID } from 'node:crypto';
import type { Delivery } from '../records/delivery';
import {
  CREATED_AT,
  createDelivery,
  createDish,
  createLotAssignment,
  DISH_ID,
  OWNER_ID,
} from '../testing/factories';
import { createIngredient } from '../testing/ingredients';
import {
  hasSupplierChange,
  listLotOffers,
  listOfferChanges,
  type LotOfferRecords,
} from './lotOffers';

const NOW_MS = Date.parse('2026-03-03T15:00:00Z');
const INGREDIENT_ID = randomUUID();

/** Lot L-2231 of Peanuts, logged on 2026-03-02 at 14:00 UTC. */
const delivery = createDelivery();

function createPeanutDish(ingredientFields = {}, dishFields = {}) {
  const ingredient = createIngredient({
    id: INGREDIENT_ID,
    lotOrOrigin: 'L-1000',
    receivedOn: '2026-02-20',
    ...ingredientFields,
  });
  return createDish({
    id: DISH_ID,
    createdAt: '2026-02-01T14:00:00.000Z',
    ingredients: [ingredient],
    ...dishFields,
  });
}

function createLines(...lots: string[]) {
  return lots.map(lotOrOrigin => ({
    product: 'Peanuts',
    lotOrOrigin,
    quantity: '',
  }));
}

function listOffers(records = {}) {
  return listLotOffers(
    {
      timezone: 'America/Toronto',
      deliveryRows: [delivery],
      dishes: [createPeanutDish()],
      latestAssignments: [],
      ...records,
    },
    NOW_MS,
  );
}

function listOfferedLots(records: Partial<LotOfferRecords>) {
  return listOffers(records).flatMap(({ replacements }) =>
    replacements.map(({ lotOrOrigin }) => lotOrOrigin),
  );
}

test('an offer covers every dish that uses the product', () => {
  const dishes = [
    createPeanutDish({}, { name: 'Pad thai' }),
    createPeanutDish({ name: ' PEANUTS' }, { name: 'Satay' }),
    createPeanutDish({ name: 'Rice' }, { name: 'Congee' }),
  ];

  const [offer] = listOffers({ dishes });

  expect(offer.replacements.map(({ dishName }) => dishName)).toEqual([
    'Pad thai',
    'Satay',
  ]);
});

test.each<[string, Partial<Delivery>]>([
  ['refused', { status: 'refused' }],
  ['older than 14 days', { date: '2026-02-16' }],
  ['dated in the future', { date: '2026-03-04' }],
  ['without a lot', { lines: createLines('') }],
])('a delivery %s is not offered', (_, fields) => {
  expect(
    listOfferedLots({
      deliveryRows: [createDelivery(fields)],
      dishes: [createPeanutDish({ receivedOn: '2026-02-01' })],
    }),
  ).toEqual([]);
});

test('a voided delivery is not offered', () => {
  const correction = createDelivery({ amendsId: delivery.id, isVoid: true });

  expect(listOfferedLots({ deliveryRows: [delivery, correction] })).toEqual([]);
});

test('an archived dish gets no offer', () => {
  const dishes = [createPeanutDish({}, { archived: true })];

  expect(listOfferedLots({ dishes })).toEqual([]);
});

test('a lot received after the delivery is not replaced', () => {
  const dishes = [createPeanutDish({ receivedOn: '2026-03-03' })];

  expect(listOfferedLots({ dishes })).toEqual([]);
});

test('a lot typed after the delivery was logged is not replaced', () => {
  const assignment = createLotAssignment({
    ingredientId: INGREDIENT_ID,
    createdAt: '2026-03-02T16:00:00.000Z',
  });

  expect(listOfferedLots({ latestAssignments: [assignment] })).toEqual([]);
});

test('a backdated delivery does not replace an undated lot typed after its date', () => {
  const assignment = createLotAssignment({
    ingredientId: INGREDIENT_ID,
    createdAt: '2026-02-27T16:00:00.000Z',
  });

  expect(
    listOfferedLots({
      deliveryRows: [createDelivery({ date: '2026-02-25' })],
      dishes: [createPeanutDish({ receivedOn: null })],
      latestAssignments: [assignment],
    }),
  ).toEqual([]);
});

test('a dish created with no lot after the delivery gets the offer', () => {
  const dish = createPeanutDish(
    { lotOrOrigin: '', receivedOn: null },
    { createdAt: '2026-03-03T14:00:00.000Z' },
  );

  expect(listOfferedLots({ dishes: [dish] })).toEqual(['L-2231']);
});

test('the delivery date takes precedence over the order of logging', () => {
  const backdatedDelivery = createDelivery({
    date: '2026-02-27',
    lines: createLines('L-2000'),
    createdAt: '2026-03-03T14:00:00.000Z',
  });

  expect(
    listOfferedLots({ deliveryRows: [delivery, backdatedDelivery] }),
  ).toEqual(['L-2231']);
});

test('the later of two deliveries on one date is offered', () => {
  const laterDelivery = createDelivery({
    lines: createLines('L-3000'),
    createdAt: '2026-03-02T20:00:00.000Z',
  });

  expect(listOfferedLots({ deliveryRows: [delivery, laterDelivery] })).toEqual([
    'L-3000',
  ]);
});

test('two lots of a product in one delivery are offered together', () => {
  const deliveryRows = [createDelivery({ lines: createLines('L-1', 'L-2') })];

  expect(listOfferedLots({ deliveryRows })).toEqual(['L-1, L-2']);
});

test('an applied lot is not offered again', () => {
  const dish = createPeanutDish({
    lotOrOrigin: 'L-2231',
    receivedOn: '2026-03-02',
  });

  expect(listOfferedLots({ dishes: [dish] })).toEqual([]);
});

test('the correction of an applied lot is offered', () => {
  const correction = createDelivery({
    amendsId: delivery.id,
    date: '2026-03-01',
    lines: createLines('L-2213'),
  });
  const assignment = createLotAssignment({
    ingredientId: INGREDIENT_ID,
    deliveryId: delivery.id,
  });

  expect(
    listOfferedLots({
      deliveryRows: [delivery, correction],
      dishes: [
        createPeanutDish({ lotOrOrigin: 'L-2231', receivedOn: '2026-03-02' }),
      ],
      latestAssignments: [assignment],
    }),
  ).toEqual(['L-2213']);
});

test('an offer from another supplier reports the supplier change', () => {
  const [offer] = listOffers({
    deliveryRows: [createDelivery({ supplier: 'Other supplier' })],
  });

  expect(hasSupplierChange(offer)).toBe(true);
});

test('applying an offer links the new lot to its delivery', () => {
  const dishes = [createPeanutDish(), createDish()];
  const [offer] = listOffers({ dishes });

  const changes = listOfferChanges(offer, dishes, {
    assignedBy: OWNER_ID,
    createdAt: CREATED_AT,
    createId: randomUUID,
  });

  expect(changes.map(({ record }) => record)).toMatchObject([
    { ingredients: [{ lotOrOrigin: 'L-2231', receivedOn: '2026-03-02' }] },
    { lotOrOrigin: 'L-2231', deliveryId: delivery.id },
  ]);
});
