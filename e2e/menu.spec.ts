import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect, test } from './support/fixtures';

async function decodeQrCode(screenshot: Buffer) {
  const { data, info } = await sharp(screenshot)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

async function publishPeanutDish(page: Page) {
  await page.getByRole('tab', { name: 'Menu' }).click();
  await page.getByRole('button', { name: 'Ajouter un plat' }).click();
  await page.getByRole('textbox', { name: 'Nom du plat' }).fill('Poulet satay');
  await page.getByRole('button', { name: 'Ajouter un ingrédient' }).click();
  await page.getByRole('textbox', { name: 'Ingrédient' }).fill('Sauce maison');
  await page.getByRole('textbox', { name: 'Lot ou origine' }).fill('L-2231');
  await page.getByRole('button', { name: 'Terminé' }).click();
  await page.getByRole('checkbox', { name: 'Arachides' }).click();
  await page.getByRole('button', { name: 'Enregistrer' }).click();
  await page.getByRole('button', { name: 'Confirmer et enregistrer' }).click();
  await page.getByRole('button', { name: 'Publier le menu' }).click();
  await expect(
    page.getByRole('img', { name: 'Code QR du menu' }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Retirer le menu public' }),
  ).toBeVisible();
  await expect(page.getByText('Les clients ne voient pas encore')).toHaveCount(
    0,
  );
}

test('acceptance check 10: the QR code opens the menu until it is unpublished', async ({
  openDevice,
  owner,
  page: dinerPage,
}) => {
  const { page } = await openDevice(owner);
  await publishPeanutDish(page);

  await dinerPage.goto((await decodeQrCode(await page.screenshot()))!);

  const dish = dinerPage.getByRole('article');
  await expect(dish.getByText('Poulet satay')).toBeVisible();
  await expect(dish.getByText('Arachides')).toBeVisible();
  await expect(dish.getByText('L-2231')).toBeVisible();

  await page.getByRole('button', { name: 'Retirer le menu public' }).click();
  await page.getByRole('button', { name: 'Retirer', exact: true }).click();
  await expect(page.getByText('Menu non publié')).toBeVisible();
  await dinerPage.reload();

  await expect(dinerPage.getByText('Menu unavailable')).toBeVisible();
});

test("the QR screen shares the menu's address", async ({
  openDevice,
  owner,
}) => {
  const { page } = await openDevice(owner);
  await publishPeanutDish(page);

  await page.getByRole('button', { name: 'Partager le lien' }).click();

  await expect(page.getByRole('dialog', { name: 'Share' })).toContainText(
    owner.restaurant.menuUrl,
  );
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 800, height: 1200 }, deviceScaleFactor: 2 });

  test("a table card's code holds the menu's address", async ({
    openDevice,
    owner,
  }) => {
    const { page } = await openDevice(owner);
    await publishPeanutDish(page);

    await page.getByRole('button', { name: 'Imprimer' }).click();

    const sheet = (await page.getByTestId('pdf-page').boundingBox())!;
    const firstCard = {
      ...sheet,
      width: sheet.width / 2,
      height: sheet.height / 2,
    };
    await expect
      .poll(async () =>
        decodeQrCode(await page.screenshot({ clip: firstCard })),
      )
      .toBe(owner.restaurant.menuUrl);
  });
});

test('a tablet shows every allergen of the filter without scrolling', async ({
  openDevice,
  demo,
}) => {
  const { page } = await openDevice(demo.staff);
  await page.setViewportSize({ width: 1024, height: 768 });

  await page.getByRole('tab', { name: 'Menu' }).click();

  await expect(page.getByRole('checkbox', { name: 'Sulfites' })).toBeInViewport(
    { ratio: 1 },
  );
});
