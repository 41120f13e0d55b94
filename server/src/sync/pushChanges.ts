import type { PushRequest, PushResponse } from '@frimas/domain/api/sync';
import { decidePush } from '@frimas/domain/sync/decidePush';
import { parseChange } from '@frimas/domain/sync/parseChange';
import type { Actor } from '@frimas/domain/sync/pushContext';
import { listReferencedKeys } from '@frimas/domain/sync/references';
import { getInstant } from '../clock';
import type { ServerDependencies } from '../dependencies';
import { runAsMember } from '../members/membership';
import { getLatestCursor } from './cursor';
import { readChanges } from './readChanges';
import { writeChanges } from './writeChanges';

export function pushChanges(
  { database, clock, configuration }: ServerDependencies,
  caller: Actor,
  request: PushRequest,
): Promise<PushResponse> {
  const parseResults = request.changes.map(parseChange);

  return runAsMember(database, caller, async (transaction, actor) => {
    const receivedAt = getInstant(clock);
    const storedChanges = await readChanges(
      transaction,
      { ...actor, publicUrl: configuration.publicUrl },
      listReferencedKeys(parseResults),
    );
    const { results, writes } = decidePush({
      parseResults,
      storedChanges,
      actor,
      sentAt: request.sentAt,
      receivedAt,
    });
    await writeChanges(transaction, actor.restaurantId, writes);
    const writeCursor = await getLatestCursor(
      transaction,
      actor.restaurantId,
      request.writeCursor,
    );
    return { serverTime: receivedAt, results, writeCursor };
  });
}
