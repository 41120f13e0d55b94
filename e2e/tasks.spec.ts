import { createCleaningTask } from '@frimas/domain/testing/factories';
import { getTodayRow } from './flows/readings';
import { expect, test } from './support/fixtures';

// Midnight is the restaurant's, in America/Toronto, and not the device's.
test.use({ timezoneId: 'America/Vancouver' });

test('acceptance check 8: a daily task done at 09:00 is due again at midnight', async ({
  openDevice,
  environment,
  owner,
  staff,
  clock,
}) => {
  await environment.api.pushChanges(owner, [
    {
      entityType: 'cleaningTask',
      record: createCleaningTask({
        name: 'Sanitize counters',
        createdAt: clock.getInstant(),
      }),
    },
  ]);
  const { page } = await openDevice(staff);
  const row = getTodayRow(page, 'Sanitize counters');

  await row.click();
  await page.getByRole('button', { name: 'Marquer comme faite' }).click();
  await expect(row).toContainText(/Faite à 9\sh\s0\d · Samuel/);
  await expect(row).toContainText('Synchronisé');

  await clock.setTime('2027-02-17T23:58:00-05:00');
  await expect(row.getByText('Fait', { exact: true })).toBeVisible();

  await clock.setTime('2027-02-18T00:00:00-05:00');
  await expect(row).toContainText('À faire');
});
