import { getTableCardName } from '@frimas/domain/menu/tableCardName';
import { replaceMissingGlyphs } from '../exports/pdf/fonts';
import { readPdfPages } from '../exports/testing/readPdfPages';
import { generateTableCards } from './generateTableCards';

const menuUrl = 'https://frimas.example/m/abcdefgh2345';

async function readPageTexts(restaurantName: string) {
  const pages = await readPdfPages(
    await generateTableCards({ restaurantName, menuUrl }),
  );
  return pages.map(texts => texts.join(' '));
}

test.each(['Chez Marie', 'Menu et allergènes', 'Menu and allergens', menuUrl])(
  'each of the four cards shows %s',
  async expectedText => {
    const [pageText] = await readPageTexts('Chez Marie');

    expect(pageText.split(expectedText).length - 1).toBe(4);
  },
);

test('the widest allowed name fits on one page', async () => {
  expect(await readPageTexts('W'.repeat(100))).toHaveLength(1);
});

test.each([
  ['Bœuf Nguyễn', 'Bœuf Nguyễn'],
  ['<script>\n(100%)', '<script> (100%)'],
  ['金龍 Dragon', 'Dragon'],
])('the name %j prints as %j', async (restaurantName, expectedText) => {
  const [pageText] = await readPageTexts(restaurantName);

  expect(pageText.slice(0, expectedText.length)).toBe(expectedText);
});

test('the fonts have every character that a card may print', () => {
  const everyCharacter = Array.from({ length: 0x3000 }, (_, codePoint) =>
    String.fromCodePoint(codePoint),
  ).join(' ');
  const { printedText } = getTableCardName(everyCharacter);

  expect(replaceMissingGlyphs(printedText).match(/\[U\+\w+\]/g)).toBeNull();
});
