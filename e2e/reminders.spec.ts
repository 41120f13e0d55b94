import {
  APPLIANCE_ID,
  createAppliance,
  createCleaningTask,
  createReading,
} from '@frimas/domain/testing/factories';
import { HOUR_MS, MINUTE_MS } from '@frimas/domain/time/calendar';
import { getTodayRow, logReading } from './flows/readings';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';

async function listDisplayedTitles(device: Device) {
  const { displayedNotifications } = await device.getState();
  return displayedNotifications.map(({ title }) => title);
}

async function listScheduledTitles(device: Device) {
  const { scheduledNotifications } = await device.getState();
  return scheduledNotifications.map(({ title }) => title);
}

async function waitUntilScheduled(device: Device, title = 'Walk-in') {
  await expect.poll(() => listScheduledTitles(device)).toContain(title);
}

async function tapNotification(device: Device, title: string) {
  await expect.poll(() => listDisplayedTitles(device)).toContain(title);
  const { displayedNotifications } = await device.getState();
  await device.openNotification(
    displayedNotifications.find(entry => entry.title === title)!.id,
  );
}

test.beforeEach(async ({ environment, owner, clock }) => {
  const record = createAppliance({
    id: APPLIANCE_ID,
    readingEveryHours: 1,
    createdAt: clock.getInstant(),
  });
  await environment.api.pushChanges(owner, [
    { entityType: 'appliance', record },
  ]);
});

test('acceptance check 7: a reading is overdue 30 minutes after its reminder', async ({
  openDevice,
  owner,
  clock,
  environment,
}) => {
  const device = await openDevice(owner);
  const row = getTodayRow(device.page, 'Walk-in');
  await logReading(device.page, 'Walk-in', '3');
  await expect(row).toContainText('Synchronisé');
  const loggedAt = clock.getInstant();

  await clock.advanceTime(HOUR_MS);

  const listServerDeliveries = () =>
    environment.dependencies.database
      .selectFrom('reminderDeliveries')
      .innerJoin('reminders', 'reminders.id', 'reminderId')
      .select('targetId')
      .where('dueAt', '>', loggedAt)
      .execute();
  await expect.poll(listServerDeliveries).toEqual([{ targetId: APPLIANCE_ID }]);
  await expect.poll(() => listDisplayedTitles(device)).toEqual(['Walk-in']);
  await expect(row).toContainText('À faire');

  await clock.advanceTime(30 * MINUTE_MS);

  await expect(row).toContainText('En retard');
});

test('a reminder fires offline after a restart', async ({
  openDevice,
  owner,
  clock,
}) => {
  const device = await openDevice(owner);
  await waitUntilScheduled(device);
  await device.setOffline(true);
  await device.restartApp();
  await expect(getTodayRow(device.page, 'Walk-in')).toBeVisible();
  await device.setForeground(false);

  await clock.advanceTime(HOUR_MS);

  await expect.poll(() => listDisplayedTitles(device)).toEqual(['Walk-in']);
});

test("background sync removes the notification of a colleague's reading", async ({
  openDevice,
  owner,
  staff,
  clock,
}) => {
  const ownerDevice = await openDevice(owner);
  await waitUntilScheduled(ownerDevice);
  await ownerDevice.setForeground(false);
  await clock.advanceTime(HOUR_MS);
  await expect
    .poll(() => listDisplayedTitles(ownerDevice))
    .toEqual(['Walk-in']);
  const { page } = await openDevice(staff, {
    notificationPermission: 'denied',
  });
  await logReading(page, 'Walk-in', '3');
  await expect(getTodayRow(page, 'Walk-in')).toContainText('Synchronisé');

  await ownerDevice.runCommand({ type: 'runBackgroundTask' });

  await expect.poll(() => listDisplayedTitles(ownerDevice)).toEqual([]);
});

test('a tap on a reading reminder opens Log Reading', async ({
  openDevice,
  owner,
  clock,
}) => {
  const device = await openDevice(owner);
  await waitUntilScheduled(device);
  await clock.advanceTime(HOUR_MS);

  await tapNotification(device, 'Walk-in');

  await expect(
    device.page.getByRole('button', { name: 'Virgule' }),
  ).toBeVisible();
});

test('granting the permission from Today schedules the reminders', async ({
  openDevice,
  owner,
}) => {
  const device = await openDevice(owner, {
    notificationPermission: 'undetermined',
  });

  await device.page
    .getByRole('button', { name: 'Activer les rappels' })
    .click();
  await device.page.getByRole('button', { name: 'Allow' }).click();

  await expect.poll(() => listScheduledTitles(device)).toContain('Walk-in');
});

test("the owner's task reminder time reaches a staff device", async ({
  openDevice,
  owner,
  staff,
  clock,
  environment,
}) => {
  const record = createCleaningTask({ createdAt: clock.getInstant() });
  await environment.api.pushChanges(owner, [
    { entityType: 'cleaningTask', record },
  ]);
  const staffDevice = await openDevice(staff);
  const { page } = await openDevice(owner);
  await page.getByRole('tab', { name: 'Réglages' }).click();
  await page.getByRole('button', { name: /^Rappels,/ }).click();

  await page.getByRole('button', { name: /^Tâches de nettoyage, 20/ }).click();
  await page.getByTestId('date-picker').fill('15:30');
  await page.getByTestId('date-picker').press('Enter');

  await expect
    .poll(async () => (await staffDevice.getState()).scheduledNotifications)
    .toContainEqual(
      expect.objectContaining({
        title: 'Sanitize counters',
        fireAtMs: Date.parse('2027-02-17T15:30:00-05:00'),
      }),
    );
});

test("a staff member's out-of-range reading reaches the owner's inbox", async ({
  owner,
  staff,
  clock,
  environment,
}) => {
  const record = createReading({
    valueC: 7,
    correctiveAction: 'doorClosed',
    takenBy: staff.user.id,
    takenAt: clock.getInstant(),
    createdAt: clock.getInstant(),
  });

  await environment.api.pushChanges(staff, [{ entityType: 'reading', record }]);

  await expect.poll(environment.inbox.listMessages).toContainEqual(
    expect.objectContaining({
      recipient: owner.user.email,
      subject: expect.stringContaining('relevé hors limites (Walk-in'),
    }),
  );
});

test('an app restart does not repeat the banner of a notification', async ({
  openDevice,
  owner,
  clock,
}) => {
  const device = await openDevice(owner);
  const banner = device.page.locator('.notifications button');
  await logReading(device.page, 'Walk-in', '3');
  await expect(getTodayRow(device.page, 'Walk-in')).toContainText(
    'Synchronisé',
  );
  await clock.advanceTime(HOUR_MS);
  await banner.waitFor({ state: 'attached' });

  await device.restartApp();
  await device.page.getByRole('tab', { name: 'Aujourd’hui' }).waitFor();

  await expect(banner).toHaveCount(0);
});
