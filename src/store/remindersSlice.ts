import type { Reminder } from '@frimas/domain/api/events';
import type { Locale } from '@frimas/domain/locale';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PermissionStatus } from '../services/DeviceServices';
import type { RootState } from './createStore';
import { selectLocale, selectPreferences } from './preferencesSlice';
import { selectSessionStatus } from './sessionSlice';
import { selectIsInitialPullComplete } from './syncSlice';

interface NotificationAccess {
  /** `null` until it has been read. */
  permission: PermissionStatus | null;
  hasExactAlarmAccess: boolean;
}

interface RemindersState extends NotificationAccess {
  /** The reminders of a tapped notification, until navigation handles them. */
  openedReminders: Reminder[] | null;
}

const initialState: RemindersState = {
  permission: null,
  hasExactAlarmAccess: true,
  openedReminders: null,
};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    notificationAccessChanged(
      state,
      { payload }: PayloadAction<NotificationAccess>,
    ) {
      Object.assign(state, payload);
    },
    notificationOpened(state, { payload }: PayloadAction<Reminder[]>) {
      state.openedReminders = payload;
    },
    notificationHandled(state) {
      state.openedReminders = null;
    },
  },
  selectors: {
    selectNotificationPermission: state => state.permission,
    selectHasExactAlarmAccess: state => state.hasExactAlarmAccess,
    selectOpenedReminders: state => state.openedReminders,
  },
});

export const {
  notificationAccessChanged,
  notificationOpened,
  notificationHandled,
} = remindersSlice.actions;
export const {
  selectNotificationPermission,
  selectHasExactAlarmAccess,
  selectOpenedReminders,
} = remindersSlice.selectors;

interface ReminderSettings {
  /** While false, the other fields are defaults, and the existing notifications must stay. */
  isLoaded: boolean;
  isEnabled: boolean;
  locale: Locale;
}

export function selectReminderSettings(state: RootState): ReminderSettings {
  const status = selectSessionStatus(state);
  return {
    isLoaded: status !== 'loading' && status !== 'loadFailed',
    isEnabled:
      (status === 'signedIn' || status === 'sessionExpired') &&
      selectIsInitialPullComplete(state) &&
      !selectPreferences(state).areRemindersMuted,
    locale: selectLocale(state),
  };
}
