import type { Locale } from '@frimas/domain/locale';
import type { EntityType, RecordByType } from '@frimas/domain/records/entities';
import type { PreviousName } from '@frimas/domain/records/member';
import type { Generated, JSONColumnType } from 'kysely';
import type { ReminderTables } from '../reminders/reminderTables';

/** The row of a synchronized record. Names are camelCase here and snake_case in PostgreSQL. */
type RecordRow<Type extends EntityType> = RecordByType[Type] & {
  receivedAt: string;
  submittedBy: string;
  changeNumber: number;
};

interface RestaurantRow extends Omit<RecordRow<'restaurant'>, 'menuUrl'> {
  inviteCode: string;
}

interface MemberRow extends Omit<RecordRow<'member'>, 'previousNames'> {
  previousNames: JSONColumnType<PreviousName[]>;
  /** Equal to `id` while an account holds the membership; `null` for a name-only or removed member. */
  userId: string | null;
  lastSyncedAt: string | null;
}

interface ChangeBatchRow {
  restaurantId: string;
  lastChangeNumber: number;
  id: string;
  /** Whether the restaurant's reminders take this batch into account. */
  isPlanned: Generated<boolean>;
}

interface UserRow {
  id: string;
  email: string;
  displayName: string;
  locale: Locale;
  createdAt: string;
}

interface SessionRow {
  id: string;
  userId: string;
  /** The restaurant whose data the device holds. It outlives the membership. */
  restaurantId: string | null;
  tokenHash: string;
  previousTokenHash: string | null;
  expiresAt: string;
}

interface SignInCodeRow {
  email: string;
  codeHash: string;
  locale: Locale;
  attemptCount: number;
  expiresAt: string;
}

interface RateLimitRow {
  keyHash: string;
  requestCount: number;
  expiresAt: string;
}

interface MediaRow {
  restaurantId: string;
  id: string;
  /** A JPEG. */
  content: Buffer;
  receivedAt: string;
  /** When the photo is deleted unless a record names it. `null` once the purge has found such a record. */
  expiresAt: string | null;
}

export interface Tables extends ReminderTables {
  users: UserRow;
  sessions: SessionRow;
  signInCodes: SignInCodeRow;
  rateLimits: RateLimitRow;
  restaurants: RestaurantRow;
  members: MemberRow;
  changeBatches: ChangeBatchRow;
  appliances: RecordRow<'appliance'>;
  readings: RecordRow<'reading'>;
  maintenanceEvents: RecordRow<'maintenanceEvent'>;
  cleaningTasks: RecordRow<'cleaningTask'>;
  taskCompletions: RecordRow<'taskCompletion'>;
  dishes: RecordRow<'dish'>;
  menuPublications: RecordRow<'menuPublication'>;
  deliveries: RecordRow<'delivery'>;
  lotAssignments: RecordRow<'lotAssignment'>;
  media: MediaRow;
}
