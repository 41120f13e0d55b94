import { MAX_CACHED_RESULT_COUNT, memoize } from './memoize';

test('computes each list of arguments once', () => {
  const subtract = jest.fn((first: number, second: number) => first - second);
  const getDifference = memoize(subtract);

  const differences = [
    getDifference(1, 23),
    getDifference(12, 3),
    getDifference(1, 23),
  ];

  expect(differences).toEqual([-22, 9, -22]);
  expect(subtract).toHaveBeenCalledTimes(2);
});

test('empties a full cache', () => {
  const getWrapper = memoize((value: number) => ({ value }));
  const firstWrapper = getWrapper(0);

  for (let value = 1; value <= MAX_CACHED_RESULT_COUNT; value++) {
    getWrapper(value);
  }

  expect(getWrapper(0)).not.toBe(firstWrapper);
});
