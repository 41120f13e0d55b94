import type { z } from 'zod';
import { memoize } from '../memoize';
import {
  RECORD_SCHEMAS,
  type Change,
  type EntityType,
} from '../records/entities';
import { receiptSchema } from './parseReceipt';

interface PushedField {
  field: string;
  /** `undefined` for a required field. */
  defaultValue: unknown;
}

/** The server reads these fields after a restore. Each is `null` on a record that was never synced. */
const RECEIPT_FIELDS: PushedField[] = Object.keys(receiptSchema.shape).map(
  field => ({ field, defaultValue: null }),
);

const listPushedFields = memoize((entityType: EntityType): PushedField[] => [
  ...Object.entries<z.ZodType>(RECORD_SCHEMAS[entityType].shape).map(
    ([field, schema]) => ({
      field,
      defaultValue: schema.safeParse(undefined).data,
    }),
  ),
  ...RECEIPT_FIELDS,
]);

/** Returns `record` without the fields that the server ignores or that equal their schema's default. */
export function compactRecord({ entityType, record }: Change): { id: string } {
  const pushedRecord: { id: string; [field: string]: unknown } = {
    id: record.id,
  };
  for (const { field, defaultValue } of listPushedFields(entityType)) {
    const value = record[field as keyof typeof record];
    if (value !== defaultValue) {
      pushedRecord[field] = value;
    }
  }
  return pushedRecord;
}
