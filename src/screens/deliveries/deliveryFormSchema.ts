import { localizeNumber } from '@frimas/domain/format/temperature';
import type { Locale } from '@frimas/domain/locale';
import {
  deliverySchema,
  hasInvoiceOrLines,
  type Delivery,
} from '@frimas/domain/records/delivery';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { optionalTemperatureTextSchema } from '../../components/form/textSchemas';

const { shape } = deliverySchema;

export const deliveryFormSchema = z
  .object({
    supplier: shape.supplier,
    mediaId: shape.mediaId.unwrap(),
    lines: shape.lines.unwrap(),
    status: shape.status,
    date: shape.date,
    temperatureC: optionalTemperatureTextSchema,
    note: shape.note,
  })
  .refine(hasInvoiceOrLines, {
    path: ['mediaId'],
    error: 'deliveries.contentRequired',
  });

type DeliveryFormFields = z.input<typeof deliveryFormSchema>;
export type DeliveryValues = z.output<typeof deliveryFormSchema>;
export type DeliveryForm = UseFormReturn<
  DeliveryFormFields,
  unknown,
  DeliveryValues
>;

export function getBlankFields(date: string): DeliveryFormFields {
  return {
    supplier: '',
    mediaId: null,
    lines: [],
    status: 'accepted',
    date,
    temperatureC: '',
    note: '',
  };
}

export function getStoredFields(
  { supplier, mediaId, lines, status, date, temperatureC, note }: Delivery,
  locale: Locale,
): DeliveryFormFields {
  return {
    supplier,
    mediaId,
    lines,
    status,
    date,
    temperatureC:
      temperatureC === null ? '' : localizeNumber(String(temperatureC), locale),
    note: note ?? '',
  };
}
