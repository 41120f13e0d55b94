import { DEFAULT_TIMEZONE } from '@frimas/domain/records/restaurant';
import { useGetRestaurantQuery } from './recordsApi';

/** Returns the restaurant's time zone, or the default one while the restaurant loads. */
export function useTimezone(): string {
  return useGetRestaurantQuery().data?.timezone ?? DEFAULT_TIMEZONE;
}
