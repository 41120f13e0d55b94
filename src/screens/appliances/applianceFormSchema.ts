import { localizeNumber } from '@frimas/domain/format/temperature';
import type { Locale } from '@frimas/domain/locale';
import {
  APPLIANCE_DEFAULTS,
  type ApplianceDefaults,
} from '@frimas/domain/readings/applianceDefaults';
import { isOrderedRange } from '@frimas/domain/readings/safeRange';
import {
  applianceSchema,
  type Appliance,
} from '@frimas/domain/records/appliance';
import { dailyHoursSchema } from '@frimas/domain/records/fields';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import {
  integerTextSchema,
  optionalTemperatureTextSchema,
} from '../../components/form/textSchemas';

const { shape } = applianceSchema;
const DEFAULT_TYPE = 'fridge';
const DEFAULT_USAGE_HOURS = { opensAt: '11:00', closesAt: '14:00' };

export const applianceFormSchema = z
  .object({
    name: shape.name,
    type: shape.type,
    minC: optionalTemperatureTextSchema,
    maxC: optionalTemperatureTextSchema,
    readingEveryHours: integerTextSchema.pipe(shape.readingEveryHours),
    maintenanceEveryDays: integerTextSchema.pipe(
      shape.maintenanceEveryDays.unwrap(),
    ),
    hasUsageHours: z.boolean(),
    usageHours: dailyHoursSchema,
  })
  .refine(isOrderedRange, {
    path: ['maxC'],
    error: 'appliances.edit.reversedRange',
  })
  .transform(({ hasUsageHours, usageHours, ...values }) => ({
    ...values,
    usageHours: hasUsageHours ? usageHours : null,
  }));

type ApplianceFields = z.input<typeof applianceFormSchema>;
type ApplianceValues = z.output<typeof applianceFormSchema>;

export interface ApplianceFieldsProps {
  form: UseFormReturn<ApplianceFields, unknown, ApplianceValues>;
}

function formatNumberField(value: number | null, locale: Locale): string {
  return value === null ? '' : localizeNumber(String(value), locale);
}

/** Returns the text of the fields whose defaults depend on the type. */
export function formatTypeFields(
  values: ApplianceDefaults,
  locale: Locale,
): Record<keyof ApplianceDefaults, string> {
  return {
    minC: formatNumberField(values.minC, locale),
    maxC: formatNumberField(values.maxC, locale),
    readingEveryHours: formatNumberField(values.readingEveryHours, locale),
  };
}

export function getInitialFields(
  appliance: Appliance | undefined,
  locale: Locale,
): ApplianceFields {
  return {
    name: appliance?.name ?? '',
    type: appliance?.type ?? DEFAULT_TYPE,
    ...formatTypeFields(appliance ?? APPLIANCE_DEFAULTS[DEFAULT_TYPE], locale),
    maintenanceEveryDays: formatNumberField(
      appliance?.maintenanceEveryDays ?? null,
      locale,
    ),
    hasUsageHours: Boolean(appliance?.usageHours),
    usageHours: appliance?.usageHours ?? DEFAULT_USAGE_HOURS,
  };
}
