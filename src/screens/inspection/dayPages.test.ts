import { getColumnCount, listDayPages } from './dayPages';

test.each([
  ['a 360 px phone', 328, 1, 7],
  ['a 360 px phone at 200 % font size', 328, 2, 3],
  ['a 1024 px tablet', 992, 1, 22],
  ['a screen wider than the month', 1888, 1, 31],
])('the column count fits %s', (_, gridWidth, fontScale, expectedCount) => {
  expect(getColumnCount(gridWidth, fontScale, 31)).toBe(expectedCount);
});

test('the last page ends on the current day', () => {
  expect(listDayPages(17, 7)).toMatchObject([
    { startIndex: 0, endIndex: 3 },
    { startIndex: 3, endIndex: 10 },
    { startIndex: 10, endIndex: 17 },
  ]);
});

test('the first days of a month fill one whole page', () => {
  expect(listDayPages(2, 7)).toMatchObject([{ startIndex: 0, endIndex: 7 }]);
});
