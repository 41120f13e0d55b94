import type { AxiosAdapter } from 'axios';
import { randomUUID } from 'node:crypto';
import type { NetworkFaults } from '../../../dev/fake-server/networkFaults';
import type { SqlConnection } from '../../../src/services/SqlConnection';
import {
  createTestDevice,
  type TestBackend,
} from '../../../src/testing/testDevice';

/** Returns a signed-out test device with its own clock, whose sync can be suspended or killed at an exact point. */
export async function createSimulatedDevice(
  backend: TestBackend,
  sqlite: SqlConnection,
) {
  let remainingStatementCount = Infinity;
  let clockSkewMs = 0;
  let delayResponse: ((url?: string) => Promise<void>) | null = null;
  let resumeSync: (() => Promise<void>) | null = null;

  const sqlConnection: SqlConnection = {
    executeSql(sql, parameters) {
      remainingStatementCount -= 1;
      return remainingStatementCount < 0
        ? Promise.reject(new Error('the app process was killed'))
        : sqlite.executeSql(sql, parameters);
    },
  };
  const adapter: AxiosAdapter = async config => {
    const response = await backend.adapter(config);
    await delayResponse?.(config.url);
    return response;
  };
  const clock = {
    ...backend.clock,
    getNowMs: () => backend.clock.getNowMs() + clockSkewMs,
  };
  const device = await createTestDevice(
    { ...backend, adapter, clock },
    sqlConnection,
  );
  // A killed app reports the statements that it could not run.
  device.services.crashReporter.reportError = () => {};

  /** Delivers the withheld response, if any, and waits for its sync. */
  async function releaseResponse() {
    await resumeSync?.();
    resumeSync = null;
  }

  async function trySync(faults: NetworkFaults = {}) {
    await releaseResponse();
    device.network.setFaults(faults);
    await device.sync().catch(() => {});
    device.network.setFaults({});
  }

  /** Starts a sync, and returns once the server's response to `url` is withheld or the sync has ended. */
  async function suspendSync(url: string) {
    await releaseResponse();
    await new Promise<void>(resolve => {
      const syncPromise = device.sync().then(resolve, () => resolve());
      delayResponse = async responseUrl => {
        if (responseUrl === url) {
          await new Promise<void>(deliverResponse => {
            resumeSync = () => {
              deliverResponse();
              return syncPromise;
            };
            resolve();
          });
        }
      };
    });
    delayResponse = null;
  }

  /** Kills the app after `statementCount` SQL statements of `operation`, then starts it again. */
  async function killDuring(
    operation: () => Promise<void>,
    statementCount: number,
  ) {
    remainingStatementCount = statementCount;
    await operation().catch(() => {});
    remainingStatementCount = Infinity;
    await device.restartApp();
  }

  return Object.assign(device, {
    email: `${randomUUID()}@frimas.example`,
    releaseResponse,
    trySync,
    suspendSync,
    killDuring,
    setClockSkew(skewMs: number) {
      clockSkewMs = skewMs;
    },
  });
}

export type SimulatedDevice = Awaited<ReturnType<typeof createSimulatedDevice>>;
