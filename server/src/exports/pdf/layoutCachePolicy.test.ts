import { createLayoutCachePolicy } from './layoutCachePolicy';

function createFullPolicy() {
  const shouldCacheLayout = createLayoutCachePolicy();
  shouldCacheLayout(
    Array.from({ length: 5000 }, (_, index) => index).join(' '),
  );
  return shouldCacheLayout;
}

test('the first words are cached', () => {
  expect(createLayoutCachePolicy()('L-2231')).toBe(true);
});

test('a rare word is not cached after 5000 others', () => {
  expect(createFullPolicy()('L-2231')).toBe(false);
});

test('a frequent word is cached after 5000 others', () => {
  const shouldCacheLayout = createFullPolicy();
  shouldCacheLayout('Freezer '.repeat(10));

  expect(shouldCacheLayout('Freezer')).toBe(true);
});
