import type { Page } from '@playwright/test';

/** Signs in through the screens, starting from Sign in. */
export async function signIn(
  page: Page,
  email: string,
  readSignInCode: (email: string) => Promise<string>,
) {
  await page.getByLabel('Courriel').fill(email);
  await page.getByRole('button', { name: 'Recevoir un code' }).click();
  const codeInput = page.getByLabel('Code à 6 chiffres');
  // Until Code entry opens, the latest code in the inbox may be an earlier one.
  await codeInput.waitFor();
  await codeInput.fill(await readSignInCode(email));
}

export async function createRestaurant(page: Page, name = 'Chez Marie') {
  await page.getByLabel('Votre nom').fill('Marie');
  await page.getByLabel('Nom du restaurant').fill(name);
  await page.getByLabel('Numéro de permis').fill('12345678');
  await page.getByRole('button', { name: 'Créer le restaurant' }).click();
}

export async function joinRestaurant(page: Page, inviteCode: string) {
  await page.getByRole('radio', { name: 'Se joindre à une équipe' }).click();
  await page.getByLabel('Votre nom').fill('Samuel');
  await page
    .getByRole('textbox', { name: 'Code d’invitation' })
    .fill(inviteCode);
  await page.getByRole('button', { name: 'Se joindre à l’équipe' }).click();
}

/** Signs out from any tab, discarding queued records. */
export async function signOut(page: Page) {
  await page.getByRole('tab', { name: 'Réglages' }).click();
  await page.getByRole('button', { name: 'Se déconnecter' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'se déconnecter' })
    .click();
}
