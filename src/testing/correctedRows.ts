import type { CorrectableRecord } from '@frimas/domain/corrections/resolveCorrections';
import fc from 'fast-check';

/**
 * Generates originals, each followed by up to two edits, amendments, voids or deletions.
 * A correction copies `fixedFields` and has its own `correctableFields`. `instant` gives `createdAt` and `receivedAt`.
 */
export function generateCorrectedRows<
  Fixed extends object,
  Correctable extends object,
>(
  fixedFields: fc.Arbitrary<Fixed>,
  correctableFields: fc.Arbitrary<Correctable>,
  instant: fc.Arbitrary<string>,
): fc.Arbitrary<(Fixed & Correctable & Partial<CorrectableRecord>)[]> {
  const rowFields = fc
    .tuple(
      correctableFields,
      fc.record({
        id: fc.noBias(fc.noShrink(fc.uuid())),
        createdAt: instant,
        receivedAt: fc.option(instant),
      }),
    )
    .map(([values, identity]) => ({ ...values, ...identity }));
  const correctionFields = fc.record({
    isVoid: fc.boolean(),
    amendmentReason: fc.constantFrom(null, 'Typo'),
  });
  const entry = fc.tuple(
    fixedFields,
    rowFields,
    fc.array(fc.tuple(rowFields, correctionFields), { maxLength: 2 }),
  );

  return fc.array(entry, { maxLength: 30, size: 'max' }).map(entries =>
    entries.flatMap(([fixed, original, corrections]) => [
      { ...fixed, ...original },
      ...corrections.map(([row, correction]) => ({
        ...fixed,
        ...row,
        ...correction,
        amendsId: original.id,
      })),
    ]),
  );
}
