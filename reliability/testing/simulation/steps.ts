import { ENTITY_TYPES } from '@frimas/domain/records/entities';
import { DAY_MS, MINUTE_MS } from '@frimas/domain/time/calendar';
import fc from 'fast-check';
import type { NetworkFaults } from '../../../dev/fake-server/networkFaults';

const FAULTS: NetworkFaults[] = [
  { isResponseLost: true },
  { isOffline: true },
  { isCaptivePortal: true },
  { errorCode: 'invalid_request' },
  { errorCode: 'unauthenticated' },
  { errorCode: 'payload_too_large' },
  { errorCode: 'internal_error' },
];

const faults = fc
  .tuple(
    fc.oneof(fc.constant({ isResponseLost: true }), fc.constantFrom(...FAULTS)),
    fc.constantFrom(undefined, '/sync/push', '/sync/pull', '/auth/refresh'),
  )
  .map(([fault, url]): NetworkFaults => ({ ...fault, url }));

// Half of the saves are of one type from each family, so that they meet the same record often.
const entityType = fc.oneof(
  fc.constantFrom(...ENTITY_TYPES),
  fc.constantFrom('reading', 'dish'),
);

function defineAction<const Type extends string, Fields>(
  weight: number,
  type: Type,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  return {
    weight,
    arbitrary: fc.record<Fields>(fields).map(values => ({ type, ...values })),
  };
}

const action = fc.oneof(
  defineAction(8, 'saveRecord', { entityType }),
  defineAction(3, 'correctRecord', {
    targetIndex: fc.nat(9),
    isVoid: fc.boolean(),
    amendmentReason: fc.constantFrom(null, 'Input error'),
  }),
  defineAction(3, 'sync', {}),
  defineAction(3, 'syncWithFaults', { faults }),
  defineAction(3, 'syncWithLateResponse', {
    url: fc.constantFrom('/sync/push', '/sync/pull', '/auth/refresh'),
  }),
  defineAction(2, 'saveDuringPush', { entityType }),
  defineAction(2, 'killDuringSync', { statementCount: fc.nat(25) }),
  defineAction(2, 'killDuringSave', { entityType, statementCount: fc.nat(8) }),
  defineAction(1, 'restartApp', {}),
  defineAction(1, 'setRole', { role: fc.constantFrom('staff', 'owner') }),
  defineAction(1, 'setClockSkew', {
    skewMs: fc.constantFrom(0, 4 * MINUTE_MS, -4 * MINUTE_MS, DAY_MS, -DAY_MS),
  }),
  defineAction(1, 'expireSessions', {}),
  defineAction(1, 'resolveFailedRecords', {
    choice: fc.constantFrom('retry', 'discard'),
  }),
);

const step = fc.record({
  /** 16 minutes outlast both an access token and the edit window. */
  elapsedMs: fc.constantFrom(100, 1000, 10_000, MINUTE_MS, 16 * MINUTE_MS),
  deviceIndex: fc.constantFrom(0, 1, 2),
  action,
});

export type Step =
  typeof step extends fc.Arbitrary<infer Value> ? Value : never;

export const stepsArbitrary = fc.array(step, { maxLength: 50, size: 'max' });
