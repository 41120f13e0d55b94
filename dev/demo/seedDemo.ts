import type { SessionResponse } from '@frimas/domain/api/auth';
import type { Restaurant } from '@frimas/domain/records/restaurant';
import type { Backend } from '../environment/startBackend';
import { listDemoEvents } from './demoEvents';
import { TEST_LOGINS, type LoginName } from './testLogins';
import { addMinutes, getSetupInstant, type DemoEvent } from './timeline';

const MAX_PUSH_GAP_MINUTES = 4;

export interface Demo extends Record<LoginName, SessionResponse> {
  restaurant: Restaurant;
}

interface DemoPush {
  loginName: LoginName;
  sentAt: string;
  events: DemoEvent[];
}

/** Groups one account's consecutive events, such as a round of readings, into one push. */
function groupIntoPushes(events: DemoEvent[]): DemoPush[] {
  const pushes: DemoPush[] = [];
  for (const event of events) {
    const lastPush = pushes.at(-1);
    if (
      lastPush?.loginName === event.loginName &&
      event.instant <= addMinutes(lastPush.sentAt, MAX_PUSH_GAP_MINUTES)
    ) {
      lastPush.events.push(event);
      lastPush.sentAt = event.instant;
    } else {
      pushes.push({
        loginName: event.loginName,
        sentAt: event.instant,
        events: [event],
      });
    }
  }
  return pushes;
}

/** Creates the demo restaurant through the API. It replays the past month on the server's clock, so that each `receivedAt` is plausible. */
export async function seedDemo({ api, clock }: Backend): Promise<Demo> {
  const offsetMs = clock.getOffsetMs();
  const nowMs = clock.getNowMs();

  clock.setNowMs(Date.parse(addMinutes(getSetupInstant(nowMs), -10)));
  const { session: owner, restaurant } = await api.createOwner({
    ...TEST_LOGINS.owner,
    name: 'Bistro Première Neige',
    permitNumber: '10482736',
  });
  const sessions = {
    owner,
    staff: await api.createStaff(restaurant, TEST_LOGINS.staff),
    tablet: await api.createStaff(restaurant, TEST_LOGINS.tablet),
  };

  const events = listDemoEvents(
    restaurant,
    { ownerId: owner.user.id, staffId: sessions.staff.user.id },
    nowMs,
  );
  for (const push of groupIntoPushes(events)) {
    clock.setNowMs(Date.parse(push.sentAt));
    await api.pushChanges(sessions[push.loginName], push.events);
  }

  clock.setOffsetMs(offsetMs);
  return { ...sessions, restaurant };
}
