import type { SessionResponse } from '@frimas/domain/api/auth';
import type { Restaurant } from '@frimas/domain/records/restaurant';
import { test as baseTest, expect } from '@playwright/test';
import { seedDemo, type Demo } from '../../dev/demo/seedDemo';
import {
  PENDING_SESSION_STORAGE_KEY,
  SETTINGS_STORAGE_KEY,
  type DeviceSettings,
} from '../../dev/preview/deviceProtocol';
import { createTestDatabase } from '../../server/src/testing/testDatabase';
import { Device } from './Device';
import { startTestEnvironment, type TestEnvironment } from './testEnvironment';

export { expect };

const GRANTED_PERMISSIONS: Partial<DeviceSettings> = {
  cameraPermission: 'granted',
  notificationPermission: 'granted',
};

interface Fixtures {
  /** The simulated time at which the test starts. The clock runs from there. */
  startInstant: string;
  /** This test's own server, database and mail inbox. */
  environment: TestEnvironment;
  /** The devices opened so far. An uncaught error on any of them fails the test. */
  devices: Device[];
  /** Opens a new device, signed in with a new session of `account`, or signed out without one. */
  openDevice(
    account?: SessionResponse | null,
    settings?: Partial<DeviceSettings>,
  ): Promise<Device>;
  /** The clock of the server and of every device. */
  clock: {
    getInstant(): string;
    setTime(instant: string): Promise<void>;
    advanceTime(durationMs: number): Promise<void>;
  };
  /** Waits for a sign-in code sent to `email`, and returns the latest. */
  readSignInCode(email: string): Promise<string>;
  /** The owner of a new, empty restaurant. */
  owner: SessionResponse & { restaurant: Restaurant };
  /** A staff member of the restaurant of `owner`. */
  staff: SessionResponse;
  demo: Demo;
}

export const test = baseTest.extend<Fixtures>({
  // A Wednesday, at 09:00 in America/Toronto.
  startInstant: ['2027-02-17T09:00:00-05:00', { option: true }],

  environment: async ({ startInstant }, provide) => {
    const database = await createTestDatabase();
    try {
      const environment = await startTestEnvironment(
        database.url,
        startInstant,
      );
      await provide(environment);
      await environment.stop();
    } finally {
      await database.drop();
    }
  },

  // Depending on `environment` closes the devices before their server.
  devices: async ({ environment: _environment }, provide) => {
    const devices: Device[] = [];
    await provide(devices);
    await Promise.all(devices.map(device => device.page.context().close()));
    expect(
      devices.flatMap(device => device.pageErrors),
      'uncaught errors in the app',
    ).toEqual([]);
  },

  openDevice: async ({ browser, environment, devices }, provide) => {
    await provide(async (account, settings) => {
      const session = account
        ? await environment.api.signIn(account.user.email)
        : null;
      const localStorage = [
        {
          name: SETTINGS_STORAGE_KEY,
          value: JSON.stringify({ ...GRANTED_PERMISSIONS, ...settings }),
        },
        { name: PENDING_SESSION_STORAGE_KEY, value: JSON.stringify(session) },
      ];
      const context = await browser.newContext({
        storageState: {
          cookies: [],
          origins: [{ origin: environment.previewUrl, localStorage }],
        },
      });
      const device = new Device(await context.newPage());
      devices.push(device);
      await device.page.goto(`${environment.previewUrl}/phone.html`);
      await device.waitUntilStarted();
      return device;
    });
  },

  clock: async ({ environment, devices }, provide) => {
    const { clock } = environment;
    async function setNowMs(nowMs: number): Promise<void> {
      clock.setNowMs(nowMs);
      await Promise.all(
        devices.map(device =>
          device.runCommand({
            type: 'setClockOffset',
            offsetMs: clock.getOffsetMs(),
          }),
        ),
      );
    }
    await provide({
      getInstant: () => new Date(clock.getNowMs()).toISOString(),
      setTime: instant => setNowMs(Date.parse(instant)),
      advanceTime: durationMs => setNowMs(clock.getNowMs() + durationMs),
    });
  },

  readSignInCode: async ({ environment }, provide) => {
    await provide(async email => {
      const findCode = () =>
        environment.inbox
          .listMessages()
          .find(message => message.recipient === email && message.signInCode)
          ?.signInCode;
      await expect.poll(findCode, `a sign-in code for ${email}`).toBeDefined();
      return findCode()!;
    });
  },

  owner: async ({ environment }, provide) => {
    const { session, restaurant } = await environment.api.createOwner({
      email: 'marie@example.com',
      displayName: 'Marie',
      name: 'Chez Marie',
      permitNumber: '12345678',
    });
    await provide({ ...session, restaurant });
  },

  staff: async ({ environment, owner }, provide) => {
    await provide(
      await environment.api.createStaff(owner.restaurant, {
        email: 'samuel@example.com',
        displayName: 'Samuel',
      }),
    );
  },

  demo: async ({ environment }, provide) => {
    await provide(await seedDemo(environment));
  },
});
