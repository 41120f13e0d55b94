import { getNextSortOrder, listReorderedDishes, sortDishes } from './menuOrder';

const dishes = [
  { id: 'a', sortOrder: 0 },
  { id: 'b', sortOrder: 1 },
  { id: 'c', sortOrder: 2 },
];

test('dishes with the same sortOrder are ordered by id', () => {
  const tiedDishes = [
    { id: 'b', sortOrder: 0 },
    { id: 'a', sortOrder: 0 },
  ];

  expect(sortDishes(tiedDishes).map(({ id }) => id)).toEqual(['a', 'b']);
});

test('a new dish gets the highest sortOrder', () => {
  expect(getNextSortOrder(dishes)).toBe(3);
});

test('reordering rewrites only the dishes that move', () => {
  expect(listReorderedDishes(dishes, ['a', 'c', 'b'])).toEqual([
    { id: 'b', sortOrder: 2 },
    { id: 'c', sortOrder: 1 },
  ]);
});

test('a dish missing from orderedIds is not rewritten', () => {
  expect(listReorderedDishes(dishes, ['a', 'b'])).toEqual([]);
});
