import { MAX_PUSH_BODY_BYTES } from '@frimas/domain/limits';
import {
  createDelivery,
  createDish,
  createRestaurant,
} from '@frimas/domain/testing/factories';
import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { createImage, createUploadForm } from '../server/src/testing/media';
import {
  createTestDatabase,
  type TestDatabase,
} from '../server/src/testing/testDatabase';
import { createOwnerDevice } from '../src/testing/testDevice';
import {
  HEAP_LIMIT_MIB,
  startServerProcess,
  type ServerProcess,
} from './testing/serverProcess';

jest.setTimeout(180_000);

/** Leaves room for the rest of the body. */
const FILLER_BYTES = MAX_PUSH_BODY_BYTES - 4096;

let testDatabase: TestDatabase;
let server: ServerProcess;
let accessToken: string;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  server = await startServerProcess(testDatabase.url);
  const device = await createOwnerDevice(server);
  ({ accessToken } = await device.runtime.accountManager
    .getSession()
    .getCredentials());
});
afterAll(async () => {
  await server?.close();
  await testDatabase.drop();
});

async function postBody(path: string, body: RequestInit['body'], headers = {}) {
  const response = await fetch(server.serverUrl + path, {
    method: 'POST',
    headers: { authorization: `Bearer ${accessToken}`, ...headers },
    body,
  });
  return response.json();
}

function pushJson(changesJson: string) {
  return postBody(
    '/sync/push',
    `{"deviceId":"phone","sentAt":"${new Date().toISOString()}","changes":${changesJson}}`,
    { 'content-type': 'application/json' },
  );
}

function pushRecords(entityType: string, records: object[]) {
  return pushJson(
    JSON.stringify(records.map(record => ({ entityType, record }))),
  );
}

describe(`a server with a ${HEAP_LIMIT_MIB} MiB heap`, () => {
  test('accepts 500 dishes of 100 ingredients', async () => {
    const ingredients = Array.from({ length: 100 }, () => ({
      id: randomUUID(),
      name: 'Sel, "poivre", [thym]',
      supplier: '',
      lotOrOrigin: '\\',
      receivedOn: null,
    }));

    const { results } = await pushRecords(
      'dish',
      Array.from({ length: 500 }, () => createDish({ ingredients })),
    );

    expect(results.filter(({ status }) => status === 'accepted').length).toBe(
      500,
    );
  });

  test.each([
    ['dish', 'ingredients', createDish],
    ['dish', 'allergens', createDish],
    ['delivery', 'lines', createDelivery],
    ['restaurant', 'openingHours', createRestaurant],
    ['restaurant', 'previousOpeningHours', createRestaurant],
    ['restaurant', 'closedDates', createRestaurant],
  ])(
    'rejects a %s with 190,000 invalid %s',
    async (entityType, field, createRecord) => {
      const record = { ...createRecord(), [field]: Array(190_000).fill({}) };

      expect(await pushRecords(entityType, [record])).toMatchObject({
        results: [{ errorCode: 'invalid_record' }],
      });
    },
  );

  test('rejects a name of 8 MiB', async () => {
    expect(
      await pushRecords('dish', [
        createDish({ name: 'x'.repeat(FILLER_BYTES) }),
      ]),
    ).toMatchObject({ results: [{ errorCode: 'invalid_record' }] });
  });

  test('refuses 8 MiB of nested arrays', async () => {
    const depth = FILLER_BYTES / 2;

    expect(await pushJson('['.repeat(depth) + ']'.repeat(depth))).toMatchObject(
      { errorCode: 'payload_too_large' },
    );
  });

  test('refuses 8 MiB of empty objects', async () => {
    expect(
      await pushJson(`[${'{},'.repeat(FILLER_BYTES / 3)}{}]`),
    ).toMatchObject({ errorCode: 'payload_too_large' });
  });

  test('refuses a gzip body that would inflate to 1 GiB', async () => {
    const body = Buffer.concat(
      Array(1024).fill(gzipSync(Buffer.alloc(1024 * 1024, ' '))),
    );

    expect(
      await postBody('/sync/push', body, {
        'content-type': 'application/json',
        'content-encoding': 'gzip',
      }),
    ).toMatchObject({ errorCode: 'invalid_request' });
  });

  test('refuses a small PNG of 36 million pixels', async () => {
    const file = await createImage(6000, 6000).png().toBuffer();

    expect(
      await postBody('/media', createUploadForm(randomUUID(), file)),
    ).toMatchObject({ errorCode: 'payload_too_large' });
  });
});
