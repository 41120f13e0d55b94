import type { Label } from './parseLabels';
import { computeScore, getOutcome } from './scoreProposals';

function createLabel(overrides: Partial<Label> = {}): Label {
  return {
    file: 'a.jpg',
    displayValue: 2.8,
    decimalCount: 1,
    isFahrenheit: false,
    repository: 'owner/name',
    ...overrides,
  };
}

test.each([
  [2.8, 'correct'],
  [2.9, 'wrong'],
  [-2.8, 'wrong'],
  [null, 'declined'],
])('a proposal of %s for 2.8 is %s', (valueC, expectedOutcome) => {
  expect(getOutcome(createLabel(), valueC)).toBe(expectedOutcome);
});

test('a Fahrenheit label is compared after conversion', () => {
  expect(
    getOutcome(createLabel({ displayValue: 38, isFahrenheit: true }), 3.3),
  ).toBe('correct');
});

test('any proposal for a photo without a number is wrong', () => {
  expect(getOutcome(createLabel({ displayValue: null }), 0)).toBe('wrong');
});

test('a photo with two decimals does not count towards coverage', () => {
  expect(
    computeScore([
      { label: createLabel({ decimalCount: 2 }), outcome: 'declined' },
    ]).readableCount,
  ).toBe(0);
});

test('a wrong proposal counts on a photo with two decimals', () => {
  expect(
    computeScore([
      { label: createLabel({ decimalCount: 2 }), outcome: 'wrong' },
    ]).wrongCount,
  ).toBe(1);
});
