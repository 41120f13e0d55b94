import type { Page } from '@playwright/test';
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
