import { createAppliance } from '@frimas/domain/testing/factories';
import type { Page } from '@playwright/test';
import { getTodayRow } from './flows/readings';
import { expect, test } from './support/fixtures';

// The browser has no on-screen keyboard; this is the area that one leaves on a 360 x 640 phone.
const VIEWPORT_ABOVE_KEYBOARD = { width: 360, height: 360 };

async function leaveEditedForm(page: Page) {
  await page.getByRole('button', { name: 'Ajouter un appareil' }).click();
  await page.getByRole('textbox', { name: 'Nom' }).fill('Chambre froide');
  await page.getByRole('button', { name: 'Retour' }).click();
}

test('the focused field stays visible when the keyboard opens', async ({
  openDevice,
}) => {
  const { page } = await openDevice();
  await page.getByLabel('Courriel').click();

  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await expect(page.getByLabel('Courriel')).toBeInViewport({ ratio: 1 });
});

test('the keypad fits a 320 x 568 phone under a two-line name', async ({
  openDevice,
  owner,
  environment,
}) => {
  const name = 'Réfrigérateur à deux portes du garde-manger';
  await environment.api.pushChanges(owner, [
    { entityType: 'appliance', record: createAppliance({ name }) },
    { entityType: 'appliance', record: createAppliance() },
  ]);
  const { page } = await openDevice(owner);
  await page.setViewportSize({ width: 320, height: 568 });

  await getTodayRow(page, name).click();
  await page.getByRole('button', { name: 'Enregistrer et suivant' }).waitFor();

  await expect(page.getByRole('button', { name: 'Virgule' })).toBeInViewport({
    ratio: 1,
  });
});

test('cancelling the exit from an edited form keeps its text', async ({
  openDevice,
  owner,
}) => {
  const { page } = await openDevice(owner);
  await leaveEditedForm(page);

  await page.getByRole('button', { name: 'Continuer la saisie' }).click();

  await expect(page.getByRole('textbox', { name: 'Nom' })).toHaveValue(
    'Chambre froide',
  );
});

test('confirming the exit from an edited form returns to the tabs', async ({
  openDevice,
  owner,
}) => {
  const { page } = await openDevice(owner);
  await leaveEditedForm(page);

  await page.getByRole('button', { name: 'Quitter sans enregistrer' }).click();

  await expect(page.getByRole('tab', { name: 'Réglages' })).toBeVisible();
});
