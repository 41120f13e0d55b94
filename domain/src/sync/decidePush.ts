import type { PushResult } from '../api/sync';
import { addServerFields } from '../records/addServerFields';
import {
  APPEND_ONLY_TYPES,
  hasEntityType,
  type Change,
} from '../records/entities';
import { getLargeClockSkewMs } from '../time/clockSkew';
import { decideChange, type Decision } from './decideChange';
import type { ParseResult } from './parseChange';
import type { Receipt } from './parseReceipt';
import type { PushContext } from './pushContext';
import { formatChangeKey, formatRecordKey } from './references';

interface PushInput extends Omit<PushContext, 'findChange'> {
  parseResults: ParseResult[];
  /** The records named by `listReferencedKeys` that exist, as the actor would pull them. */
  storedChanges: Change[];
  /** One per change. Pass them only with proof that a restore lost records: any other client could backdate with them. */
  receipts?: (Receipt | undefined)[];
}

interface PushDecision {
  /** One result per change, in request order. */
  results: PushResult[];
  /** The records to store, at most one per key. */
  writes: Change[];
}

/** Decides a whole push without side effects. Each change sees those accepted before it. */
export function decidePush({
  parseResults,
  storedChanges,
  receipts = [],
  actor,
  sentAt,
  receivedAt,
}: PushInput): PushDecision {
  const storedByKey = new Map(
    storedChanges.map(change => [formatChangeKey(change), change]),
  );
  const writesByKey = new Map<string, Change>();
  const context: PushContext = {
    actor,
    sentAt,
    receivedAt,
    findChange: key => storedByKey.get(formatRecordKey(key)),
  };
  // A restored record's `updatedAt` is already in server time, so no clock skew applies.
  const restoreContext = { ...context, sentAt: receivedAt };
  const serverFields = {
    restaurantId: actor.restaurantId,
    submittedBy: actor.userId,
    receivedAt,
    clockSkewMs: getLargeClockSkewMs(sentAt, receivedAt),
  };

  const results = parseResults.map((parseResult, index): PushResult => {
    const receipt = receipts[index];
    const id = parseResult.pushedId;
    const stored = parseResult.key
      ? context.findChange(parseResult.key)
      : undefined;
    const decision: Decision = parseResult.isValid
      ? decideChange(
          parseResult.change,
          stored,
          receipt ? restoreContext : context,
        )
      : {
          outcome: 'rejected',
          rejection: {
            errorCode: 'invalid_record',
            message: parseResult.message,
          },
        };

    switch (decision.outcome) {
      case 'rejected':
        return {
          id,
          status: 'rejected',
          ...decision.rejection,
          record: stored?.record,
        };
      case 'superseded':
        return { id, status: 'superseded', record: stored?.record };
      case 'replay':
        return { id, status: 'accepted', record: stored?.record };
      case 'write': {
        const write = addServerFields(
          decision.change,
          receipt ? { ...serverFields, ...receipt } : serverFields,
          stored?.record,
        );
        const key = formatChangeKey(write);
        storedByKey.set(key, write);
        writesByKey.set(key, write);
        return {
          id,
          status: 'accepted',
          record:
            receipt || !hasEntityType(write, APPEND_ONLY_TYPES)
              ? write.record
              : undefined,
        };
      }
    }
  });

  return { results, writes: [...writesByKey.values()] };
}
