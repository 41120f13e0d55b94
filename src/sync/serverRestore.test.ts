import { HOUR_MS } from '@frimas/domain/time/calendar';
import {
  backUpDatabase,
  restoreDatabase,
} from '../../server/src/testing/backup';
import { startRealBackend, type RealBackend } from '../testing/realBackend';
import {
  createOwnerDevice,
  createStaffDevice,
  OWNER_EMAIL,
  STAFF_EMAIL,
  type TestDevice,
} from '../testing/testDevice';
import { saveAppliance, saveReading } from '../testing/testRecords';

const LOGGED_VALUES_C = [1, 2, 3, 4];

let backend: RealBackend;
let devices: { owner: TestDevice; staff: TestDevice };

/** The hour that passes expires the access token, so each call rotates the device's refresh token. */
async function logReading(device: TestDevice, valueC: number) {
  backend.clock.advanceTime(HOUR_MS);
  await saveReading(device, { valueC });
  await device.sync();
}

describe('after a pg_restore of an older pg_dump', () => {
  beforeAll(async () => {
    backend = await startRealBackend();
    const { databaseUrl } = backend.testServer.configuration;
    const owner = await createOwnerDevice(backend);
    await saveAppliance(owner);
    await logReading(owner, 1);
    const staff = await createStaffDevice(backend, owner);
    devices = { owner, staff };

    const backup = backUpDatabase(databaseUrl);
    await logReading(owner, 2);
    await logReading(staff, 3);
    await logReading(staff, 4);
    restoreDatabase(databaseUrl, backup);

    await staff.signIn(STAFF_EMAIL);
    await staff.sync();
    await owner.signIn(OWNER_EMAIL);
    await owner.sync();
    await staff.sync();
  });
  afterAll(() => backend.close());

  test('the server holds every reading', async () => {
    const readings = await backend.testServer.database
      .selectFrom('readings')
      .select('valueC')
      .execute();

    expect(readings.map(({ valueC }) => valueC).sort()).toEqual(
      LOGGED_VALUES_C,
    );
  });

  test.each(['owner', 'staff'] as const)(
    'the %s device holds every reading as synced',
    async role => {
      const readings = await devices[role].listRecords('reading');

      const syncedReadings = readings.filter(
        ({ syncState }) => syncState === 'synced',
      );
      expect(syncedReadings.map(({ valueC }) => valueC).sort()).toEqual(
        LOGGED_VALUES_C,
      );
    },
  );
});
