import type { Locale } from '@frimas/domain/locale';
import {
  getReminderKey,
  type PlannedReminder,
} from '@frimas/domain/reminders/plannedReminder';
import {
  keepLastPerItem,
  planReminders,
} from '@frimas/domain/reminders/planReminders';
import { shallowEqual } from 'react-redux';
import { loadScheduleSnapshot } from '../database/scheduleSnapshot';
import type { Unsubscribe } from '../services/DeviceServices';
import type { AppStore } from '../store/createStore';
import {
  notificationAccessChanged,
  notificationOpened,
  selectReminderSettings,
} from '../store/remindersSlice';
import type { StoreContext } from '../store/StoreContext';
import { coalesceCalls } from '../sync/coalesceCalls';
import { cancelAllNotifications } from './cancelAllNotifications';
import type { PushMessage } from './PushGateway';
import { reconcileNotifications } from './reconcileNotifications';

interface ReminderScheduler {
  /** Settles with a reconciliation that starts after this call, and never rejects. Calls made during one share the next. */
  reconcileReminders(): Promise<void>;
  /** Also shows each item's latest past reminder, unless this device has. A closed app gets none from the server. */
  reconcileAfterBackgroundSync(): Promise<void>;
  /** Starts reconciling on foreground, on a change of session or preferences, and on server reminders. */
  startTriggers(): Unsubscribe;
}

export function createReminderScheduler(
  { services, database }: StoreContext,
  store: AppStore,
): ReminderScheduler {
  const { pushGateway, clock, lifecycle, crashReporter } = services;
  // A server reminder can arrive before the pull that brings its item.
  const receivedKeys = new Set<string>();
  let shouldShowPastReminders = false;
  let hasScheduled = false;

  async function applyPlan(locale: Locale): Promise<void> {
    const snapshot = await loadScheduleSnapshot(database);
    const plan = snapshot ? planReminders(snapshot, clock.getNowMs()) : [];
    if (shouldShowPastReminders) {
      receivePastReminders(plan);
    }
    await reconcileNotifications({
      pushGateway,
      clock,
      database,
      plan,
      receivedKeys: takeReceivedKeys(plan),
      shouldRescheduleAll: !hasScheduled,
      locale,
    });
    hasScheduled = true;
  }

  function receivePastReminders(plan: PlannedReminder[]): void {
    const nowMs = clock.getNowMs();
    keepLastPerItem(plan.filter(({ dueAtMs }) => dueAtMs <= nowMs)).forEach(
      reminder => receivedKeys.add(getReminderKey(reminder)),
    );
  }

  function takeReceivedKeys(plan: PlannedReminder[]): Set<string> {
    const keys = plan.map(getReminderKey).filter(key => receivedKeys.has(key));
    keys.forEach(key => receivedKeys.delete(key));
    return new Set(keys);
  }

  async function runReconciliation(): Promise<void> {
    const permission = await pushGateway.getPermission();
    const hasExactAlarmAccess = await pushGateway.hasExactAlarmAccess();
    store.dispatch(
      notificationAccessChanged({ permission, hasExactAlarmAccess }),
    );

    const { isLoaded, isEnabled, locale } = selectReminderSettings(
      store.getState(),
    );
    if (!isLoaded) {
      return;
    }
    if (isEnabled && permission === 'granted') {
      await applyPlan(locale);
    } else {
      receivedKeys.clear();
      await cancelAllNotifications(pushGateway);
    }
  }

  const reconcileReminders = coalesceCalls(() =>
    runReconciliation().catch(error => crashReporter.reportError(error)),
  );

  async function reconcileAfterBackgroundSync(): Promise<void> {
    shouldShowPastReminders = true;
    await reconcileReminders();
    shouldShowPastReminders = false;
  }

  function handleMessage({ type, reminders }: PushMessage): void {
    if (type === 'opened') {
      store.dispatch(notificationOpened(reminders));
    } else {
      reminders.forEach(reminder => receivedKeys.add(getReminderKey(reminder)));
      reconcileReminders();
    }
  }

  function subscribeToSettings(): Unsubscribe {
    let previousSettings = selectReminderSettings(store.getState());
    return store.subscribe(() => {
      const settings = selectReminderSettings(store.getState());
      if (!shallowEqual(settings, previousSettings)) {
        previousSettings = settings;
        reconcileReminders();
      }
    });
  }

  function startTriggers(): Unsubscribe {
    const unsubscribers = [
      pushGateway.onMessage(handleMessage),
      lifecycle.subscribe(reconcileReminders),
      subscribeToSettings(),
    ];
    reconcileReminders();
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }

  return { reconcileReminders, reconcileAfterBackgroundSync, startTriggers };
}
