import { createDish } from '../testing/factories';
import { createIngredient } from '../testing/ingredients';
import { listAllergenHints, listSuggestedAllergens } from './allergenHints';

test.each([
  ['Tahini', ['sesame']],
  ['Beurre non salé', ['milk']],
  ['Farine tout usage', ['wheat']],
  ['OEUFS', ['eggs']],
  ['Jaunes d’œufs', ['eggs']],
  ['creme 35%', ['milk']],
  ['Fromage en grains', ['milk']],
  ['Fromage à pâte ferme', ['milk']],
  ['Lait sans lactose', ['milk']],
  ['Lactose-free milk', ['milk']],
  ["Beurre d'arachide", ['peanuts']],
  ['Beurre de pinottes', ['peanuts']],
  ['Crunchy peanut butter', ['peanuts']],
  ['Peanuts, butter', ['peanuts', 'milk']],
  ['Beurre aux amandes', ['treeNuts', 'milk']],
  ['Beurre noisette', ['milk']],
  ['Lait d’amande', ['treeNuts']],
  ['Crème d’amande', ['treeNuts', 'milk', 'eggs']],
  ['Crème de tomates', ['milk']],
  ['Oat milk', ['gluten']],
  ['Farine de seigle', ['gluten']],
  ['Noix de Grenoble', ['treeNuts']],
  ['Noix de Saint-Jacques', ['molluscs']],
  ['Pacanes', ['treeNuts']],
  ['Sauce soya', ['soy', 'wheat']],
  ['Mayonnaise', ['eggs', 'mustard']],
  ['Mayonnaise végane', ['mustard']],
  ['Pain sans gluten et sauce soya', ['soy', 'wheat']],
  ['Goberge', ['fish']],
  ['Anchovies', ['fish']],
  ['Crevettes de Matane', ['crustaceans']],
  ['Fruits de mer', ['fish', 'crustaceans', 'molluscs']],
  ['Vinaigre de vin rouge', ['sulphites']],
  ['Guédille au homard', ['crustaceans', 'wheat']],
  ['Migneron de Charlevoix', ['milk']],
  ['Doré du lac Saint-Pierre', ['fish']],
  ['Œufs de saumon', ['fish']],
  ['Lait de poule', ['milk', 'eggs']],
  ['Crème de pistache', ['treeNuts', 'milk']],
  ['Pain sans gluten (contient du blé)', ['wheat']],
  ['Fromage (non végane)', ['milk']],
])('%s suggests %j', (name, expected) => {
  expect(listSuggestedAllergens(name)).toEqual(expected);
});

test.each([
  'Laitue romaine',
  'Blé d’Inde',
  'Bleuets',
  'Bœuf haché',
  'Lait de coco',
  'Lait de noix de coco',
  'Noix de muscade',
  'Beurre d’érable',
  'Crème de tartre',
  'Veau de lait',
  'Pâte de tomates',
  'Farine de sarrasin',
  'Nouilles de riz',
  'Pain sans gluten',
  'Courge spaghetti',
  'Vinaigre blanc',
  'Oignons dorés',
  'Eggplant',
  'Butternut squash',
  'Nutmeg',
  'Buckwheat flour',
  'Oyster mushrooms',
  'Gluten-free pasta',
  '',
])('"%s" suggests nothing', name => {
  expect(listSuggestedAllergens(name)).toEqual([]);
});

test('a hint lists every name that suggests its allergen', () => {
  const dish = createDish({
    name: 'Poutine',
    ingredients: ['Beurre', 'Sel'].map(name => createIngredient({ name })),
  });

  expect(listAllergenHints(dish)).toEqual([
    { allergen: 'milk', names: ['Beurre', 'Poutine'] },
  ]);
});

test('a declared allergen gets no hint', () => {
  expect(
    listAllergenHints(createDish({ name: 'Poutine', allergens: ['milk'] })),
  ).toEqual([]);
});

test('a hint quotes the part of the description that suggests it', () => {
  const dish = createDish({
    name: 'Poulet grillé',
    description: 'Riz au jasmin, sauce aux arachides et coriandre.',
    ingredients: [],
    allergens: [],
  });

  expect(listAllergenHints(dish)).toEqual([
    { allergen: 'peanuts', names: ['sauce aux arachides'] },
  ]);
});
