import {
  exceedsRegulatoryLimits,
  hasRegulatoryLimits,
} from './applianceDefaults';

test.each([
  [{ type: 'fridge', minC: null, maxC: 4 }, true],
  [{ type: 'fridge', minC: null, maxC: 5 }, false],
  [{ type: 'cooking', minC: 74, maxC: null }, false],
] as const)('hasRegulatoryLimits(%j) is %s', (appliance, expected) => {
  expect(hasRegulatoryLimits(appliance)).toBe(expected);
});

test.each([
  [{ type: 'freezer', minC: null, maxC: 18 }, true],
  [{ type: 'hot-holding', minC: null, maxC: null }, true],
  [{ type: 'fridge', minC: 0, maxC: 3 }, false],
  [{ type: 'cooking', minC: 63, maxC: null }, false],
] as const)('exceedsRegulatoryLimits(%j) is %s', (appliance, expected) => {
  expect(exceedsRegulatoryLimits(appliance)).toBe(expected);
});
