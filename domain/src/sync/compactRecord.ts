import type { z } from 'zod';
import { memoize } from '../memoize';
import {
  RECORD_SCHEMAS,
  type Change,
  type EntityType,
} from '../records/entities';

interface PushedField {
  field: string;
  /** `undefined` for a required field. */
  defaultValue: unknown;
}

/** The fields of a `Receipt`, which the server reads after a restore. */
const RECEIPT_FIELDS: PushedField[] = [
  { field: 'receivedAt', defaultValue: null },
  { field: 'clockSkewMs', defaultValue: null },
];

const listPushedFields = memoize((entityType: EntityType): PushedField[] => [
  ...Object.entries<z.ZodType>(RECORD_SCHEMAS[entityType].shape).map(
    ([field, schema]) => ({
      field,
      defaultValue: schema.safeParse(undefined).data,
    }),
  ),
  ...RECEIPT_FIELDS,
]);

/** Returns the record without the fields that a push ignores or would default to the same value. A reading shrinks by half. */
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
