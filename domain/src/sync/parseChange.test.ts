import fc from 'fast-check';
import { createReading } from '../testing/factories';
import { parseChange } from './parseChange';

function parseReading(overrides: object) {
  return parseChange({
    entityType: 'reading',
    record: { ...createReading(), ...overrides },
  });
}

test.each([
  ['valueC', 300.1],
  ['valueC', -40.1],
  ['valueC', 3.55],
  ['valueC', '3.5'],
  ['takenAt', '2027-02-30T00:00:00Z'],
  ['takenAt', '0000-01-01T00:00:00Z'],
  ['note', 'a\u0000b'],
  ['note', 'a\ud800b'],
  ['correctiveAction', 'unknown'],
])('the error for %s %j names the field', (field, value) => {
  expect(parseReading({ [field]: value })).toHaveProperty(
    'message',
    expect.stringContaining(`${field}: `),
  );
});

test('an overlong note is refused', () => {
  expect(parseReading({ note: 'a'.repeat(2001) }).isValid).toBe(false);
});

test('a note keeps its emoji', () => {
  expect(parseReading({ note: '🧊' })).toHaveProperty(
    'change.record.note',
    '🧊',
  );
});

test.each([
  ['14:00:00Z', '14:00:00.000Z'],
  ['14:00:00.5Z', '14:00:00.500Z'],
  ['14:00:00.123Z', '14:00:00.123Z'],
  ['14:00:00.123456Z', '14:00:00.123Z'],
])('the time %s is normalized to %s', (time, expectedTime) => {
  expect(parseReading({ takenAt: `2027-03-01T${time}` })).toHaveProperty(
    'change.record.takenAt',
    `2027-03-01T${expectedTime}`,
  );
});

test('an instant with an offset is normalized to UTC', () => {
  expect(parseReading({ takenAt: '2027-03-01T09:00:00-05:00' })).toHaveProperty(
    'change.record.takenAt',
    '2027-03-01T14:00:00.000Z',
  );
});

test('an upper-case id is normalized to lower case', () => {
  expect(
    parseReading({ id: 'AAAAAAAA-0000-4000-8000-000000000000' }).key?.id,
  ).toBe('aaaaaaaa-0000-4000-8000-000000000000');
});

test('no JSON value in any field makes parsing throw', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(createReading())),
      fc.jsonValue(),
      (field, value) => {
        expect(() => parseReading({ [field]: value })).not.toThrow();
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
