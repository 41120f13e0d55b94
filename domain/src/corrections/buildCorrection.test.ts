import type { ParsedChange } from '../records/entities';
import type { Reading } from '../records/reading';
import { createReading, CREATED_AT, OWNER_ID } from '../testing/factories';
import { buildCorrection, type CorrectedFields } from './buildCorrection';

const METADATA = {
  id: 'correction',
  authorId: OWNER_ID,
  createdAt: '2026-03-02T15:00:00.000Z',
  amendmentReason: 'Typo',
};

function correctReading(overrides: Partial<Reading>, fields: CorrectedFields) {
  return buildCorrection(
    { entityType: 'reading', record: createReading(overrides) },
    fields,
    METADATA,
  ).record as ParsedChange<'reading'>['record'];
}

test('a corrected value has the manual source', () => {
  expect(correctReading({ source: 'photo' }, { valueC: 2 }).source).toBe(
    'manual',
  );
});

test('a corrected note keeps the photo source', () => {
  expect(
    correctReading({ source: 'photo' }, { note: 'Top shelf' }).source,
  ).toBe('photo');
});

test('a corrected value keeps the photo', () => {
  expect(correctReading({ mediaId: 'photo' }, { valueC: 2 }).mediaId).toBe(
    'photo',
  );
});

test('a correction keeps takenAt', () => {
  expect(correctReading({}, { valueC: 2 }).takenAt).toBe(CREATED_AT);
});

test('a correction names its own author', () => {
  expect(correctReading({}, { valueC: 2 }).takenBy).toBe(OWNER_ID);
});

test('a second correction names the original', () => {
  expect(correctReading({ amendsId: 'original' }, { valueC: 2 }).amendsId).toBe(
    'original',
  );
});

test('correcting a void row restores the entry', () => {
  expect(
    correctReading({ amendsId: 'original', isVoid: true }, {}).isVoid,
  ).toBe(false);
});
