import type { LotAssignment } from '@frimas/domain/records/lotAssignment';
import {
  createDelivery,
  createDish,
  createLotAssignment,
  DISH_ID,
} from '@frimas/domain/testing/factories';
import { createIngredient } from '@frimas/domain/testing/ingredients';
import fc from 'fast-check';
import { v4 as createUuid } from 'uuid';
import { seedDatabase } from '../testing/createSeededDatabase';
import {
  recallQueryArbitrary,
  recallRecordsArbitrary,
} from '../testing/recallArbitraries';
import { searchEveryRecord } from '../testing/searchEveryRecord';
import { createOwnerDevice, type TestDevice } from '../testing/testDevice';
import { saveDelivery } from '../testing/traceabilityRecords';
import { clearAccountData } from './clearAccountData';
import { discardFailedRecord, MAX_REJECTION_COUNT } from './outbox';
import { searchStoredLots } from './recallSearch';
import type { Database } from './schema';

const INGREDIENT_ID = createUuid();
const MARCH_2 = '2026-03-02T14:00:00.000Z';
const MARCH_9 = '2026-03-09T14:00:00.000Z';

let device: TestDevice;
let database: Database;

beforeEach(async () => {
  device = await createOwnerDevice();
  ({ database } = device.runtime);
});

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
  await seedDatabase(database, {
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
  await seedDatabase(database, {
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
  await seedDatabase(database, {
    dish: [createLotDish('L-2231')],
    lotAssignment: [
      createAssignment('L-2231', MARCH_9, { receivedAt: MARCH_2 }),
    ],
  });

  expect((await searchLots('L-2231')).dishes).toMatchObject([
    { uses: [{ startedAt: MARCH_2 }] },
  ]);
});

test('a pushed postdated assignment is found before the next pull', async () => {
  await device.runtime.saveRecords([
    { entityType: 'dish', record: createLotDish('L-3000') },
    {
      entityType: 'lotAssignment',
      record: createAssignment('L-2231', MARCH_9),
    },
  ]);
  device.network.setFaults({ isOffline: true, url: '/sync/pull' });

  await expect(device.sync()).rejects.toThrow();

  expect((await searchLots('L-2231')).dishes).toMatchObject([
    { uses: [{ lotOrOrigin: 'L-2231', startedAt: MARCH_2 }] },
  ]);
});

test('a postdated assignment is found after an UPDATE sets its receivedAt', async () => {
  await seedDatabase(database, {
    dish: [createLotDish('L-3000')],
    lotAssignment: [createAssignment('L-2231', MARCH_9)],
  });

  await database
    .updateTable('lotAssignment')
    .set({ receivedAt: MARCH_2 })
    .execute();

  expect((await searchLots('L-2231')).dishes).toMatchObject([
    { uses: [{ lotOrOrigin: 'L-2231' }] },
  ]);
});

test('a pasted notice of 2,000 words finds the lot that it names', async () => {
  await seedDatabase(database, {
    delivery: [createLotDelivery('L-2231', '2026-03-02')],
  });

  const { deliveries } = await searchLots(`${'word '.repeat(2000)} L-2231`);

  expect(deliveries).toHaveLength(1);
});

test('a lot is still found after another is stored for the same date', async () => {
  await seedDatabase(database, {
    delivery: [createLotDelivery('L-2231', '2026-03-02')],
  });
  await seedDatabase(database, {
    delivery: [createLotDelivery('L-3000', '2026-03-02')],
  });

  expect((await searchLots('lot L-2231')).deliveries).toHaveLength(1);
});

test('a discarded delivery is not found', async () => {
  const { id } = await saveDelivery(device);
  await database
    .updateTable('outbox')
    .set({ rejectionCount: MAX_REJECTION_COUNT })
    .execute();

  await discardFailedRecord(database, { entityType: 'delivery', id });

  expect((await searchLots('L-2231')).deliveries).toEqual([]);
});

test.each([
  'lotKey',
  'dailyLotKeys',
  'distinctLotKey',
  'assignedProduct',
] as const)('clearAccountData empties %s', async table => {
  await seedDatabase(database, {
    lotAssignment: [createAssignment('L-2231', MARCH_2)],
  });

  await clearAccountData(database);

  expect(await database.selectFrom(table).selectAll().execute()).toEqual([]);
});

describe('with more candidates than limit', () => {
  beforeEach(() =>
    seedDatabase(database, {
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

test('limit keeps the newest matching delivery', async () => {
  await seedDatabase(database, {
    delivery: [
      createLotDelivery('L-2231', '2026-03-02'),
      createLotDelivery('L-2232', '2026-03-09'),
      createLotDelivery('L-2233', '2026-03-01'),
    ],
  });

  expect((await searchLots('L-223', 1)).deliveries).toMatchObject([
    { lines: [{ lotOrOrigin: 'L-2232' }] },
  ]);
});

test('limit keeps the latest matching use of one date', async () => {
  await seedDatabase(database, {
    dish: [createLotDish('L-3000')],
    lotAssignment: [
      createAssignment('L-2231', '2026-03-02T14:00:00.000Z'),
      createAssignment('L-2232', '2026-03-02T20:00:00.000Z'),
      createAssignment('L-2233', '2026-03-02T08:00:00.000Z'),
    ],
  });

  expect((await searchLots('L-223', 1)).dishes).toMatchObject([
    { uses: [{ lotOrOrigin: 'L-2232' }] },
  ]);
});

test('limit orders a postdated assignment by its receivedAt', async () => {
  const postdatedAssignment = createAssignment(
    'L-2231',
    '2030-01-01T00:00:00.000Z',
  );
  await seedDatabase(database, {
    dish: [createLotDish('L-3000')],
    lotAssignment: [postdatedAssignment, createAssignment('L-2232', MARCH_9)],
  });

  await seedDatabase(database, {
    lotAssignment: [{ ...postdatedAssignment, receivedAt: MARCH_2 }],
  });

  expect((await searchLots('L-223', 1)).dishes).toMatchObject([
    { uses: [{ lotOrOrigin: 'L-2232' }] },
  ]);
});

test('a page with no hasOlder flag equals a search of every record', async () => {
  await fc.assert(
    fc.asyncProperty(
      recallRecordsArbitrary,
      recallQueryArbitrary,
      fc.constantFrom(1, 2, 4),
      async (recordsByType, query, limit) => {
        await clearAccountData(database);
        await seedDatabase(database, recordsByType);

        const page = await searchLots(query, limit);

        fc.pre(!Object.values(page.hasOlder).includes(true));
        expect(page).toMatchObject(await searchEveryRecord(database, query));
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

test('a page that fits in limit equals a search of every record', async () => {
  await fc.assert(
    fc.asyncProperty(
      recallRecordsArbitrary,
      recallQueryArbitrary,
      async (recordsByType, query) => {
        await clearAccountData(database);
        await seedDatabase(database, recordsByType);

        expect(await searchLots(query)).toMatchObject(
          await searchEveryRecord(database, query),
        );
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
