import {
  createDelivery,
  createMaintenanceEvent,
  createReading,
  createTaskCompletion,
} from '@frimas/domain/testing/factories';
import { createTestServer, type TestServer } from '../../testing/testServer';
import { createTestLogbook, type TestLogbook } from '../testing/testLogbook';

let testServer: TestServer;
let logbook: TestLogbook;

beforeAll(async () => {
  testServer = await createTestServer();
});
beforeEach(async () => {
  logbook = await createTestLogbook(testServer);
});
afterAll(() => testServer.close());

/** Returns the lines after the header. */
async function exportRows(overrides = {}) {
  const response = await logbook.requestExport('csv', overrides);
  return response.body.split('\r\n').slice(1, -1);
}

test('an empty range is a header after a byte order mark', async () => {
  const response = await logbook.requestExport('csv');

  expect(response.body).toMatch(/^\ufeffDate,Time,Type,Name,.*\r\n$/);
});

test.each([
  ['en', '2026-03-02,09:00,Reading,Walk-in,-18.5,,-18.0,In range,'],
  ['fr', '2026-03-02;09:00;Relevé;Walk-in;-18,5;;-18,0;Dans les limites;'],
])(
  'a negative temperature is a number in locale %s',
  async (locale, expectedCells) => {
    await logbook.addRecords(
      'reading',
      createReading({ valueC: -18.5, maxC: -18 }),
    );

    expect(await exportRows({ locale })).toEqual([
      expect.stringContaining(expectedCells),
    ]);
  },
);

test.each([
  [
    'taskCompletion',
    createTaskCompletion(),
    'Task,Sanitize counters (Kitchen),,,,Task done,,,,Test cook,Test owner',
  ],
  [
    'maintenanceEvent',
    createMaintenanceEvent(),
    'Maintenance,Walk-in,,,,Maintenance done,,,Condenser cleaned',
  ],
  [
    'delivery',
    createDelivery(),
    'Test supplier,,,,Delivery accepted,,"Peanuts, 5 kg, lot or origin L-2231"',
  ],
] as const)('a %s is one row', async (entityType, record, expectedCells) => {
  await logbook.addRecords(entityType, record);

  expect(await exportRows()).toEqual([expect.stringContaining(expectedCells)]);
});

test('an amendment replaces its original as the current value', async () => {
  const original = createReading();
  await logbook.addRecords(
    'reading',
    original,
    createReading({
      amendsId: original.id,
      valueC: 2.5,
      amendmentReason: 'Misread',
    }),
  );

  expect(await exportRows()).toEqual([
    expect.stringMatching(/,3\.5,.*,No,Amended,/),
    expect.stringMatching(/,2\.5,.*,Yes,Amendment,Misread,/),
  ]);
});

test("the range is in the restaurant's time zone", async () => {
  const instants = [
    '2026-03-01T04:59:59.999Z',
    '2026-03-01T05:00:00.000Z',
    '2026-04-01T03:59:59.999Z',
    '2026-04-01T04:00:00.000Z',
  ];
  await logbook.addRecords(
    'reading',
    ...instants.map(takenAt => createReading({ takenAt })),
  );

  expect((await exportRows()).map(row => row.slice(0, 16))).toEqual([
    '2026-03-01,00:00',
    '2026-03-31,23:59',
  ]);
});

test('a delivery amended to another month is exported once, with its original', async () => {
  const original = createDelivery();
  await logbook.addRecords(
    'delivery',
    original,
    createDelivery({
      amendsId: original.id,
      date: '2026-02-27',
      amendmentReason: 'Wrong date',
    }),
  );

  const rows = await exportRows({ startDate: '2026-02-01' });

  expect(rows.map(row => row.slice(0, 10))).toEqual([
    '2026-03-02',
    '2026-02-27',
  ]);
});

test("another restaurant's records are omitted", async () => {
  const otherLogbook = await createTestLogbook(testServer);
  await otherLogbook.addRecords('reading', createReading());
  await otherLogbook.addRecords('taskCompletion', createTaskCompletion());
  await otherLogbook.addRecords('maintenanceEvent', createMaintenanceEvent());
  await otherLogbook.addRecords('delivery', createDelivery());

  expect(await exportRows()).toEqual([]);
});

describe('output escaping', () => {
  test.each([
    ['=1+1', "'=1+1"],
    ['+A1', "'+A1"],
    ['-18 this morning', "'-18 this morning"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['007', "'007"],
    ['1/2', "'1/2"],
    ['first\nsecond', '"first\nsecond"'],
    ['a",=1+1', '"a"",=1+1"'],
    ['a;=1+1', '"a;=1+1"'],
  ])('the note %j stays text', async (note, expectedCell) => {
    await logbook.addRecords('reading', createReading({ note }));

    expect(await exportRows()).toEqual([
      expect.stringContaining(`,${expectedCell},`),
    ]);
  });

  test('no text field starts a formula', async () => {
    logbook = await createTestLogbook(testServer, '=author');
    const delivery = createDelivery({
      supplier: '=supplier',
      note: '=note',
      lines: [{ product: '=product', lotOrOrigin: '', quantity: '' }],
    });
    await logbook.addRecords(
      'delivery',
      delivery,
      createDelivery({ amendsId: delivery.id, amendmentReason: '=reason' }),
    );
    await logbook.addRecords(
      'maintenanceEvent',
      createMaintenanceEvent({ description: '=description' }),
    );
    await logbook.addRecords(
      'taskCompletion',
      createTaskCompletion({ note: '=note' }),
    );

    const precedingCharacters = (await exportRows()).join().match(/.(?==)/g);

    expect(new Set(precedingCharacters)).toEqual(new Set(["'"]));
  });
});
