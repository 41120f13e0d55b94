import type { Reading } from '@frimas/domain/records/reading';
import {
  createAppliance,
  createDelivery,
  createMaintenanceEvent,
  createReading,
  createTaskCompletion,
} from '@frimas/domain/testing/factories';
import {
  createTestServer,
  requestJson,
  type TestServer,
} from '../../testing/testServer';
import { readPdfPages } from '../testing/readPdfPages';
import { createTestLogbook, type TestLogbook } from '../testing/testLogbook';

let testServer: TestServer;
let logbook: TestLogbook;

beforeAll(async () => {
  testServer = await createTestServer();
  testServer.clock.setTime('2026-06-01T14:00:00Z');
});
beforeEach(async () => {
  logbook = await createTestLogbook(testServer);
});
afterAll(() => testServer.close());

async function exportPages(overrides = {}) {
  const response = await logbook.requestExport('pdf', overrides);
  return readPdfPages(response.rawPayload);
}

async function exportText(overrides = {}) {
  return (await exportPages(overrides)).flat().join(' ');
}

/** Adds one reading per hour from March 25, with the notes `#0`, `#1` and so on. Returns the notes. */
async function addHourlyReadings(readingCount: number) {
  const readings = Array.from({ length: readingCount }, (_, index) =>
    createReading({
      takenAt: new Date(Date.UTC(2026, 2, 25, 12 + index)).toISOString(),
      note: `#${index}`,
    }),
  );
  await logbook.addRecords('reading', ...readings.toReversed());
  return readings.map(({ note }) => note);
}

test('page one identifies the logbook', async () => {
  const [firstPage] = await exportPages();

  expect(firstPage).toEqual(
    expect.arrayContaining([
      'Test restaurant',
      '12345678',
      'From March 1, 2026 to March 31, 2026',
      'America/Toronto',
      'June 1, 2026, 10:00 a.m.',
      'Regulatory references',
      'March 2026',
    ]),
  );
});

test('every record of two months is printed once, in time order', async () => {
  const notes = await addHourlyReadings(300);

  const text = await exportText({ endDate: '2026-04-30' });

  expect(text.match(/#\d+/g)!).toEqual(notes);
});

test.each([
  [
    'reading',
    createReading(),
    '9:00 a.m. Walk-in 3.5 °C 4 °C or below Test cook Sent by: Test owner',
  ],
  [
    'taskCompletion',
    createTaskCompletion(),
    'Sanitize counters (Kitchen) Task done Test cook',
  ],
  [
    'maintenanceEvent',
    createMaintenanceEvent(),
    'Walk-in Maintenance done Test cook Description: Condenser cleaned',
  ],
  [
    'delivery',
    createDelivery(),
    'Test supplier Delivery accepted Test cook Product: Peanuts, 5 kg, lot or origin L-2231',
  ],
] as const)('a %s is printed', async (entityType, record, expectedText) => {
  await logbook.addRecords(entityType, record);

  expect(await exportText()).toContain(expectedText);
});

test('an out-of-range reading is flagged in words', async () => {
  await logbook.addRecords(
    'reading',
    createReading({ valueC: 7, correctiveAction: 'foodMoved' }),
  );

  expect(await exportText({ locale: 'fr' })).toContain(
    '7,0 °C ▲ Hors limites 4 °C ou moins Test cook Mesure corrective : Aliments déplacés',
  );
});

test('a reading pushed under clock skew is flagged', async () => {
  await requestJson(testServer, logbook.owner, 'POST /sync/push', {
    deviceId: 'test-device',
    sentAt: '2026-03-03T14:00:00Z',
    changes: [{ entityType: 'reading', record: createReading() }],
  });

  expect(await exportText()).toContain(
    'Clock was off Received by the server: Jun 1, 2026, 10:00 a.m.',
  );
});

describe('corrections', () => {
  function addCorrectedReading(correction: Partial<Reading>) {
    const original = createReading();
    return logbook.addRecords(
      'reading',
      original,
      createReading({ amendsId: original.id, ...correction }),
    );
  }

  test('an amendment made after the range is under its original', async () => {
    await addCorrectedReading({
      valueC: 2.5,
      amendmentReason: 'Misread',
      createdAt: '2026-05-04T14:00:00Z',
    });

    expect(await exportText()).toMatch(
      /3\.5 °C ✎ Amended .* ↳ Amendment, May 4, 2026, 10:00 a\.m\. 2\.5 °C Test cook Reason: Misread/,
    );
  });

  test('the grid shows the amended value', async () => {
    await addCorrectedReading({ valueC: 2.5, amendmentReason: 'Misread' });

    expect(await exportText()).toContain('Walk-in 4 °C or below 2.5');
  });

  test('an edit keeps its first value', async () => {
    await addCorrectedReading({ valueC: 2.5 });

    expect(await exportText()).toContain(
      '2.5 °C ✎ Edited 4 °C or below Test cook First value: 3.5 °C',
    );
  });

  test('a deleted reading is omitted', async () => {
    await addCorrectedReading({ isVoid: true });

    expect(await exportText()).toContain('No records in this period.');
  });
});

describe('pages', () => {
  test('each page has its number', async () => {
    await addHourlyReadings(50);

    expect((await exportText()).match(/Page \d+/g)).toEqual([
      'Page 1',
      'Page 2',
      'Page 3',
      'Page 4',
    ]);
  });

  test('each page of records repeats the column headers', async () => {
    await addHourlyReadings(50);

    const recordPages = (await exportPages()).filter(lines =>
      lines.includes('3.5 °C'),
    );

    expect(recordPages.length).toBeGreaterThan(1);
    expect(recordPages.filter(lines => !lines.includes('Result'))).toEqual([]);
  });

  test('the last page counts the records', async () => {
    await addHourlyReadings(50);

    expect(await exportText()).toMatch(
      /End of logbook Records: 50 · Pages: 4$/,
    );
  });

  test('a grid of 40 appliances has every row', async () => {
    const names = Array.from({ length: 40 }, (_, index) => `Fridge ${index}`);
    await logbook.addRecords(
      'appliance',
      ...names.map(name => createAppliance({ name })),
    );

    expect((await exportText()).match(/Fridge \d+/g)).toEqual(names);
  });

  test('a note taller than a page loses no line', async () => {
    const lines = Array.from({ length: 150 }, (_, index) => `#${index}`);
    await logbook.addRecords(
      'reading',
      createReading({ note: lines.join('\n') }),
    );

    expect((await exportText()).match(/#\d+/g)!).toEqual(lines);
  });

  test('words that bypass the layout cache are printed', async () => {
    const words = Array.from({ length: 5200 }, (_, index) => `#${index}`);
    const readings = Array.from({ length: 26 }, (_, index) =>
      createReading({
        note: words.slice(index * 200, (index + 1) * 200).join(' '),
      }),
    );
    await logbook.addRecords('reading', ...readings);

    expect((await exportText()).match(/#\d+/g)!.toSorted()).toEqual(
      words.toSorted(),
    );
  });

  test('an empty range prints that it has no records', async () => {
    const text = await exportText({
      startDate: '2020-01-01',
      endDate: '2020-12-31',
      locale: 'fr',
    });

    expect(text).toContain('Aucune inscription pour cette période.');
  });
});

describe('PDF characters', () => {
  test('a note keeps its ligature, minus sign and narrow space', async () => {
    await logbook.addRecords(
      'reading',
      createReading({ note: 'Bœuf \u221218,0\u202f°C' }),
    );

    expect(await exportText()).toContain('Bœuf \u221218,0\u202f°C');
  });

  test.each([
    ['a Vietnamese name', 'Nguyễn', 'Nguyễn'],
    ['a decomposed name', 'Nguye\u0302\u0303n', 'Nguyễn'],
    ['a name that the font lacks', '张伟', '[U+5F20][U+4F1F]'],
  ])('%s is printed', async (_description, name, expectedText) => {
    logbook = await createTestLogbook(testServer, name);
    await logbook.addRecords('reading', createReading());

    expect(await exportText()).toContain(expectedText);
  });
});

test.each([
  ['<script>', '<script>'],
  ['=1+1', '=1+1'],
  [') Tj ET \\', ') Tj ET \\'],
  ['First\r\nLast', 'First Last'],
])(
  'output escaping: the name %j is printed as text',
  async (name, expectedText) => {
    logbook = await createTestLogbook(testServer, name);
    await logbook.addRecords('reading', createReading());

    expect(await exportText()).toContain(expectedText);
  },
);
