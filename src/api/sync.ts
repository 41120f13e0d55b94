import {
  REJECTION_CODES,
  type PushResponse,
  type RowSetPullResponse,
} from '@frimas/domain/api/sync';
import type { DishEditScope } from '@frimas/domain/menu/dishEditScope';
import {
  RECORD_SCHEMAS,
  type Change,
  type EntityType,
} from '@frimas/domain/records/entities';
import { instantSchema } from '@frimas/domain/records/fields';
import type { RowSet } from '@frimas/domain/sync/rowSet';
import { z } from 'zod';
import { TRANSFER_TIMEOUT_MS, type ApiClient } from './apiClient';

// The server validated each record when it was pushed, so only the envelopes are checked here.
function isRecord(value: unknown): boolean {
  return typeof (value as Change['record'] | undefined)?.id === 'string';
}

const pushResponseSchema = z.object({
  serverTime: instantSchema,
  writeCursor: z.string().optional(),
  results: z.array(
    z.object({
      id: z.string().nullable(),
      status: z.enum(['accepted', 'superseded', 'rejected']),
      // A newer server may have more codes.
      errorCode: z.enum(REJECTION_CODES).catch('invalid_record').optional(),
      record: z.custom<Change['record']>(isRecord).optional(),
    }),
  ),
});

const rowSetSchema = z
  .object({
    entityType: z.string(),
    sharedValues: z.record(z.string(), z.string()),
    fields: z.array(z.string()).refine(fields => fields.includes('id')),
    rows: z.custom<unknown[][]>(Array.isArray),
  })
  // A row of another length would be stored with values in the wrong columns.
  .refine(({ fields, rows }) =>
    rows.every(row => Array.isArray(row) && row.length === fields.length),
  );

const pullResponseSchema = z.object({
  rowSets: z
    .array(rowSetSchema)
    // A newer server may have more entity types. The migration that adds one resets the cursor.
    .transform(rowSets =>
      rowSets.filter(
        (rowSet): rowSet is RowSet => rowSet.entityType in RECORD_SCHEMAS,
      ),
    ),
  cursor: z.string().min(1),
  hasMore: z.boolean(),
  remainingCount: z.number().default(0),
});

export interface PushedChange {
  entityType: EntityType;
  record: { id: string };
  editScope?: DishEditScope;
}

interface PushParameters {
  deviceId: string;
  changes: PushedChange[];
  writeCursor: string | null;
  lostCursors?: string[];
  /** Called for each attempt, because the server reads any age of `sentAt` as clock skew. */
  getSentAt: () => string;
}

export function postChanges(
  client: ApiClient,
  { deviceId, changes, writeCursor, lostCursors, getSentAt }: PushParameters,
  signal?: AbortSignal,
): Promise<PushResponse> {
  return client.sendRequest({
    method: 'POST',
    url: '/sync/push',
    createData: () => ({
      deviceId,
      sentAt: getSentAt(),
      changes,
      writeCursor: writeCursor ?? undefined,
      lostCursors,
    }),
    responseSchema: pushResponseSchema.refine(
      ({ results }) =>
        results.length === changes.length &&
        results.every(
          (result, index) => result.id === changes[index]?.record.id,
        ),
    ),
    timeout: TRANSFER_TIMEOUT_MS,
    signal,
  });
}

export function getChanges(
  client: ApiClient,
  params: { since: string | null; writeCursor: string | null },
  signal?: AbortSignal,
): Promise<RowSetPullResponse> {
  return client.sendRequest({
    url: '/sync/pull',
    params: { ...params, format: 'rowSets' },
    responseSchema: pullResponseSchema,
    timeout: TRANSFER_TIMEOUT_MS,
    signal,
  });
}
