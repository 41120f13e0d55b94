import { createReading } from '@frimas/domain/testing/factories';
import { sql } from 'kysely';
import { once } from 'node:events';
import { request as createHttpRequest, type IncomingMessage } from 'node:http';
import { buffer as readBuffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  createTestServer,
  sendRequest,
  type TestServer,
} from '../testing/testServer';
import { MAX_EXPORT_COUNT_PER_RESTAURANT } from './exportSlots';
import {
  createTestLogbook,
  MARCH_REQUEST,
  type TestLogbook,
} from './testing/testLogbook';

let testServer: TestServer;
let logbook: TestLogbook;
let downloads: IncomingMessage[];

/** Starts a server whose export, at 12 MB, overflows the socket buffers of a client that does not read. */
async function startServer(configuration = {}) {
  testServer = await createTestServer({ configuration });
  await testServer.server.listen({ host: '127.0.0.1', port: 0 });
  logbook = await createTestLogbook(testServer);
  downloads = [];
  const note = '€'.repeat(2000);
  for (let batchIndex = 0; batchIndex < 4; batchIndex++) {
    await logbook.addRecords(
      'reading',
      ...Array.from({ length: 500 }, () => createReading({ note })),
    );
  }
}

/** Returns a response whose body is not being read. */
async function startDownload() {
  const request = createHttpRequest(
    `${testServer.server.listeningOrigin}/exports/csv`,
    {
      method: 'POST',
      headers: {
        authorization: `Bearer ${logbook.owner.accessToken}`,
        'content-type': 'application/json',
      },
    },
  );
  request.end(JSON.stringify({ ...MARCH_REQUEST, endDate: '2026-04-30' }));
  const [response] = await once(request, 'response');
  downloads.push(response);
  return response;
}

function takeAllSlots() {
  return Promise.all(
    Array.from({ length: MAX_EXPORT_COUNT_PER_RESTAURANT }, startDownload),
  );
}

function requestEmptyExport() {
  return logbook.requestExport('csv', { startDate: '2026-03-31' });
}

async function retryWhileBusy() {
  let response = await requestEmptyExport();
  for (
    let retryCount = 0;
    response.statusCode === 429 && retryCount < 200;
    retryCount++
  ) {
    await sleep(100);
    response = await requestEmptyExport();
  }
  return response;
}

afterEach(async () => {
  downloads.forEach(download => download.destroy());
  await testServer.close();
});

test('an export beyond the limit is refused', async () => {
  await startServer();
  await takeAllSlots();

  expect((await requestEmptyExport()).json().errorCode).toBe('export_busy');
});

test('a dropped download frees its slot', async () => {
  await startServer();
  const [download] = await takeAllSlots();

  download.destroy();

  expect((await retryWhileBusy()).statusCode).toBe(200);
});

test('a stalled download frees its slot after the idle timeout', async () => {
  await startServer({ exportIdleTimeoutMs: 2000 });
  await takeAllSlots();

  expect((await retryWhileBusy()).statusCode).toBe(200);
});

test('a stalled download holds no transaction', async () => {
  await startServer();
  await startDownload();

  const { rows } = await sql`
    select pid from pg_stat_activity
    where datname = current_database() and state = 'idle in transaction'
  `.execute(testServer.database);

  expect(rows).toEqual([]);
});

test('a download is aborted when its records are deleted midway', async () => {
  await startServer();
  const download = await startDownload();

  await sendRequest(testServer, logbook.owner, 'DELETE /restaurant');

  await expect(readBuffer(download)).rejects.toThrow('aborted');
});
