import type { EntityType, RecordInput } from '@frimas/domain/records/entities';
import { DEFAULT_TIMEZONE } from '@frimas/domain/records/restaurant';
import { addDays, MINUTE_MS } from '@frimas/domain/time/calendar';
import { getLocalDate, getTimeMs } from '@frimas/domain/time/zonedTime';
import type { LoginName } from './testLogins';

/** Days are counted backward from today, which has the age 0. */
const SETUP_AGE_DAYS = 31;
export const CLOSED_AGE_DAYS = 12;

/** The age of each day with records, oldest first. */
export const OPEN_DAY_AGES = Array.from(
  { length: SETUP_AGE_DAYS },
  (_, ageDays) => ageDays,
)
  .filter(ageDays => ageDays !== CLOSED_AGE_DAYS)
  .reverse();

interface Author {
  memberId: string;
  /** The account that pushes this member's records. */
  loginName: LoginName;
}

export interface DemoContext {
  nowMs: number;
  restaurantId: string;
  owner: Author;
  cooks: Author[];
}

/** A record, with when and by which account it is pushed. */
export type DemoEvent<Type extends EntityType = EntityType> = {
  [Key in Type]: {
    entityType: Key;
    record: RecordInput<Key>;
    instant: string;
    loginName: LoginName;
  };
}[Type];

export function getPastDate(nowMs: number, ageDays: number): string {
  return addDays(getLocalDate(nowMs, DEFAULT_TIMEZONE), -ageDays);
}

export function getPastInstant(
  nowMs: number,
  ageDays: number,
  timeOfDay: string,
): string {
  return new Date(
    getTimeMs(getPastDate(nowMs, ageDays), timeOfDay, DEFAULT_TIMEZONE),
  ).toISOString();
}

export function getSetupInstant(nowMs: number): string {
  return getPastInstant(nowMs, SETUP_AGE_DAYS, '21:30');
}

export function addMinutes(instant: string, minuteCount: number): string {
  return new Date(Date.parse(instant) + minuteCount * MINUTE_MS).toISOString();
}

/** Returns a number from -1 to 1 that looks irregular but is the same on every run. */
export function getVariation(seed: number): number {
  return Math.sin(seed * seed * 1.7 + seed);
}

export function getCookOnShift(
  { cooks, owner }: DemoContext,
  shiftIndex: number,
): Author {
  return cooks[shiftIndex % cooks.length] ?? owner;
}
