import type { Change } from '@frimas/domain/records/entities';
import { compactRecord } from '@frimas/domain/sync/compactRecord';
import { parseChange } from '@frimas/domain/sync/parseChange';
import { APPLIANCE_ID } from '@frimas/domain/testing/factories';
import fc from 'fast-check';
import { COMPILED_RECORD_SCHEMAS } from '../server/src/sync/compiledRecordSchemas';
import { generateChange } from './testing/requestArbitraries';
import { corruptValue } from './testing/schemaArbitraries';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const changeArbitrary = generateChange([APPLIANCE_ID]);

test.each([
  ['a generated change', changeArbitrary],
  ['a corrupted change', changeArbitrary.chain(corruptValue)],
])(
  'compiling the schemas does not change the result for %s',
  (_, arbitrary) => {
    fc.assert(
      fc.property(arbitrary, input => {
        expect(parseChange(input, COMPILED_RECORD_SCHEMAS)).toEqual(
          parseChange(input),
        );
      }),
      PROPERTY_OPTIONS,
    );
  },
);

test('a compact record is parsed as the whole one', () => {
  fc.assert(
    fc.property(changeArbitrary, input => {
      const parseResult = parseChange(input);
      fc.pre(parseResult.isValid);
      const change = parseResult.change as Change;

      expect(parseChange({ ...change, record: compactRecord(change) })).toEqual(
        parseChange(change),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
