import type { User } from '@frimas/domain/api/auth';
import type { ExportFormat, ExportRequest } from '@frimas/domain/api/exports';
import type { Locale } from '@frimas/domain/locale';
import type { Actor } from '@frimas/domain/sync/pushContext';
import type { FireTimes } from '../notification/planNotifications';
import type { Database } from './schema';

/** The account that the stored records belong to. */
export interface Account {
  user: User | null;
  /** Why the server refuses this account. The records and the outbox stay meanwhile. */
  accessError: 'sessionExpired' | 'membershipRevoked' | null;
}

/** Returns `null` while the account has no restaurant. */
export function getActor({ user }: Account): Actor | null {
  return user?.restaurantId && user.role
    ? { userId: user.id, restaurantId: user.restaurantId, role: user.role }
    : null;
}

export interface SyncProgress {
  cursor: string | null;
  /** From the last push. It lets the server detect a restore that lost records which were pushed but not yet pulled. */
  writeCursor: string | null;
  /** The cursors held at the last `cursor_unknown`, which prove the restore to the server. */
  lostCursors: string[];
  /** Set by a failed push, until the queue is sent. */
  reducedPushBytes: number | null;
  isInitialPullComplete: boolean;
  lastSyncedAt: string | null;
  /** Device time minus server time at the last push, or `null` when within `MAX_CLOCK_SKEW_MS`. */
  clockSkewMs: number | null;
}

export interface ExportedFile extends ExportRequest {
  /** A `FileStore` path. */
  path: string;
  format: ExportFormat;
  exportedAt: string;
  /** The number of this device's records in the range that the file lacks. */
  unsentCount: number;
}

/** Settings of this device. Signing out resets all but `locale`. */
export interface Preferences {
  /** `null` follows the phone's language. */
  locale: Locale | null;
  lastExport: ExportedFile | null;
  dismissedLotOfferIds: string[];
  dismissedWithdrawnLotIds: string[];
  areRemindersMuted: boolean;
  isExactAlarmBannerDismissed: boolean;
  isHoursPromptDismissed: boolean;
  isSharedDevice: boolean;
}

export interface DeviceState {
  account: Account;
  sync: SyncProgress;
  preferences: Preferences;
  reminders: { fireTimes: FireTimes };
}

export const DEFAULT_DEVICE_STATE: DeviceState = {
  account: { user: null, accessError: null },
  sync: {
    cursor: null,
    writeCursor: null,
    lostCursors: [],
    reducedPushBytes: null,
    isInitialPullComplete: false,
    lastSyncedAt: null,
    clockSkewMs: null,
  },
  preferences: {
    locale: null,
    lastExport: null,
    dismissedLotOfferIds: [],
    dismissedWithdrawnLotIds: [],
    areRemindersMuted: false,
    isExactAlarmBannerDismissed: false,
    isHoursPromptDismissed: false,
    isSharedDevice: false,
  },
  reminders: { fireTimes: {} },
};

export async function readDeviceState<Section extends keyof DeviceState>(
  database: Database,
  section: Section,
): Promise<DeviceState[Section]> {
  const rows = await database
    .selectFrom('deviceState')
    .select(['field', 'value'])
    .where('section', '=', section)
    .execute();
  const storedFields = Object.fromEntries(
    rows.map(({ field, value }) => [field, JSON.parse(value)]),
  );
  return { ...DEFAULT_DEVICE_STATE[section], ...storedFields };
}

/** Replaces the fields named in `update`, in one statement. */
export async function updateDeviceState<Section extends keyof DeviceState>(
  database: Database,
  section: Section,
  update: Partial<DeviceState[Section]>,
): Promise<void> {
  const rows = Object.entries(update).map(([field, value]) => ({
    section,
    field,
    value: JSON.stringify(value),
  }));
  await database.replaceInto('deviceState').values(rows).execute();
}
