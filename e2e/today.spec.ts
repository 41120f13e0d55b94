import { createAppliance } from '@frimas/domain/testing/factories';
import type { Page } from '@playwright/test';
import { getTodayRow, logReading } from './flows/readings';
import { expect, test } from './support/fixtures';

let page: Page;

// Each test starts with Today scrolled past its header.
test.beforeEach(async ({ environment, owner, staff, openDevice }) => {
  await environment.api.pushChanges(
    owner,
    [1, 2, 3, 4, 5, 6, 7, 8, 9].map(number => ({
      entityType: 'appliance',
      record: createAppliance({ name: `Frigo ${number}` }),
    })),
  );
  ({ page } = await openDevice(staff));
  await getTodayRow(page, 'Frigo 1').hover();
  await page.mouse.wheel(0, 2000);
  await expect(getTodayRow(page, 'Frigo 9')).toBeInViewport();
});

test('a new alert is scrolled into view', async () => {
  await logReading(page, 'Frigo 9', '7');
  await page.getByRole('radio', { name: 'Aliments jetés' }).click();

  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Enregistrer' })
    .click();

  await expect(page.getByText('À revérifier')).toBeInViewport();
});

test('pressing the current tab scrolls to the top', async () => {
  await page.getByRole('tab', { name: 'Aujourd’hui' }).click();

  await expect(page.getByText('0 sur 9 fait')).toBeInViewport();
});
