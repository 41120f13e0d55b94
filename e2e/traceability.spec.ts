import type { SessionResponse } from '@frimas/domain/api/auth';
import type { Restaurant } from '@frimas/domain/records/restaurant';
import { createDish } from '@frimas/domain/testing/factories';
import { createIngredient } from '@frimas/domain/testing/ingredients';
import { DAY_MS } from '@frimas/domain/time/calendar';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import type { TestEnvironment } from './support/testEnvironment';

async function publishPadThai(
  { api }: TestEnvironment,
  owner: SessionResponse & { restaurant: Restaurant },
  instant: string,
  lotOrOrigin: string,
) {
  const dish = createDish({
    name: 'Pad thaï',
    ingredients: [
      createIngredient({
        name: 'Arachides',
        supplier: 'Noix du Nord',
        lotOrOrigin,
      }),
    ],
    createdAt: instant,
    updatedAt: instant,
  });
  const publication = {
    id: owner.restaurant.id,
    menuPublished: true,
    updatedAt: instant,
  };
  await api.pushChanges(owner, [
    { entityType: 'dish', record: dish },
    { entityType: 'menuPublication', record: publication },
  ]);
}

async function logPeanutDelivery(page: Page, lot: string) {
  await page.getByRole('button', { name: 'Inscrire une livraison' }).click();
  await page.getByRole('button', { name: 'Noix du Nord', exact: true }).click();
  await page.getByRole('button', { name: 'Ajouter un produit' }).click();
  await page.getByRole('button', { name: 'Arachides' }).click();
  await page.getByRole('textbox', { name: 'Lot ou origine' }).fill(lot);
  await page.getByRole('button', { name: 'Enregistrer' }).click();
}

async function applyOfferedLot(page: Page) {
  await page.getByRole('button', { name: 'Lots à mettre à jour' }).click();
  await page.getByRole('button', { name: 'Appliquer à 1 plat' }).click();
  await expect(page.getByText('Lots à mettre à jour')).toHaveCount(0);
}

async function searchRecall(page: Page, query: string) {
  await page.getByRole('tab', { name: 'Menu' }).click();
  await page.getByRole('button', { name: 'Rappel d’aliments' }).click();
  await page
    .getByRole('searchbox', { name: 'Lot, produit ou fournisseur' })
    .fill(query);
}

test('an offline search finds a delivered lot after the dish is assigned another', async ({
  openDevice,
  environment,
  owner,
  staff,
  clock,
}) => {
  await publishPadThai(environment, owner, clock.getInstant(), '');
  const ownerDevice = await openDevice(owner);
  const staffDevice = await openDevice(staff);
  const { page } = ownerDevice;
  await logPeanutDelivery(staffDevice.page, 'L-2231');
  await applyOfferedLot(page);
  await clock.advanceTime(2 * DAY_MS);
  await logPeanutDelivery(staffDevice.page, 'L-2300');
  await applyOfferedLot(page);

  await ownerDevice.setOffline(true);
  await searchRecall(page, 'l 2231');

  await expect(
    page.getByText('Utilisé du 17 févr. 2027 au 19 févr. 2027'),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Noix du Nord' }),
  ).toContainText('L-2231');
});

test('a delivery logged offline with only a photo is listed when no lot matches', async ({
  openDevice,
  staff,
}) => {
  const device = await openDevice(staff);
  const { page } = device;
  await page.getByRole('button', { name: 'Inscrire une livraison' }).click();
  await device.setOffline(true);
  await page.getByRole('textbox', { name: 'Fournisseur' }).fill('Noix du Nord');
  await page.getByRole('button', { name: 'Prendre une photo' }).click();
  await page.getByRole('button', { name: 'Prendre la photo' }).click();
  await page.getByRole('button', { name: 'Enregistrer' }).click();

  await searchRecall(page, 'L-2231');

  await expect(
    page.getByRole('button', { name: 'Noix du Nord' }),
  ).toContainText('vérifiez la facture');
});

test('a dish hidden offline leaves the public menu when the warning ends', async ({
  openDevice,
  environment,
  owner,
  clock,
  request,
}) => {
  await publishPadThai(environment, owner, clock.getInstant(), 'L-2231');
  const device = await openDevice(owner);
  const { page } = device;
  const warning = page.getByText('Les clients voient encore 1 plat');
  await searchRecall(page, 'L-2231');
  await device.setOffline(true);
  await page.getByRole('button', { name: 'Masquer des plats' }).click();
  await page.getByRole('button', { name: 'Masquer 1 plat' }).click();
  await expect(warning).toBeVisible();

  await device.setOffline(false);

  await expect(warning).toBeHidden();
  const response = await request.get(owner.restaurant.menuUrl);
  await expect(response).toBeOK();
  expect(await response.text()).not.toContain('Pad thaï');
});
