import { normalizeAllergens, toggleAllergen } from './allergens';

test('turning wheat on turns gluten on', () => {
  expect(toggleAllergen([], 'wheat')).toEqual(['wheat', 'gluten']);
});

test('gluten stays on while wheat is on', () => {
  expect(toggleAllergen(['wheat', 'gluten'], 'gluten')).toEqual([
    'wheat',
    'gluten',
  ]);
});

test('turning wheat off leaves gluten on', () => {
  expect(toggleAllergen(['wheat', 'gluten'], 'wheat')).toEqual(['gluten']);
});

test('a repeated allergen is listed once', () => {
  expect(normalizeAllergens(['milk', 'milk'])).toEqual(['milk']);
});
