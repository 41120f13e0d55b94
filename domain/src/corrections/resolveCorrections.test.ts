import type { Reading } from '../records/reading';
import { createReading } from '../testing/factories';
import { groupCorrections, resolveCorrections } from './resolveCorrections';

const original = createReading({ receivedAt: '2026-03-02T14:00:00.000Z' });

function createCorrection(overrides: Partial<Reading>) {
  return createReading({
    amendsId: original.id,
    createdAt: '2026-03-02T14:05:00.000Z',
    receivedAt: '2026-03-02T14:05:00.000Z',
    ...overrides,
  });
}

test.each([
  [{ valueC: 2 }, 'edited'],
  [{ isVoid: true }, 'deleted'],
  [{ amendmentReason: 'Typing error' }, 'amended'],
  [{ isVoid: true, amendmentReason: 'Wrong appliance' }, 'voided'],
])('the correction %j gives the status %s', (overrides, expectedStatus) => {
  expect(
    resolveCorrections(original, [createCorrection(overrides)]).status,
  ).toBe(expectedStatus);
});

test('a deletion received after the edit window leaves the original visible', () => {
  const deletion = createCorrection({
    isVoid: true,
    receivedAt: '2026-03-02T18:00:00.000Z',
  });

  expect(resolveCorrections(original, [deletion]).status).toBe('voided');
});

test('the correction received last is current, whatever its createdAt', () => {
  const corrections = [
    createCorrection({
      valueC: 1,
      createdAt: '2026-03-02T14:01:00.000Z',
      receivedAt: '2026-03-02T14:10:00.000Z',
    }),
    createCorrection({ valueC: 2 }),
  ];

  expect(resolveCorrections(original, corrections).current.valueC).toBe(1);
});

test('a pending correction sorts after the received ones', () => {
  const corrections = [
    createCorrection({ valueC: 1, receivedAt: null }),
    createCorrection({ valueC: 2 }),
  ];

  expect(resolveCorrections(original, corrections).current.valueC).toBe(1);
});

test('grouping links a correction that precedes its original', () => {
  const correction = createCorrection({ valueC: 2 });

  expect(groupCorrections([correction, original])).toEqual([
    {
      original,
      corrections: [correction],
      current: correction,
      status: 'edited',
    },
  ]);
});
