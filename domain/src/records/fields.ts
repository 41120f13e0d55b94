import { z } from 'zod';
import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TEMPERATURE_C,
  MIN_TEMPERATURE_C,
} from '../limits';

// With the `u` flag, the surrogate range matches unpaired surrogates only.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;
const NORMALIZED_SUFFIX_PATTERN = /\.\d{3}Z$/;
const SUPPORTED_YEAR_PATTERN = /^(19|2\d)\d\d-/;
const SUPPORTED_YEAR_MESSAGE = 'year must be from 1900 to 2999';

export const idSchema = z.guid().toLowerCase();

// `toISOString` costs more than the rest of a reading's validation.
function normalizeInstant(instant: string): string {
  return NORMALIZED_SUFFIX_PATTERN.test(instant)
    ? instant
    : new Date(instant).toISOString();
}

/** An ISO 8601 instant, normalized to UTC with milliseconds so that string order is time order. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .regex(SUPPORTED_YEAR_PATTERN, SUPPORTED_YEAR_MESSAGE)
  .overwrite(normalizeInstant);

/** `YYYY-MM-DD` in the restaurant's time zone. */
export const dateSchema = z.iso
  .date()
  .regex(SUPPORTED_YEAR_PATTERN, SUPPORTED_YEAR_MESSAGE);

/** `HH:mm` in the restaurant's time zone. */
export const timeOfDaySchema = z.iso.time({ precision: -1 });

/** A daily interval. A `closesAt` at or before `opensAt` falls on the next day. */
export const dailyHoursSchema = z.object({
  opensAt: timeOfDaySchema,
  closesAt: timeOfDaySchema,
});
export type DailyHours = z.output<typeof dailyHoursSchema>;

export function isPlausibleTemperature(valueC: number): boolean {
  return (
    valueC >= MIN_TEMPERATURE_C &&
    valueC <= MAX_TEMPERATURE_C &&
    Math.round(valueC * 10) / 10 === valueC
  );
}

export const temperatureSchema = z
  .number()
  .refine(
    isPlausibleTemperature,
    `Value out of plausible range: expected ${MIN_TEMPERATURE_C} to ${MAX_TEMPERATURE_C} with at most one decimal`,
  );

/** Trimmed text that PostgreSQL can store. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      text => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      'text must not contain U+0000 or an unpaired surrogate',
    );
}

export const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);
export const longTextSchema = createTextSchema(MAX_NOTE_LENGTH);
export const nameSchema = shortTextSchema.min(1);

/** Missing and blank values become `null`. */
export const optionalShortTextSchema = shortTextSchema
  .nullable()
  .overwrite(text => text || null)
  .default(null);
export const optionalLongTextSchema = longTextSchema
  .nullable()
  .overwrite(text => text || null)
  .default(null);

export const optionalIdSchema = idSchema.nullable().default(null);

/** The fields that make a row a correction of the original named by `amendsId`. */
export const correctionFields = {
  amendsId: optionalIdSchema,
  amendmentReason: optionalLongTextSchema,
  isVoid: z.boolean().default(false),
};

/** Set by the server. `receivedAt` and `submittedBy` are `null` on a record that it has not accepted yet. */
export interface ServerFields {
  restaurantId: string;
  receivedAt: string | null;
  submittedBy: string | null;
}

export interface AppendOnlyServerFields extends ServerFields {
  /** Device time minus server time at push, or `null` when within `MAX_CLOCK_SKEW_MS`. */
  clockSkewMs: number | null;
}
