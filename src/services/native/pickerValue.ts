/**
 * Conversions between `DatePickerProps` strings and the native picker's `Date`. The picker runs
 * in UTC, so neither the phone's time zone nor a daylight-saving gap can shift a value.
 */

import type { DatePickerProps } from '../DeviceServices';

type PickerMode = DatePickerProps['mode'];

export function parsePickerValue(value: string, mode: PickerMode): Date {
  return new Date(
    mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`,
  );
}

export function formatPickerValue(date: Date, mode: PickerMode): string {
  const instant = date.toISOString();
  return mode === 'date' ? instant.slice(0, 10) : instant.slice(11, 16);
}
