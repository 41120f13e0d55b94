import { APPLIANCE_DEFAULTS } from './applianceDefaults';
import { getSuspectedInputError } from './suspectedInput';

test.each([
  ['freezer', 9.9, null],
  ['freezer', 10, 'missingMinus'],
  ['freezer', 40, 'missingMinus'],
  ['fridge', 29.9, null],
  ['fridge', 30, 'fahrenheit'],
  ['fridge', 50, 'fahrenheit'],
  ['fridge', -9.9, null],
  ['fridge', -10, 'wrongAppliance'],
  ['hot-holding', 100, null],
  ['hot-holding', 120, 'fahrenheit'],
  ['cooking', 165, 'fahrenheit'],
  ['other', 120, null],
] as const)(
  'a %s at %d has the suspected error %s',
  (type, valueC, expected) => {
    expect(
      getSuspectedInputError(valueC, { type, ...APPLIANCE_DEFAULTS[type] }),
    ).toBe(expected);
  },
);

test('a fryer with minC above 100 has no suspected Fahrenheit error', () => {
  expect(
    getSuspectedInputError(180, { type: 'cooking', minC: 160 }),
  ).toBeNull();
});
