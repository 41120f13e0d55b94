import { createDish } from '../testing/factories';
import { createIngredient } from '../testing/ingredients';
import { searchDishes } from './searchDishes';

const dishes = [
  createDish({ name: 'Burger 100% bœuf' }),
  createDish({
    name: 'Crème brûlée',
    ingredients: [createIngredient({ name: 'Sirop d’érable' })],
  }),
];

test.each([
  [' BRULEE  creme ', ['Crème brûlée']],
  ["sirop d'erable", ['Crème brûlée']],
  ['boeuf', ['Burger 100% bœuf']],
  ['100%', ['Burger 100% bœuf']],
  ['.*', []],
  [' ', ['Burger 100% bœuf', 'Crème brûlée']],
])('a search for "%s" finds %j', (query, expected) => {
  expect(searchDishes(dishes, query).map(({ name }) => name)).toEqual(expected);
});
