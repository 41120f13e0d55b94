import { z } from 'zod';
import { MAX_PUSH_CHANGE_COUNT } from '../limits';
import type { Change } from '../records/entities';
import { instantSchema, nameSchema } from '../records/fields';
import type { RowSet } from '../sync/rowSet';

export const cursorSchema = z.string().max(200);

/** `POST /sync/push`. Each change is validated separately, so that one bad record never blocks its batch. */
export const pushRequestSchema = z.object({
  deviceId: nameSchema,
  sentAt: instantSchema,
  changes: z.array(z.unknown()).max(MAX_PUSH_CHANGE_COUNT),
  writeCursor: cursorSchema.optional(),
  /** The cursors that the client held at `cursor_unknown`. If they prove a restore, records keep their `receivedAt`. */
  lostCursors: z.array(cursorSchema).max(2).optional(),
});
export type PushRequest = z.output<typeof pushRequestSchema>;

export const REJECTION_CODES = [
  'invalid_record',
  'forbidden',
  'parent_not_found',
  'record_immutable',
  'corrective_action_required',
  'invalid_correction',
  'amendment_reason_required',
] as const;
export type RejectionCode = (typeof REJECTION_CODES)[number];

export interface Rejection {
  errorCode: RejectionCode;
  message: string;
}

export interface PushResult extends Partial<Rejection> {
  /** The pushed `record.id`, or `null` when it is not a string. */
  id: string | null;
  status: 'accepted' | 'superseded' | 'rejected';
  /**
   * The server's version. It is omitted when there is none, and for an append-only
   * record that this push inserted with `serverTime` as its `receivedAt`.
   */
  record?: Change['record'];
}

export interface PushResponse {
  serverTime: string;
  results: PushResult[];
  /**
   * Names the server state that holds the accepted records. A client sends the latest one
   * with each push and pull, and gets `cursor_unknown` if a restore lost that state.
   */
  writeCursor?: string;
}

/** `GET /sync/pull` */
export const pullQuerySchema = z.object({
  since: cursorSchema.optional(),
  writeCursor: cursorSchema.optional(),
  /** The name of the response field that holds the records. */
  format: z.enum(['changes', 'rowSets']).default('changes'),
});
export type PullQuery = z.output<typeof pullQuerySchema>;

interface PullPosition {
  cursor: string;
  hasMore: boolean;
  /** An upper bound on the number of changes after this page, for a progress bar. */
  remainingCount: number;
}

export interface PullResponse extends PullPosition {
  changes: Change[];
}

/** The response to `format=rowSets`, which the app requests. */
export interface RowSetPullResponse extends PullPosition {
  rowSets: RowSet[];
}
