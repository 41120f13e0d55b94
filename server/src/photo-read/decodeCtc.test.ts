import { decodeCtc } from './decodeCtc';

const ALPHABET = '_1';

function createColumns(...digitProbabilities: number[]) {
  return digitProbabilities.map(probability => [
    Math.log(1 - probability),
    Math.log(probability),
  ]);
}

test('a character that spans two columns counts once', () => {
  expect(decodeCtc(createColumns(1, 1), ALPHABET)).toEqual(new Map([['1', 1]]));
});

test('a blank separates two equal characters', () => {
  expect(decodeCtc(createColumns(1, 0, 1), ALPHABET)).toEqual(
    new Map([['11', 1]]),
  );
});

test('the probability of a text is the sum over its alignments', () => {
  expect(decodeCtc(createColumns(0.5, 0.5), ALPHABET).get('1')).toBeCloseTo(
    0.75,
  );
});
