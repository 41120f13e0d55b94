import { randomUUID } from 'node:crypto';
import type { Dish } from '../records/dish';
import { CREATED_AT, createDish, OWNER_ID } from '../testing/factories';
import { createIngredient } from '../testing/ingredients';
import { listDishChanges } from './dishChanges';

const context = {
  assignedBy: OWNER_ID,
  createdAt: CREATED_AT,
  createId: randomUUID,
};
const peanuts = createIngredient({ lotOrOrigin: 'L-2231' });
const dish = createDish({ ingredients: [peanuts] });

function listAssignments(storedDish: Dish | null, editedDish: Dish) {
  return listDishChanges(storedDish, editedDish, context)
    .filter(change => change.entityType === 'lotAssignment')
    .map(change => change.record);
}

test('the dish precedes its assignments', () => {
  expect(listDishChanges(null, dish, context)).toMatchObject([
    { entityType: 'dish', record: dish },
    {
      entityType: 'lotAssignment',
      record: { dishId: dish.id, lotOrOrigin: 'L-2231' },
    },
  ]);
});

test('an edit that changes no ingredient assigns nothing', () => {
  expect(listAssignments(dish, { ...dish, visible: false })).toEqual([]);
});

test.each([
  { lotOrOrigin: 'L-2240' },
  { supplier: 'Other supplier' },
  { receivedOn: '2026-03-01' },
  { name: 'Cashews' },
])('an ingredient changed by %j gets an assignment', changedField => {
  const ingredients = [{ ...peanuts, ...changedField }];

  expect(listAssignments(dish, { ...dish, ingredients })).toMatchObject([
    { ingredientId: peanuts.id, isRemoval: false },
  ]);
});

test('a removed ingredient gets a removal that repeats its lot', () => {
  expect(listAssignments(dish, { ...dish, ingredients: [] })).toMatchObject([
    { ingredientId: peanuts.id, lotOrOrigin: 'L-2231', isRemoval: true },
  ]);
});

test('archiving a dish ends the use of its lots', () => {
  expect(listAssignments(dish, { ...dish, archived: true })).toMatchObject([
    { isRemoval: true },
  ]);
});

test('restoring a dish assigns its lots again', () => {
  expect(listAssignments({ ...dish, archived: true }, dish)).toMatchObject([
    { lotOrOrigin: 'L-2231', isRemoval: false },
  ]);
});
