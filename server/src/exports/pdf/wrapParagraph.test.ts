import { wrapParagraph } from './wrapParagraph';

const wrapToTenCharacters = (paragraph: string) =>
  wrapParagraph(paragraph, 10, text => text.length);

test('a paragraph breaks at spaces', () => {
  expect(wrapToTenCharacters('door left open all night')).toEqual([
    'door left',
    'open all',
    'night',
  ]);
});

test('a word wider than a line breaks between characters', () => {
  expect(wrapToTenCharacters('0123456789AB ok')).toEqual([
    '0123456789',
    'AB ok',
  ]);
});

test('a code point placeholder is not split', () => {
  expect(wrapToTenCharacters('[U+5F20][U+4F1F]')).toEqual([
    '[U+5F20]',
    '[U+4F1F]',
  ]);
});
