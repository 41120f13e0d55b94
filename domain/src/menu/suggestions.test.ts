import { listSuggestions } from './suggestions';

test('a candidate that starts with the text comes first', () => {
  expect(listSuggestions(['Sucre', 'Sel', 'Crème'], 'cre')).toEqual([
    'Crème',
    'Sucre',
  ]);
});

test('spellings of one name are suggested once', () => {
  expect(listSuggestions(['Crème', 'CREME'], 'cr')).toEqual(['Crème']);
});

test('the typed text is not suggested', () => {
  expect(listSuggestions(['Crème'], 'Crème')).toEqual([]);
});

test('a blank candidate is not suggested', () => {
  expect(listSuggestions(['', 'Crème'], '')).toEqual(['Crème']);
});
