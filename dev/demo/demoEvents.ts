import { randomUUID } from 'node:crypto';
import type { Restaurant } from '@frimas/domain/records/restaurant';
import { getLocalTime } from '@frimas/domain/time/zonedTime';
import { listApplianceEvents } from './applianceEvents';
import { listMenuEvents } from './menuEvents';
import { listTaskEvents } from './taskEvents';
import {
  CLOSED_AGE_DAYS,
  getPastDate,
  getSetupInstant,
  type DemoContext,
  type DemoEvent,
} from './timeline';

const NAME_ONLY_MEMBER_NAMES = ['Amina', 'Luis'];

/** Nothing is due in a closed restaurant, so a demo seeded at night is open 24 hours. */
function createSettingsEvent(restaurant: Restaurant, nowMs: number): DemoEvent {
  const timeOfDay = getLocalTime(nowMs, restaurant.timezone);
  const dailyHours =
    timeOfDay >= '08:00' && timeOfDay < '20:00'
      ? { opensAt: '06:00', closesAt: '23:00' }
      : { opensAt: '00:00', closesAt: '00:00' };
  const instant = getSetupInstant(nowMs);
  return {
    entityType: 'restaurant',
    instant,
    loginName: 'owner',
    record: {
      ...restaurant,
      openingHours: Array.from({ length: 7 }, () => dailyHours),
      closedDates: [getPastDate(nowMs, CLOSED_AGE_DAYS)],
      updatedAt: instant,
    },
  };
}

/** Lists the demo restaurant's history up to `nowMs`, oldest first. */
export function listDemoEvents(
  restaurant: Restaurant,
  { ownerId, staffId }: { ownerId: string; staffId: string },
  nowMs: number,
): DemoEvent[] {
  const memberEvents = NAME_ONLY_MEMBER_NAMES.map((displayName): DemoEvent => ({
    entityType: 'member',
    instant: getSetupInstant(nowMs),
    loginName: 'tablet',
    record: { id: randomUUID(), displayName },
  }));
  const context: DemoContext = {
    nowMs,
    restaurantId: restaurant.id,
    owner: { memberId: ownerId, loginName: 'owner' },
    cooks: [
      { memberId: staffId, loginName: 'staff' },
      ...memberEvents.map(({ record, loginName }) => ({
        memberId: record.id,
        loginName,
      })),
    ],
  };
  return [
    ...memberEvents,
    createSettingsEvent(restaurant, nowMs),
    ...listApplianceEvents(context),
    ...listTaskEvents(context),
    ...listMenuEvents(context),
  ]
    .filter(event => Date.parse(event.instant) <= nowMs)
    .sort(
      (first, second) => Date.parse(first.instant) - Date.parse(second.instant),
    );
}
