import type { Ingredient } from '../records/dish';
import { createIngredient } from '../testing/ingredients';
import { EMPTY_DISH_CONTENT, type DishContent } from './dishContent';
import { mergeDishContent } from './mergeDishContent';

const cheese = createIngredient({ name: 'Fromage', lotOrOrigin: 'L-1' });
const base: DishContent = {
  ...EMPTY_DISH_CONTENT,
  name: 'Poutine',
  allergens: ['milk'],
  ingredients: [cheese],
};

function mergeEdits(
  localFields: Partial<DishContent>,
  remoteFields: Partial<DishContent>,
) {
  return mergeDishContent({
    base,
    local: { ...base, ...localFields },
    remote: { ...base, ...remoteFields },
  });
}

function editCheese(fields: Partial<Ingredient>) {
  return { ingredients: [{ ...cheese, ...fields }] };
}

test('edits to different fields are both kept', () => {
  const { merged } = mergeEdits({ name: 'Poutine maison' }, { visible: false });

  expect(merged).toMatchObject({ name: 'Poutine maison', visible: false });
});

test('an allergen that either edit declares is kept', () => {
  const { merged } = mergeEdits(
    { allergens: ['soy'] },
    { allergens: ['sesame', 'milk'] },
  );

  expect(merged.allergens).toEqual(['sesame', 'milk', 'soy']);
});

test('edits to different fields of one ingredient are both kept', () => {
  const { merged } = mergeEdits(
    editCheese({ name: 'Cheddar' }),
    editCheese({ lotOrOrigin: 'L-2' }),
  );

  expect(merged.ingredients).toMatchObject([
    { name: 'Cheddar', lotOrOrigin: 'L-2' },
  ]);
});

test('ingredients added by each edit are kept', () => {
  const { merged } = mergeEdits(
    { ingredients: [cheese, createIngredient({ name: 'Sauce' })] },
    { ingredients: [cheese, createIngredient({ name: 'Frites' })] },
  );

  expect(merged.ingredients.map(({ name }) => name)).toEqual([
    'Fromage',
    'Sauce',
    'Frites',
  ]);
});

test('an ingredient removed remotely stays removed', () => {
  expect(mergeEdits({}, { ingredients: [] }).merged.ingredients).toEqual([]);
});

test('an ingredient removed locally is kept when its lot changed remotely', () => {
  const { merged } = mergeEdits(
    { ingredients: [] },
    editCheese({ lotOrOrigin: 'L-2' }),
  );

  expect(merged.ingredients).toMatchObject([{ lotOrOrigin: 'L-2' }]);
});

test('a remote value that the local edit replaces is reported', () => {
  const { overriddenTexts } = mergeEdits(
    editCheese({ lotOrOrigin: 'L-3' }),
    editCheese({ lotOrOrigin: 'L-2' }),
  );

  expect(overriddenTexts).toEqual(['L-2']);
});
