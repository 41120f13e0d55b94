import { z } from 'zod';
import { MAX_DELIVERY_LINE_COUNT } from '../limits';
import {
  correctionFields,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  optionalIdSchema,
  optionalLongTextSchema,
  shortTextSchema,
  temperatureSchema,
  type AppendOnlyServerFields,
} from './fields';

export const DELIVERY_STATUSES = ['accepted', 'refused'] as const;
export type DeliveryStatus = (typeof DELIVERY_STATUSES)[number];

const deliveryLineSchema = z.object({
  product: nameSchema,
  lotOrOrigin: shortTextSchema.default(''),
  quantity: shortTextSchema.default(''),
});
export type DeliveryLine = z.output<typeof deliveryLineSchema>;

export const BLANK_DELIVERY_LINE: DeliveryLine = {
  product: '',
  lotOrOrigin: '',
  quantity: '',
};

export function hasInvoiceOrLines(delivery: {
  mediaId: string | null;
  lines: DeliveryLine[];
}): boolean {
  return delivery.mediaId !== null || delivery.lines.length > 0;
}

export const deliverySchema = z
  .object({
    id: idSchema,
    supplier: nameSchema,
    date: dateSchema,
    status: z.enum(DELIVERY_STATUSES),
    /** The photo of the invoice. */
    mediaId: optionalIdSchema,
    lines: z.array(deliveryLineSchema).max(MAX_DELIVERY_LINE_COUNT).default([]),
    temperatureC: temperatureSchema.nullable().default(null),
    note: optionalLongTextSchema,
    loggedBy: idSchema,
    createdAt: instantSchema,
    ...correctionFields,
  })
  .refine(hasInvoiceOrLines, {
    path: ['lines'],
    error: 'lines must not be empty when mediaId is null',
  });

export interface Delivery
  extends z.output<typeof deliverySchema>, AppendOnlyServerFields {}
