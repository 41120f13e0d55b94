import { sortDishes } from '@frimas/domain/menu/menuOrder';
import type { EntityType, RecordByType } from '@frimas/domain/records/entities';
import type { LotAssignment } from '@frimas/domain/records/lotAssignment';
import {
  createDelivery,
  createDish,
  createLotAssignment,
  DISH_ID,
} from '@frimas/domain/testing/factories';
import { createIngredient } from '@frimas/domain/testing/ingredients';
import { addDays } from '@frimas/domain/time/calendar';
import { buildRecallIndex } from '@frimas/domain/traceability/recallIndex';
import {
  isSearchableQuery,
  searchRecall,
} from '@frimas/domain/traceability/searchRecall';
import fc from 'fast-check';
import { v4 as createUuid } from 'uuid';
import { createOwnerDevice } from '../testing/testDevice';
import { listRecordedUses } from './lotUses';
import { searchStoredLots } from './recallSearch';
import { listRecords, upsertRecords } from './records';
import type { Database } from './schema';

const INGREDIENT_ID = createUuid();
const MARCH_2 = '2026-03-02T14:00:00.000Z';
const MARCH_9 = '2026-03-09T14:00:00.000Z';

let database: Database;

beforeEach(async () => {
  ({ database } = (await createOwnerDevice()).runtime);
});

async function replaceRecords(recordsByType: {
  [Type in EntityType]?: RecordByType[Type][];
}) {
  for (const entityType of Object.keys(recordsByType) as EntityType[]) {
    const records = recordsByType[entityType] ?? [];
    await database.deleteFrom(entityType).execute();
    await upsertRecords(database, entityType, records, 'synced');
  }
}

function searchLots(query: string, limit = 100) {
  return searchStoredLots(database, { query, limit });
}

function createLotDish(lotOrOrigin: string) {
  const ingredients = [createIngredient({ id: INGREDIENT_ID, lotOrOrigin })];
  return createDish({ id: DISH_ID, ingredients });
}

function createAssignment(
  lotOrOrigin: string,
  createdAt: string,
  fields: Partial<LotAssignment> = {},
) {
  return createLotAssignment({
    ingredientId: INGREDIENT_ID,
    lotOrOrigin,
    createdAt,
    ...fields,
  });
}

function createLotDelivery(lotOrOrigin: string, date: string) {
  const lines = [{ product: 'Peanuts', lotOrOrigin, quantity: '' }];
  return createDelivery({ lines, date });
}

test('l 2231 finds the period of use of the former lot L-2231', async () => {
  await replaceRecords({
    dish: [createLotDish('L-3000')],
    lotAssignment: [
      createAssignment('L-3000', MARCH_9),
      createAssignment('L-2231', MARCH_2),
    ],
  });

  expect((await searchLots('l 2231')).dishes).toMatchObject([
    { reason: 'match', uses: [{ startedAt: MARCH_2, endedAt: MARCH_9 }] },
  ]);
});

test('the lot of an archived dish ends at its removal', async () => {
  await replaceRecords({
    dish: [{ ...createLotDish('L-2231'), archived: true }],
    lotAssignment: [
      createAssignment('L-2231', MARCH_2),
      createAssignment('L-2231', MARCH_9, { isRemoval: true }),
    ],
  });

  expect((await searchLots('L-2231')).dishes).toMatchObject([
    { uses: [{ endedAt: MARCH_9 }] },
  ]);
});

test('a use from a fast clock starts at its receivedAt', async () => {
  await replaceRecords({
    dish: [createLotDish('L-2231')],
    lotAssignment: [
      createAssignment('L-2231', MARCH_9, { receivedAt: MARCH_2 }),
    ],
  });

  expect((await searchLots('L-2231')).dishes).toMatchObject([
    { uses: [{ startedAt: MARCH_2 }] },
  ]);
});

test('a pasted notice of 2,000 words finds the lot that it names', async () => {
  await replaceRecords({
    delivery: [createLotDelivery('L-2231', '2026-03-02')],
  });

  const { deliveries } = await searchLots(`${'word '.repeat(2000)} L-2231`);

  expect(deliveries).toHaveLength(1);
});

describe('with more candidates than limit', () => {
  beforeEach(() =>
    replaceRecords({
      delivery: [
        createLotDelivery('L-2231', '2021-03-02'),
        createLotDelivery('223', '2026-03-02'),
      ],
    }),
  );

  test('an old match is kept before a recent similar lot', async () => {
    expect((await searchLots('L-2231', 1)).deliveries).toMatchObject([
      { reason: 'match' },
    ]);
  });

  test('the page reports older matches', async () => {
    expect((await searchLots('L-2231', 1)).hasOlder.matches).toBe(true);
  });
});

describe('narrowing', () => {
  const PRODUCTS = [
    'Bœuf haché',
    'boeuf',
    'Tomate',
    'Tomates cerises',
    'Riz',
    '豆腐',
    '𠮷𠮷',
  ];
  const SUPPLIERS = ['Ferme d’Orléans', 'FERME', 'Océan 100 %', 'JG'];
  const LOTS = ['', 'L-2231', '2231', 'l 22', '7', 'Québec', 'A/310', 'm²'];
  const deliveryIds = Array.from({ length: 5 }, () => createUuid());
  const dishIds = [DISH_ID, createUuid()];
  const ingredientIds = [INGREDIENT_ID, createUuid()];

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
          ...corrections.map(({ fields, isVoid }) =>
            createDelivery({
              ...fields,
              date,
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
        createdAt: fc.constantFrom(MARCH_2, MARCH_9),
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
  const query = fc
    .array(
      fc.constantFrom(...PRODUCTS, ...SUPPLIERS, ...LOTS, 'lot', '31', 'orle'),
      { minLength: 1, maxLength: 2 },
    )
    .map(words => words.join(' '))
    .filter(isSearchableQuery);

  async function searchEveryRecord(queryText: string) {
    const assignments = await listRecords(database, 'lotAssignment');
    const index = buildRecallIndex(
      await listRecords(database, 'delivery'),
      await listRecordedUses(
        database,
        assignments.map(({ id }) => id),
      ),
    );
    return searchRecall(
      index,
      sortDishes(await listRecords(database, 'dish')),
      queryText,
    );
  }

  test('gives the same results as a search of every record', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.record({ delivery, lotAssignment, dish }),
        query,
        async (recordsByType, queryText) => {
          await replaceRecords(recordsByType);

          expect(await searchLots(queryText)).toMatchObject(
            await searchEveryRecord(queryText),
          );
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});
