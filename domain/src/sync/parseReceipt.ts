import { z } from 'zod';
import { instantSchema } from '../records/fields';

export const receiptSchema = z.object({
  receivedAt: instantSchema,
  clockSkewMs: z.int().nullable().default(null),
});
const restoredChangeSchema = z.object({ record: receiptSchema });

/** What the server recorded when it first accepted a record. */
export type Receipt = z.output<typeof receiptSchema>;

/** Reads the receipt in one element of a push's `changes`. A record that was never synced has none. */
export function parseReceipt(input: unknown): Receipt | undefined {
  return restoredChangeSchema.safeParse(input).data?.record;
}
