import type { Change } from '@frimas/domain/records/entities';
import {
  APPLIANCE_ID,
  createAppliance,
  createReading,
} from '@frimas/domain/testing/factories';
import { DAY_MS, MINUTE_MS } from '@frimas/domain/time/calendar';
import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { readPdfPages } from '../server/src/exports/testing/readPdfPages';
import { getTodayRow, logReading, typeTemperature } from './flows/readings';
import { expect, test } from './support/fixtures';

function createReadingChange(
  takenBy: string,
  takenAt: string,
  valueC: number,
): Change {
  return {
    entityType: 'reading',
    record: createReading({ takenBy, takenAt, createdAt: takenAt, valueC }),
  };
}

test.beforeEach(async ({ environment, owner, clock }) => {
  await environment.api.pushChanges(owner, [
    {
      entityType: 'appliance',
      record: createAppliance({
        id: APPLIANCE_ID,
        createdAt: clock.getInstant(),
      }),
    },
    createReadingChange(owner.user.id, clock.getInstant(), 3.5),
  ]);
});

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

function openHistory(page: Page) {
  return page.getByRole('tab', { name: 'Historique' }).click();
}

async function openExport(page: Page) {
  await openHistory(page);
  await pressButton(page, 'Exporter');
}

async function readSharedFile(page: Page) {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('dialog', { name: 'Share' }).getByRole('link').click();
  return readFile(await (await downloadPromise).path());
}

test('acceptance check 12: editing a reading 20 minutes old adds an amendment under the original', async ({
  openDevice,
  owner,
  staff,
  clock,
}) => {
  await clock.advanceTime(20 * MINUTE_MS);
  const { page } = await openDevice(owner);
  await openHistory(page);
  await page.getByRole('button', { name: 'Walk-in' }).click();

  await pressButton(page, 'Rectifier');
  await typeTemperature(page, '2,5');
  await pressButton(page, 'Enregistrer');
  await page.getByRole('textbox', { name: 'Motif' }).fill('Mal lu');
  await pressButton(page, 'Enregistrer la rectification');
  await page.getByRole('heading', { name: 'Inscription d’origine' }).waitFor();

  const secondDevice = await openDevice(staff);
  await openHistory(secondDevice.page);
  await expect(
    secondDevice.page.getByRole('button', { name: 'Walk-in' }),
  ).toContainText(/3,5\s°C.*Rectifié.*Rectification.*2,5\s°C.*Mal lu/);
});

test('scrolling History loads the older pages', async ({
  openDevice,
  owner,
  environment,
  clock,
}) => {
  const nowMs = Date.parse(clock.getInstant());
  await environment.api.pushChanges(
    owner,
    Array.from({ length: 47 }, (_, index) =>
      createReadingChange(
        owner.user.id,
        new Date(nowMs - (index + 1) * DAY_MS).toISOString(),
        2,
      ),
    ),
  );
  const { page } = await openDevice(owner);
  await openHistory(page);
  await page.getByRole('heading', { name: 'Hier' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(
      page.getByRole('heading', { name: 'Vendredi 1er janvier 2027' }),
    ).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('staff open a cell’s records offline, read-only, in the inspection view’s language', async ({
  openDevice,
  staff,
}) => {
  const device = await openDevice(staff);
  const { page } = device;
  await getTodayRow(page, 'Walk-in').waitFor();
  await device.setOffline(true);
  await device.restartApp();

  await pressButton(page, 'Vue d’inspection');
  await pressButton(page, 'English');
  await page
    .getByRole('button', { name: 'Walk-in, Wednesday, February 17, In range' })
    .click();

  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(/3\.5\s°C.*Received by the server/);
  await expect(sheet.getByRole('button')).toHaveAccessibleName('Close');
});

test('the shared PDF contains a reading that was pending when Export opened', async ({
  openDevice,
  owner,
}) => {
  const device = await openDevice(owner);
  const { page } = device;
  await getTodayRow(page, 'Walk-in').waitFor();
  await device.updateSettings({ isCaptivePortal: true });
  await logReading(page, 'Walk-in', '1,7');
  await openExport(page);
  await device.updateSettings({ isCaptivePortal: false });

  await pressButton(page, 'Exporter en PDF');
  await page.getByTestId('pdf-page').first().waitFor();
  await pressButton(page, 'Partager ou imprimer');

  const pdfPages = await readPdfPages(await readSharedFile(page));
  expect(pdfPages.flat()).toContain('1,7 °C');
});

test('the shared CSV is in the chosen language', async ({
  openDevice,
  owner,
}) => {
  const { page } = await openDevice(owner);
  await openExport(page);

  await page.getByRole('radio', { name: 'English' }).click();
  await page.getByRole('radio', { name: 'CSV' }).click();
  await pressButton(page, 'Exporter en CSV');

  expect(String(await readSharedFile(page))).toMatch(/Walk-in.*,3\.5,/);
});

test('Export warns about a record that the server did not accept', async ({
  openDevice,
  owner,
}) => {
  const device = await openDevice(owner);
  const { page } = device;
  await getTodayRow(page, 'Walk-in').waitFor();
  await device.updateSettings({
    url: '/sync/push',
    errorCode: 'internal_error',
  });
  await logReading(page, 'Walk-in', '2');
  await openExport(page);

  await pressButton(page, 'Exporter en PDF');

  await expect(page.getByRole('dialog')).toContainText(
    '1 inscription non transmise',
  );
});

test('a slow export can be cancelled', async ({ openDevice, owner }) => {
  const device = await openDevice(owner);
  const { page } = device;
  await openExport(page);
  await device.updateSettings({ url: '/exports/pdf', delayMs: 100_000 });
  await pressButton(page, 'Exporter en PDF');
  await page.getByText('Préparation du fichier…').waitFor();

  await pressButton(page, 'Annuler');

  await expect(
    page.getByRole('button', { name: 'Exporter en PDF' }),
  ).toBeEnabled();
});

test('the last exported file opens offline after a restart', async ({
  openDevice,
  owner,
}) => {
  const device = await openDevice(owner);
  const { page } = device;
  await openExport(page);
  await pressButton(page, 'Exporter en PDF');
  await page.getByTestId('pdf-page').first().waitFor();
  await device.setOffline(true);
  await device.restartApp();

  await openExport(page);
  await page.getByRole('button', { name: 'Dernier fichier exporté' }).click();

  await expect(page.getByTestId('pdf-page').first()).toBeVisible();
});
