import type { PushRequest, PushResponse } from '@frimas/domain/api/sync';
import { decidePush } from '@frimas/domain/sync/decidePush';
import { parseChange } from '@frimas/domain/sync/parseChange';
import { parseReceipt } from '@frimas/domain/sync/parseReceipt';
import type { Actor } from '@frimas/domain/sync/pushContext';
import { listReferencedKeys } from '@frimas/domain/sync/references';
import { getInstant } from '../clock';
import type { ServerDependencies } from '../dependencies';
import { runAsMember } from '../members/membership';
import { COMPILED_RECORD_SCHEMAS } from './compiledRecordSchemas';
import { getLatestCursor, hasLostCursor, signCursor } from './cursor';
import { readChanges } from './readChanges';
import { writeChanges } from './writeChanges';

export function pushChanges(
  { database, clock, configuration }: ServerDependencies,
  caller: Actor,
  request: PushRequest,
): Promise<PushResponse> {
  const parseResults = request.changes.map(change =>
    parseChange(change, COMPILED_RECORD_SCHEMAS),
  );

  return runAsMember(database, caller, async (transaction, actor) => {
    const receivedAt = getInstant(clock);
    const storedChanges = await readChanges(
      transaction,
      { ...actor, publicUrl: configuration.publicUrl },
      listReferencedKeys(parseResults),
    );
    const isAfterRestore = await hasLostCursor(
      { database: transaction, configuration },
      actor.restaurantId,
      request.lostCursors,
    );
    const { results, writes } = decidePush({
      parseResults,
      storedChanges,
      receipts: isAfterRestore ? request.changes.map(parseReceipt) : [],
      actor,
      sentAt: request.sentAt,
      receivedAt,
    });
    await writeChanges(transaction, actor.restaurantId, writes);
    const latestCursor = await getLatestCursor(
      transaction,
      actor.restaurantId,
      request.writeCursor,
    );
    return {
      serverTime: receivedAt,
      results,
      writeCursor: signCursor(
        configuration.jwtSecret,
        actor.restaurantId,
        latestCursor,
      ),
    };
  });
}
