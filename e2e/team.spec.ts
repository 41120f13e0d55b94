import { createAppliance } from '@frimas/domain/testing/factories';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { createRestaurant, joinRestaurant, signIn } from './flows/account';
import { getTodayRow, typeTemperature } from './flows/readings';
import { expect, test } from './support/fixtures';

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openSetting(page: Page, name: RegExp) {
  await page.getByRole('tab', { name: 'Réglages' }).click();
  await clickButton(page, name);
}

test("a removal reaches the member's open app", async ({
  openDevice,
  owner,
  staff,
}) => {
  const { page: staffPage } = await openDevice(staff);
  await staffPage.getByRole('tab', { name: 'Réglages' }).waitFor();
  const { page } = await openDevice(owner);
  await openSetting(page, /^Membres/);
  await clickButton(page, 'Samuel, Personnel');

  await clickButton(page, 'Retirer de l’équipe');
  await clickButton(page, 'Retirer');

  await expect(
    staffPage.getByText('Vous ne faites plus partie de ce restaurant'),
  ).toBeVisible();
});

test("a promotion reaches the member's open app", async ({
  openDevice,
  owner,
  staff,
}) => {
  const { page: staffPage } = await openDevice(staff);
  await staffPage.getByRole('tab', { name: 'Réglages' }).click();
  const { page } = await openDevice(owner);
  await openSetting(page, /^Membres/);
  await clickButton(page, 'Samuel, Personnel');

  await clickButton(page, 'Nommer exploitant');
  await clickButton(page, 'Confirmer');

  await clickButton(staffPage, /^Membres/);
  await expect(staffPage.getByTestId('invite-code')).toHaveText(
    owner.restaurant.inviteCode!,
  );
});

test('the code shown after a rotation admits a new member', async ({
  openDevice,
  owner,
  readSignInCode,
}) => {
  const { page } = await openDevice(owner);
  await openSetting(page, /^Membres/);
  await clickButton(page, 'Changer le code');
  await clickButton(page, 'Créer un nouveau code');
  const inviteCode = page.getByTestId('invite-code');
  await expect(inviteCode).not.toHaveText(owner.restaurant.inviteCode!);

  const { page: staffPage } = await openDevice();
  await signIn(staffPage, 'samuel@example.com', readSignInCode);
  await joinRestaurant(staffPage, await inviteCode.innerText());

  await expect(
    page.getByRole('button', { name: 'Samuel, Personnel' }),
  ).toBeVisible();
});

test("a new hire's offline round reaches the owner under their name", async ({
  openDevice,
  owner,
  staff,
  environment,
  clock,
}) => {
  const applianceNames = ['Chambre froide', 'Frigo du bar'];
  await environment.api.pushChanges(
    owner,
    applianceNames.map(name => ({
      entityType: 'appliance',
      record: createAppliance({
        id: randomUUID(),
        name,
        createdAt: clock.getInstant(),
      }),
    })),
  );
  const tablet = await openDevice(staff);
  const { page } = tablet;
  await page.getByRole('tab', { name: 'Réglages' }).click();
  await page.getByRole('switch', { name: 'Tablette partagée' }).click();
  await page.getByRole('tab', { name: 'Aujourd’hui' }).click();
  await tablet.setOffline(true);

  await getTodayRow(page, 'Chambre froide').click();
  await clickButton(page, 'Ajouter mon nom');
  await page.getByRole('textbox', { name: 'Prénom et nom' }).fill('Amina');
  await clickButton(page, 'Ajouter');
  await typeTemperature(page, '3');
  await clickButton(page, 'Enregistrer et suivant');
  await page.getByText(/enregistré$/).waitFor();
  await typeTemperature(page, '2');
  await clickButton(page, 'Enregistrer');
  await tablet.setOffline(false);

  const { page: ownerPage } = await openDevice(owner);
  for (const name of applianceNames) {
    await expect(getTodayRow(ownerPage, name)).toContainText('Amina');
  }
});

test('an owner can create a restaurant after deleting theirs', async ({
  openDevice,
  owner,
}) => {
  const { page } = await openDevice(owner);
  await openSetting(page, /^Renseignements/);
  await clickButton(page, 'Supprimer le restaurant');
  await clickButton(page, 'Continuer');
  await page
    .getByRole('textbox', { name: 'Pour confirmer' })
    .fill('Chez Marie');
  await clickButton(page, 'Supprimer pour de bon');

  await createRestaurant(page, 'Chez Samuel');

  await page.getByRole('tab', { name: 'Réglages' }).click();
  await expect(
    page.getByRole('button', { name: 'Modifier le profil' }),
  ).toContainText('Chez Samuel');
});

test("a deleted account leaves the owner's team list", async ({
  openDevice,
  owner,
  staff,
}) => {
  const { page: ownerPage } = await openDevice(owner);
  await openSetting(ownerPage, /^Membres/);
  const memberRow = ownerPage.getByRole('button', { name: 'Samuel' });
  await memberRow.waitFor();
  const { page } = await openDevice(staff);
  await openSetting(page, /^Modifier le profil/);

  await clickButton(page, 'Supprimer mon compte');
  await clickButton(page, 'Continuer');
  await clickButton(page, 'Supprimer pour de bon');
  await page.getByRole('button', { name: 'Recevoir un code' }).waitFor();

  await expect(memberRow).toBeHidden();
});
