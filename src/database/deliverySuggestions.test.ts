import type { Delivery } from '@frimas/domain/records/delivery';
import { createDelivery, createDish } from '@frimas/domain/testing/factories';
import { createIngredient } from '@frimas/domain/testing/ingredients';
import { createSeededDatabase } from '../testing/createSeededDatabase';
import { loadDeliverySuggestions } from './deliverySuggestions';

function createProductDelivery(
  product: string,
  fields: Partial<Delivery> = {},
) {
  return createDelivery({
    lines: [{ product, lotOrOrigin: 'L-1', quantity: '' }],
    ...fields,
  });
}

test('a supplier’s products are listed once each, newest first', async () => {
  const database = await createSeededDatabase({
    delivery: [
      createProductDelivery('Leeks', { date: '2026-03-01' }),
      createProductDelivery('Beets', { date: '2026-03-02' }),
      createProductDelivery('Beets', { date: '2026-02-28' }),
    ],
  });

  const { suppliedProducts } = await loadDeliverySuggestions(database);

  expect(suppliedProducts).toEqual([
    { supplier: 'Test supplier', products: ['Beets', 'Leeks'] },
  ]);
});

test.each([
  ['a corrected delivery suggests its current product', false, ['Leeks']],
  ['a void delivery suggests no product', true, []],
])('%s', async (_title, isVoid, expectedProducts) => {
  const original = createProductDelivery('Leaks');
  const database = await createSeededDatabase({
    delivery: [
      original,
      createProductDelivery('Leeks', { amendsId: original.id, isVoid }),
    ],
  });

  const { products } = await loadDeliverySuggestions(database);

  expect(products).toEqual(expectedProducts);
});

test('an archived dish suggests no product', async () => {
  const database = await createSeededDatabase({
    dish: [
      createDish({ ingredients: [createIngredient({ name: 'Leeks' })] }),
      createDish({
        ingredients: [createIngredient({ name: 'Beets' })],
        archived: true,
      }),
    ],
  });

  const { products } = await loadDeliverySuggestions(database);

  expect(products).toEqual(['Leeks']);
});
