import type { EntityType } from '@frimas/domain/records/entities';
import { CREATED_AT } from '@frimas/domain/testing/factories';
import type { AxiosAdapter } from 'axios';
import { FAKE_SIGN_IN_CODE } from '../../dev/fake-server/authRoutes';
import { createFakeServer } from '../../dev/fake-server/fakeServer';
import { createFaultyNetwork } from '../../dev/fake-server/networkFaults';
import { createFakeClock, type FakeClock } from '../../dev/fakes/fakeClock';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { createNodeSqlConnection } from '../../dev/fakes/nodeSqlConnection';
import { getActor } from '../database/deviceState';
import { listRecords } from '../database/records';
import { getRuntime } from '../runtime';
import type { SqlConnection } from '../services/SqlConnection';
import {
  createRestaurant,
  joinRestaurant,
  requestCode,
  verifyCode,
} from '../store/sessionActions';

export const OWNER_EMAIL = 'owner@frimas.example';
export const STAFF_EMAIL = 'staff@frimas.example';

/** The server that a test device talks to, fake or real, and the device's clock. */
export interface TestBackend {
  adapter: AxiosAdapter;
  serverUrl: string;
  clock: FakeClock;
  getSignInCode(email: string): string;
}

/** Returns a fake server whose clock starts at the factories' `CREATED_AT`. */
export function createFakeBackend({ pageSize }: { pageSize?: number } = {}) {
  const clock = createFakeClock(Date.parse(CREATED_AT));
  return {
    ...createFakeServer(clock, pageSize),
    serverUrl: 'https://frimas.example',
    clock,
    getSignInCode: () => FAKE_SIGN_IN_CODE,
  };
}

/** Returns one app process's connection to `database`. Closing it rolls back an open transaction, as killing the process would. */
function openConnection(database: SqlConnection) {
  let isOpen = true;
  return {
    executeSql: (...parameters: Parameters<SqlConnection['executeSql']>) =>
      isOpen
        ? database.executeSql(...parameters)
        : Promise.reject(new Error('the connection was closed by restartApp')),
    async close() {
      isOpen = false;
      // ROLLBACK fails when no transaction is open.
      await database.executeSql('ROLLBACK', []).catch(() => {});
    },
  };
}

/** Returns a signed-out device on real SQLite. It syncs only on `sync()`, until its runtime is started or rendered. */
export async function createTestDevice(
  backend: TestBackend = createFakeBackend(),
  database: SqlConnection = createNodeSqlConnection(),
) {
  const { clock, serverUrl } = backend;
  const network = createFaultyNetwork(backend.adapter, clock.setTimer);

  let sqlConnection = openConnection(database);
  const services = createFakeServices({
    serverUrl,
    clock,
    httpAdapter: network.adapter,
    sqlConnection,
  });

  const device = {
    clock,
    network,
    services,
    runtime: getRuntime(services),
    getState: () => device.runtime.store.getState(),
    getActor: () => getActor(device.runtime.accountManager.getAccount())!,
    listRecords: <Type extends EntityType>(entityType: Type) =>
      listRecords(device.runtime.database, entityType),
    sync: () => device.runtime.syncScheduler.syncNow(),

    /** Switches both the network and the connectivity flag, as airplane mode does. */
    setOnline(isOnline: boolean) {
      network.setFaults({ isOffline: !isOnline });
      services.connectivity.setOnline(isOnline);
    },

    async signIn(email: string) {
      const { dispatch } = device.runtime.store;
      await dispatch(requestCode(email)).unwrap();
      return dispatch(
        verifyCode({ email, code: backend.getSignInCode(email) }),
      ).unwrap();
    },

    /** Replaces the runtime, keeping only what is in SQLite, the keystore and the files. */
    async restartApp() {
      device.runtime.accountManager.getSession().close();
      await sqlConnection.close();
      sqlConnection = openConnection(database);
      device.services = { ...device.services, sqlConnection };
      device.runtime = getRuntime(device.services);
      await device.runtime.loadState();
    },
  };
  await device.runtime.loadState();
  return device;
}

export type FakeBackend = ReturnType<typeof createFakeBackend>;
export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** Returns a synced device of the owner of a new restaurant. */
export async function createOwnerDevice(
  backend?: TestBackend,
  email = OWNER_EMAIL,
  database: SqlConnection = createNodeSqlConnection(),
) {
  const device = await createTestDevice(backend, database);
  await device.signIn(email);
  await device.runtime.store
    .dispatch(
      createRestaurant({
        name: 'Test restaurant',
        permitNumber: '12345678',
        displayName: 'Test owner',
      }),
    )
    .unwrap();
  await device.sync();
  return device;
}

export async function joinOwnerRestaurant(
  device: TestDevice,
  ownerDevice: TestDevice,
) {
  const [restaurant] = await ownerDevice.listRecords('restaurant');
  return device.runtime.store
    .dispatch(
      joinRestaurant({
        inviteCode: restaurant!.inviteCode!,
        displayName: 'Test cook',
      }),
    )
    .unwrap();
}

/** Returns a synced device of a new staff member of the restaurant of `ownerDevice`. */
export async function createStaffDevice(
  backend: TestBackend,
  ownerDevice: TestDevice,
  email = STAFF_EMAIL,
) {
  const device = await createTestDevice(backend);
  await device.signIn(email);
  await joinOwnerRestaurant(device, ownerDevice);
  await device.sync();
  return device;
}
