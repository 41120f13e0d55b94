import type { Locale } from '@frimas/domain/locale';
import type { ReminderGroup } from '@frimas/domain/reminders/groupReminders';
import {
  getReminderKey,
  type PlannedReminder,
} from '@frimas/domain/reminders/plannedReminder';
import { shallowEqual } from 'react-redux';
import { readDeviceState, updateDeviceState } from '../database/deviceState';
import type { Database } from '../database/schema';
import type { Clock } from '../services/DeviceServices';
import { createNotification } from './notificationContent';
import { planNotifications } from './planNotifications';
import type { LocalReminder, PushGateway } from './PushGateway';

interface ReconcileContext {
  pushGateway: PushGateway;
  clock: Clock;
  database: Database;
  plan: PlannedReminder[];
  receivedKeys: ReadonlySet<string>;
  /** Also schedules unchanged notifications: Android still lists them after a force stop has cancelled their alarms. */
  shouldRescheduleAll: boolean;
  locale: Locale;
}

/** Removes the items that are no longer planned from the displayed notifications. */
async function updateDisplayedNotifications({
  pushGateway,
  plan,
  locale,
}: ReconcileContext): Promise<void> {
  const remindersByKey = new Map(
    plan.map(reminder => [getReminderKey(reminder), reminder]),
  );
  for (const { id, reminders } of await pushGateway.listDisplayed()) {
    const remainingReminders = reminders.flatMap(
      reminder => remindersByKey.get(getReminderKey(reminder)) ?? [],
    );
    if (remainingReminders.length === 0) {
      await pushGateway.cancelNotifications([id]);
    } else if (remainingReminders.length < reminders.length) {
      await pushGateway.displayNotification({
        ...createNotification(id, remainingReminders, locale),
        isSilent: true,
      });
    }
  }
}

async function updateScheduledNotifications(
  { pushGateway, shouldRescheduleAll, locale }: ReconcileContext,
  scheduled: LocalReminder[],
  groups: ReminderGroup[],
): Promise<void> {
  const expected = groups.map(({ fireAtMs, reminders }) => ({
    ...createNotification(`scheduled-${fireAtMs}`, reminders, locale),
    fireAtMs,
  }));
  const expectedIds = new Set(expected.map(({ id }) => id));
  // Cancelling first keeps the count under the platform's limit.
  await pushGateway.cancelNotifications(
    scheduled.map(({ id }) => id).filter(id => !expectedIds.has(id)),
  );
  const scheduledJsons = new Set(scheduled.map(entry => JSON.stringify(entry)));
  for (const localReminder of expected) {
    if (
      shouldRescheduleAll ||
      !scheduledJsons.has(JSON.stringify(localReminder))
    ) {
      await pushGateway.schedule(localReminder);
    }
  }
}

/** Makes the device's scheduled and displayed notifications match `plan`. */
export async function reconcileNotifications(
  context: ReconcileContext,
): Promise<void> {
  const { pushGateway, clock, database, locale } = context;
  const stored = await readDeviceState(database, 'reminders');
  const scheduled = await pushGateway.listScheduled();
  const { immediateReminders, futureGroups, fireTimes } = planNotifications({
    ...context,
    fireTimes: stored.fireTimes,
    scheduledKeys: new Set(
      scheduled.flatMap(({ reminders }) => reminders.map(getReminderKey)),
    ),
    // Read after `scheduled`, so that a notification that has just fired is never taken for a future one.
    nowMs: clock.getNowMs(),
  });

  if (!shallowEqual(fireTimes, stored.fireTimes)) {
    await updateDeviceState(database, 'reminders', { fireTimes });
  }
  await updateScheduledNotifications(context, scheduled, futureGroups);
  await updateDisplayedNotifications(context);
  const [firstReminder] = immediateReminders;
  if (firstReminder) {
    await pushGateway.displayNotification(
      createNotification(
        getReminderKey(firstReminder),
        immediateReminders,
        locale,
      ),
    );
  }
}
