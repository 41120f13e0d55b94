import { createExportSlots } from './exportSlots';

function acquireSlots(restaurantIds: string[]) {
  const slots = createExportSlots();
  restaurantIds.forEach(slots.acquireSlot);
  return slots;
}

test("a restaurant's fifth export is refused", () => {
  const slots = acquireSlots(['a', 'a', 'a', 'a']);

  expect(() => slots.acquireSlot('a')).toThrow('4 per restaurant');
});

test('one restaurant cannot take every slot', () => {
  const slots = acquireSlots(['a', 'a', 'a', 'a']);

  expect(() => slots.acquireSlot('b')).not.toThrow();
});

test('the seventh export is refused', () => {
  const slots = acquireSlots(['a', 'b', 'c', 'd', 'e', 'f']);

  expect(() => slots.acquireSlot('g')).toThrow('at most 6 exports');
});
