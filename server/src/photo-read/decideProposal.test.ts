import { decideProposal } from './decideProposal';

function createRecognition(
  texts: Record<string, number>,
  units: Record<string, number> = { C: 1 },
) {
  return {
    textProbabilities: new Map(Object.entries(texts)),
    unitProbabilities: new Map(Object.entries(units)),
  };
}

test('a Celsius display is proposed as shown', () => {
  expect(decideProposal([createRecognition({ '-18.5': 0.99 })])).toEqual({
    valueC: -18.5,
    confidence: 0.99,
    displayUnit: 'C',
    displayValue: -18.5,
  });
});

test('a Fahrenheit display is converted', () => {
  expect(
    decideProposal([createRecognition({ 38: 1 }, { F: 1 })]),
  ).toMatchObject({ valueC: 3.3, displayUnit: 'F', displayValue: 38 });
});

test('a display without a unit is taken as Celsius', () => {
  expect(
    decideProposal([createRecognition({ 4: 1 }, { '': 1 })]),
  ).toMatchObject({ valueC: 4, displayUnit: null });
});

test('doubt between °C and no unit does not lower the confidence', () => {
  expect(
    decideProposal([createRecognition({ 4: 1 }, { '': 0.5, C: 0.5 })])
      .confidence,
  ).toBe(1);
});

test('-0.0 is proposed as 0', () => {
  expect(decideProposal([createRecognition({ '-0.0': 1 })]).valueC).toBe(0);
});

test('doubt between °C and °F gives no value', () => {
  expect(
    decideProposal([createRecognition({ 4: 1 }, { C: 0.6, F: 0.4 })]).valueC,
  ).toBeNull();
});

test('a digit that one crop in five sees gives no value', () => {
  const recognitions = ['8', '8', '8', '8', '18'].map(text =>
    createRecognition({ [text]: 1 }),
  );

  expect(decideProposal(recognitions).valueC).toBeNull();
});

test.each([
  ['28', '2.8'],
  ['2.8', '28'],
  ['18.5', '-18.5'],
  ['-18.5', '18.5'],
])('%s gives no value when %s has a probability of 0.15', (text, variant) => {
  const recognition = createRecognition({ [text]: 0.85, [variant]: 0.15 });

  expect(decideProposal([recognition]).valueC).toBeNull();
});

test('2.8 is proposed when 2.9 has a probability of 0.15', () => {
  const recognition = createRecognition({ '2.8': 0.85, '2.9': 0.15 });

  expect(decideProposal([recognition]).valueC).toBe(2.8);
});

test('a humidity gives no value', () => {
  expect(
    decideProposal([createRecognition({ 45: 1 }, { '%': 1 })]).valueC,
  ).toBeNull();
});

test.each(['', '?4', '12?30', '---', '4-', '18.', '2.85', '-41', '888'])(
  'the text "%s" gives no value',
  text => {
    expect(
      decideProposal([createRecognition({ [text]: 1 })]).valueC,
    ).toBeNull();
  },
);
