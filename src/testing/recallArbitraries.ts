import {
  createDelivery,
  createDish,
  createLotAssignment,
} from '@frimas/domain/testing/factories';
import { createIngredient } from '@frimas/domain/testing/ingredients';
import { addDays } from '@frimas/domain/time/calendar';
import { isSearchableQuery } from '@frimas/domain/traceability/searchRecall';
import fc from 'fast-check';
import { v4 as createUuid } from 'uuid';

const PRODUCTS = [
  'Bœuf haché',
  'boeuf',
  'Tomate',
  'Tomates cerises',
  'Riz',
  '豆腐',
  '𠮷𠮷',
  '🍅',
];
const SUPPLIERS = ['Ferme d’Orléans', 'FERME', 'Océan 100 %', 'JG'];
const LOTS = [
  '',
  'L-2231',
  '2231',
  '02231',
  'l 22',
  '7',
  'Québec',
  'A/310',
  'm²',
];
const INSTANTS = [
  '2026-02-01T14:00:00.000Z',
  '2026-03-02T14:00:00.000Z',
  '2026-03-02T23:59:59.999Z',
  '2026-03-09T00:00:00.000Z',
];
const deliveryIds = Array.from({ length: 5 }, () => createUuid());
const dishIds = [createUuid(), createUuid()];
const ingredientIds = [createUuid(), createUuid()];

const product = fc.constantFrom(...PRODUCTS);
const supplier = fc.constantFrom(...SUPPLIERS);
const lotOrOrigin = fc.constantFrom(...LOTS);
const deliveryFields = fc.record({
  supplier,
  mediaId: fc.constantFrom(null, createUuid()),
  lines: fc.array(
    fc.record({ product, lotOrOrigin, quantity: fc.constant('') }),
    { maxLength: 2 },
  ),
});
const correction = fc.record({
  fields: deliveryFields,
  isVoid: fc.boolean(),
  dayOffset: fc.constantFrom(0, -10, 10),
});
const delivery = fc
  .array(fc.tuple(deliveryFields, fc.array(correction, { maxLength: 1 })), {
    maxLength: deliveryIds.length,
  })
  .map(entries =>
    entries.flatMap(([originalFields, corrections], index) => {
      const id = deliveryIds[index];
      const date = addDays('2026-02-01', index);
      return [
        createDelivery({ ...originalFields, id, date }),
        ...corrections.map(({ fields, isVoid, dayOffset }) =>
          createDelivery({
            ...fields,
            date: addDays(date, dayOffset),
            isVoid,
            amendsId: id,
            amendmentReason: 'Typo',
          }),
        ),
      ];
    }),
  );
const lotAssignment = fc.array(
  fc
    .record({
      dishId: fc.constantFrom(...dishIds),
      ingredientId: fc.constantFrom(...ingredientIds),
      ingredientName: product,
      supplier,
      lotOrOrigin,
      deliveryId: fc.constantFrom(null, ...deliveryIds),
      isRemoval: fc.constantFrom(false, false, true),
      createdAt: fc.constantFrom(...INSTANTS),
      receivedAt: fc.constantFrom(null, ...INSTANTS),
    })
    .map(createLotAssignment),
);
const ingredients = fc
  .array(fc.record({ name: product, supplier, lotOrOrigin }), {
    maxLength: ingredientIds.length,
  })
  .map(entries =>
    entries.map((fields, index) =>
      createIngredient({ ...fields, id: ingredientIds[index] }),
    ),
  );
const dish = fc.tuple(
  ...dishIds.map((id, sortOrder) =>
    ingredients.map(list => createDish({ id, sortOrder, ingredients: list })),
  ),
);

export const recallRecordsArbitrary = fc.record({
  delivery,
  lotAssignment,
  dish,
});

export const recallQueryArbitrary = fc
  .array(
    fc.constantFrom(...PRODUCTS, ...SUPPLIERS, ...LOTS, 'lot', '31', 'orle'),
    { minLength: 1, maxLength: 2 },
  )
  .map(words => words.join(' '))
  .filter(isSearchableQuery);
