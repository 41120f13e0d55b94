import {
  deviceRegistrationSchema,
  EVENTS_POLL_TIMEOUT_MS,
  type EventsResponse,
} from '@frimas/domain/api/events';
import {
  pushRequestSchema,
  type PushResponse,
  type RowSetPullResponse,
} from '@frimas/domain/api/sync';
import type { Change } from '@frimas/domain/records/entities';
import { decidePush } from '@frimas/domain/sync/decidePush';
import { groupRecordsByType } from '@frimas/domain/sync/groupByType';
import { parseChange } from '@frimas/domain/sync/parseChange';
import { parseReceipt } from '@frimas/domain/sync/parseReceipt';
import type { Actor } from '@frimas/domain/sync/pushContext';
import { createRowSet, type RowSet } from '@frimas/domain/sync/rowSet';
import { authenticateMember } from './authRoutes';
import {
  appendChanges,
  getCursorIndex,
  getServerTime,
  listLogEntries,
  type Routes,
  type ServerState,
} from './serverState';

function redactChange(change: Change, { role }: Actor): Change {
  return change.entityType === 'restaurant' && role !== 'owner'
    ? { ...change, record: { ...change.record, inviteCode: undefined } }
    : change;
}

function createRowSets(changes: Change[], restaurantId: string): RowSet[] {
  return groupRecordsByType(changes).map(({ entityType, records }) => {
    const fields = Object.keys(records[0]!).filter(
      field => field !== 'restaurantId',
    );
    return {
      ...createRowSet(entityType, fields, records),
      sharedValues: { restaurantId },
    };
  });
}

export function createSyncRoutes(state: ServerState, pageSize: number): Routes {
  function waitForEvent(): Promise<void> {
    return new Promise(resolve => {
      const cancelTimer = state.clock.setTimer(endWait, EVENTS_POLL_TIMEOUT_MS);
      const unsubscribe = state.eventEmitter.subscribe(endWait);
      function endWait(): void {
        cancelTimer();
        unsubscribe();
        resolve();
      }
    });
  }

  return {
    'POST /sync/push': (request): PushResponse => {
      const actor = authenticateMember(state, request);
      const {
        sentAt,
        changes,
        writeCursor,
        lostCursors = [],
      } = pushRequestSchema.parse(request.body);
      getCursorIndex(state, writeCursor);
      const isAfterRestore = lostCursors.some(cursor =>
        state.changeLog.every(entry => entry.cursor !== cursor),
      );
      const receivedAt = getServerTime(state);
      const { results, writes } = decidePush({
        parseResults: changes.map(change => parseChange(change)),
        storedChanges: listLogEntries(state, actor.restaurantId).map(
          ({ change }) => redactChange(change, actor),
        ),
        receipts: isAfterRestore ? changes.map(parseReceipt) : [],
        actor,
        sentAt,
        receivedAt,
      });
      appendChanges(state, writes);
      return {
        serverTime: receivedAt,
        results,
        writeCursor: state.changeLog.at(-1)?.cursor,
      };
    },
    'GET /sync/pull': (request): RowSetPullResponse => {
      const actor = authenticateMember(state, request);
      getCursorIndex(state, request.query.writeCursor);
      const entries = listLogEntries(
        state,
        actor.restaurantId,
        request.query.since,
      );
      const page = entries.slice(0, pageSize);
      return {
        rowSets: createRowSets(
          page.map(({ change }) => redactChange(change, actor)),
          actor.restaurantId,
        ),
        cursor: page.at(-1)?.cursor ?? request.query.since ?? '',
        hasMore: entries.length > page.length,
        remainingCount: entries.length - page.length,
      };
    },
    'PUT /devices': (request): void => {
      authenticateMember(state, request);
      deviceRegistrationSchema.parse(request.body);
    },
    'GET /events': async (request): Promise<EventsResponse> => {
      const { restaurantId } = authenticateMember(state, request);
      const hasChanges = (): boolean =>
        listLogEntries(state, restaurantId, request.query.since).length > 0;
      if (!hasChanges() && state.reminders.length === 0) {
        await waitForEvent();
      }
      return {
        hasChanges: hasChanges(),
        reminders: request.signal?.aborted ? [] : state.reminders.splice(0),
      };
    },
  };
}
