import { wrapParagraph } from './wrapParagraph';

const fitsTenCharacters = text => text.length <= 10;

test('a paragraph breaks at spaces', () => {
  expect(wrapParagraph('door left open all night', fitsTenCharacters)).toEqual([
    'door left',
    'open all',
    'night',
  ]);
});

test('a word wider than a line breaks between characters', () => {
  expect(wrapParagraph('lot 0123456789AB ok', fitsTenCharacters)).toEqual([
    'lot',
    '0123456789',
    'AB ok',
  ]);
});

test('a code point placeholder is not split', () => {
  expect(wrapParagraph('[U+5F20][U+4F1F]', fitsTenCharacters)).toEqual([
    '[U+5F20]',
    '[U+4F1F]',
  ]);
});
