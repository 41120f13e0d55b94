import { createAppliance } from '@frimas/domain/testing/factories';
import type { Page } from '@playwright/test';
import type { Database } from '../server/src/database/createDatabase';
import { photographDisplay } from './flows/photos';
import { getTodayRow, typeTemperature } from './flows/readings';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';

const FRIDGE_DISPLAY = { text: '2.8', unit: 'C' } as const;

let device: Device;
let page: Page;

test.beforeEach(async ({ environment, owner, clock, openDevice }) => {
  await environment.api.pushChanges(owner, [
    {
      entityType: 'appliance',
      record: createAppliance({
        name: 'Walk-in',
        createdAt: clock.getInstant(),
      }),
    },
  ]);
  device = await openDevice(owner);
  page = device.page;
  await getTodayRow(page, 'Walk-in').click();
});

/** Returns the server's readings whose photo it has. */
function listPhotoReadings(database: Database) {
  return database
    .selectFrom('readings')
    .innerJoin('media', 'media.id', 'readings.mediaId')
    .select(['valueC', 'source', 'photoProposedC'])
    .execute();
}

async function saveManually(text: string) {
  await page.getByRole('button', { name: 'Saisir manuellement' }).click();
  await typeTemperature(page, text);
  await page.getByRole('button', { name: 'Enregistrer', exact: true }).click();
}

async function openHistoryEntry(otherPage: Page) {
  await otherPage.getByRole('tab', { name: 'Historique' }).click();
  await otherPage.getByRole('button', { name: /2,8\s°C/ }).click();
}

test('acceptance check 5: a display showing 2.8 is saved with source photo', async ({
  environment,
}) => {
  await photographDisplay(device, FRIDGE_DISPLAY);
  await expect(page.getByLabel('Température : 2,8 °C')).toBeVisible();

  await page.getByRole('button', { name: 'Confirmer' }).click();

  await expect
    .poll(() => listPhotoReadings(environment.dependencies.database))
    .toEqual([{ valueC: 2.8, source: 'photo', photoProposedC: 2.8 }]);
});

test('acceptance check 6: offline, a manual entry keeps its photo', async ({
  environment,
}) => {
  await device.setOffline(true);
  await photographDisplay(device, FRIDGE_DISPLAY);
  await expect(page.getByText('Pas de connexion')).toBeVisible();

  await saveManually('2,8');
  await expect(getTodayRow(page, 'Walk-in')).toContainText('En attente');
  await device.restartApp();
  await device.setOffline(false);

  await expect
    .poll(() => listPhotoReadings(environment.dependencies.database))
    .toEqual([{ valueC: 2.8, source: 'manual', photoProposedC: null }]);
});

test('a double tap on Edit does not reach the Save button under it', async () => {
  await photographDisplay(device, FRIDGE_DISPLAY);

  await page.getByRole('button', { name: 'Modifier la valeur' }).dblclick();
  await page.getByRole('button', { name: 'Effacer' }).click();

  await expect(page.getByLabel('Température : 2, °C')).toBeVisible();
});

test('a display showing dEF gets no proposal', async () => {
  await photographDisplay(device, { text: 'dEF', unit: null });

  await expect(page.getByText('Impossible de lire l’afficheur')).toBeVisible();
});

test("another device's History shows the photo once it is uploaded", async ({
  openDevice,
  staff,
}) => {
  await device.updateSettings({ errorCode: 'internal_error', url: '/media' });
  await photographDisplay(device, FRIDGE_DISPLAY);
  await saveManually('2,8');
  const { page: staffPage } = await openDevice(staff);
  await openHistoryEntry(staffPage);
  await expect(staffPage.getByText('ne l’a pas encore envoyée')).toBeVisible();

  await device.updateSettings({ errorCode: undefined });
  await device.runCommand({ type: 'runBackgroundTask' });

  await expect(
    staffPage.getByRole('button', { name: 'Agrandir' }).locator('img'),
  ).toBeAttached();
});
