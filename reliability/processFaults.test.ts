import { sql } from 'kysely';
import { Client } from 'pg';
import {
  createDatabase,
  type Database,
} from '../server/src/database/createDatabase';
import { generateEmail } from '../server/src/testing/accounts';
import { waitUntil } from '../server/src/testing/waitUntil';
import { requestCode } from '../src/store/sessionActions';
import {
  createOwnerDevice,
  createTestDevice,
  type TestDevice,
} from '../src/testing/testDevice';
import { saveAppliance } from '../src/testing/testRecords';
import { countReadingsByState, saveReadings } from './testing/deviceRecords';
import {
  startPostgresCluster,
  type PostgresCluster,
} from './testing/postgresCluster';
import {
  startServerProcess,
  type ServerProcess,
} from './testing/serverProcess';

jest.setTimeout(180_000);

let cluster: PostgresCluster;
let database: Database;
let server: ServerProcess;
let device: TestDevice;

beforeAll(async () => {
  cluster = await startPostgresCluster();
  database = createDatabase(cluster.url);
  server = await startServerProcess(cluster.url);
});
afterAll(async () => {
  await server?.close();
  await database.destroy();
  await cluster.destroy();
});

/** Gives `device` a new restaurant, with 10 readings acknowledged and 5 pending. */
async function createDeviceWithQueue() {
  device = await createOwnerDevice(server, generateEmail());
  await saveAppliance(device);
  await saveReadings(device, 10);
  await device.sync();
  await saveReadings(device, 5);
}

async function countServerReadings() {
  const rows = await database
    .selectFrom('readings')
    .select('id')
    .where('restaurantId', '=', device.getActor().restaurantId)
    .execute();
  return rows.length;
}

async function isInsertBlocked() {
  const { rows } =
    await sql`select from pg_locks where relation = 'readings'::regclass and not granted`.execute(
      database,
    );
  return rows.length > 0;
}

/** Runs `causeFault` while the push's transaction has taken its change numbers and waits to insert its readings. */
async function interruptPush(causeFault: () => Promise<unknown>) {
  const lockHolder = new Client(cluster.url).on('error', () => {});
  await lockHolder.connect();
  await lockHolder.query('begin; lock table readings in share mode');
  const syncPromise = device.sync().catch(() => {});
  await waitUntil(isInsertBlocked);
  await causeFault();
  await syncPromise;
  await lockHolder.end();
}

describe.each([
  {
    fault: 'SIGKILL of the server',
    causeFault: () => server.kill(),
    restart: () => server.start(),
    failure: { kind: 'unreachable' },
  },
  {
    fault: 'a PostgreSQL crash',
    causeFault: () => cluster.crash(),
    restart: () => cluster.start(),
    failure: { kind: 'refused', errorCode: 'service_unavailable' },
  },
])('after $fault during a push', ({ causeFault, restart, failure }) => {
  beforeAll(async () => {
    await createDeviceWithQueue();
    await interruptPush(causeFault);
    await restart();
  });

  test('the device reports the failure', () => {
    expect(device.getState().sync.failure).toEqual(failure);
  });

  test('the interrupted readings stay pending', async () => {
    expect(await countReadingsByState(device)).toEqual({
      synced: 10,
      pending: 5,
    });
  });

  test('the server holds exactly the acknowledged readings', async () => {
    expect(await countServerReadings()).toBe(10);
  });

  describe('the next sync', () => {
    beforeAll(() => device.sync());

    test('stores each reading once', async () => {
      expect(await countServerReadings()).toBe(15);
    });

    test('marks every reading synced', async () => {
      expect(await countReadingsByState(device)).toEqual({ synced: 15 });
    });
  });
});

describe('while the mail server is stopped', () => {
  beforeAll(async () => {
    await createDeviceWithQueue();
    await server.stopMailServer();
  });
  afterAll(() => server.startMailServer());

  test('a reading that raises an alert e-mail syncs', async () => {
    await saveReadings(device, 1, { valueC: 9, correctiveAction: 'foodMoved' });

    await device.sync();

    expect(await countServerReadings()).toBe(16);
  });

  test('a code request fails with mail_unavailable', async () => {
    await expect(
      device.runtime.store.dispatch(requestCode(generateEmail())).unwrap(),
    ).rejects.toMatchObject({ errorCode: 'mail_unavailable' });
  });
});

test('30 code requests during a mail outage do not block sign-in after it', async () => {
  const newDevice = await createTestDevice(server);
  const email = generateEmail();
  await server.stopMailServer();
  for (let requestCount = 0; requestCount < 30; requestCount += 1) {
    await newDevice.runtime.store.dispatch(requestCode(email));
  }

  await server.startMailServer();

  expect(await newDevice.signIn(email)).toEqual({ outcome: 'signedIn' });
});
