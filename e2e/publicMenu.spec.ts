import AxeBuilder from '@axe-core/playwright';
import {
  createDish,
  createMenuPublication,
} from '@frimas/domain/testing/factories';
import { createIngredient } from '@frimas/domain/testing/ingredients';
import { expect, test } from './support/fixtures';

const MATCH_TEXT = 'Contient un de vos allergènes';

test.beforeEach(async ({ environment, owner }) => {
  const dishes = [
    createDish({
      name: 'Pad thaï',
      description: 'Nouilles sautées',
      ingredients: [createIngredient({ receivedOn: '2026-03-01' })],
    }),
    createDish({
      name: 'W'.repeat(100),
      allergens: ['milk'],
      ingredients: [createIngredient({ lotOrOrigin: '9'.repeat(100) })],
    }),
    createDish({ name: '<script>alert(1)</script>', allergens: [] }),
  ];
  await environment.api.pushChanges(owner, [
    ...dishes.map(record => ({ entityType: 'dish' as const, record })),
    {
      entityType: 'menuPublication',
      record: createMenuPublication({ id: owner.restaurant.id }),
    },
  ]);
});

for (const locale of ['fr', 'en']) {
  test(`the ${locale} menu has no axe violation`, async ({ page, owner }) => {
    await page.goto(`${owner.restaurant.menuUrl}?lang=${locale}`);
    await page.getByRole('checkbox').first().check();

    const { violations } = await new AxeBuilder({ page }).analyze();

    expect(violations).toEqual([]);
  });
}

test('the unavailable page has no axe violation', async ({
  page,
  environment,
}) => {
  await page.goto(`${environment.serverUrl}/m/unknown`);

  const { violations } = await new AxeBuilder({ page }).analyze();

  expect(violations).toEqual([]);
});

test('output escaping: a dish named with a script tag shows as text', async ({
  page,
  owner,
}) => {
  await page.goto(owner.restaurant.menuUrl);

  await expect(
    page.getByRole('heading', { name: '<script>alert(1)</script>' }),
  ).toBeVisible();
});

test('a visit with a ticked allergen makes one request', async ({
  page,
  owner,
}) => {
  const requestedUrls: string[] = [];
  page.on('request', request => requestedUrls.push(request.url()));

  await page.goto(owner.restaurant.menuUrl);
  await page.getByRole('checkbox', { name: 'Arachides' }).check();

  expect(requestedUrls).toEqual([owner.restaurant.menuUrl]);
});

test('long unbroken text does not widen the page', async ({ page, owner }) => {
  await page.goto(owner.restaurant.menuUrl);

  await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 360);
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('a ticked allergen marks only the dishes that declare it', async ({
    page,
    owner,
  }) => {
    await page.goto(owner.restaurant.menuUrl);

    await page.getByRole('checkbox', { name: 'Arachides' }).check();

    const markedDishes = page
      .getByRole('article')
      .filter({ has: page.getByText(MATCH_TEXT).filter({ visible: true }) });
    await expect(markedDishes.getByRole('heading', { level: 3 })).toHaveText([
      'Pad thaï',
    ]);
  });
});
