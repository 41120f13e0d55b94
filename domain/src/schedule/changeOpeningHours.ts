import type { OpeningHours } from '../records/restaurant';
import { addDays } from '../time/calendar';
import { getLocalDate } from '../time/zonedTime';
import { ALL_DAY, type RestaurantHours } from './openingHours';

/** The weekly hours that a `null` `openingHours` stands for. */
export const ALWAYS_OPEN: OpeningHours = Array(7).fill(ALL_DAY);

export function isSameOpeningHours(
  first: OpeningHours,
  second: OpeningHours,
): boolean {
  return first.every(
    (hours, index) =>
      hours?.opensAt === second[index]?.opensAt &&
      hours?.closesAt === second[index]?.closesAt,
  );
}

/** Returns the fields that put `openingHours` in force from the date of `nowMs`. Earlier dates keep their hours. */
export function changeOpeningHours(
  restaurant: RestaurantHours,
  openingHours: OpeningHours,
  nowMs: number,
): Pick<RestaurantHours, 'openingHours' | 'previousOpeningHours'> {
  const { previousOpeningHours, openingHours: replacedHours } = restaurant;
  const endDate = addDays(getLocalDate(nowMs, restaurant.timezone), -1);
  const isUnchanged = isSameOpeningHours(
    replacedHours ?? ALWAYS_OPEN,
    openingHours,
  );
  // After a first change on the same date, `replacedHours` applied to no past date.
  const isEndDateCovered = previousOpeningHours.some(
    previous => previous.endDate >= endDate,
  );
  return {
    openingHours: isSameOpeningHours(openingHours, ALWAYS_OPEN)
      ? null
      : openingHours,
    previousOpeningHours:
      isUnchanged || isEndDateCovered
        ? previousOpeningHours
        : [...previousOpeningHours, { endDate, openingHours: replacedHours }],
  };
}
