import { sql } from 'kysely';
import type { Database } from './schema';

const RECORD_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  restaurantId TEXT NOT NULL,
  receivedAt TEXT,
  submittedBy TEXT,
  syncState TEXT NOT NULL`;

const APPEND_ONLY_COLUMNS = `${RECORD_COLUMNS},
  createdAt TEXT NOT NULL,
  clockSkewMs INTEGER`;

const CORRECTABLE_COLUMNS = `${APPEND_ONLY_COLUMNS},
  amendsId TEXT,
  amendmentReason TEXT,
  isVoid INTEGER NOT NULL`;

// There are no foreign keys, because a pull may deliver a child before its parent.
const INITIAL_SCHEMA = [
  `CREATE TABLE restaurant (${RECORD_COLUMNS},
    name TEXT NOT NULL,
    permitNumber TEXT NOT NULL,
    timezone TEXT NOT NULL,
    openingHours TEXT,
    previousOpeningHours TEXT NOT NULL,
    closedDates TEXT NOT NULL,
    taskReminderTime TEXT,
    maintenanceReminderTime TEXT NOT NULL,
    isAlertEmailEnabled INTEGER NOT NULL,
    isOverdueEmailEnabled INTEGER NOT NULL,
    menuSlug TEXT NOT NULL,
    menuUrl TEXT NOT NULL,
    inviteCode TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL)`,

  `CREATE TABLE member (${RECORD_COLUMNS},
    displayName TEXT NOT NULL,
    role TEXT NOT NULL,
    active INTEGER NOT NULL,
    isNameOnly INTEGER NOT NULL,
    previousNames TEXT NOT NULL)`,

  `CREATE TABLE appliance (${RECORD_COLUMNS},
    name TEXT NOT NULL,
    type TEXT NOT NULL,
    minC REAL,
    maxC REAL,
    readingEveryHours INTEGER NOT NULL,
    maintenanceEveryDays INTEGER,
    usageHours TEXT,
    archived INTEGER NOT NULL,
    previousSchedules TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL)`,

  `CREATE TABLE cleaningTask (${RECORD_COLUMNS},
    name TEXT NOT NULL,
    area TEXT NOT NULL,
    frequency TEXT NOT NULL,
    active INTEGER NOT NULL,
    previousSchedules TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL)`,

  `CREATE TABLE dish (${RECORD_COLUMNS},
    name TEXT NOT NULL,
    description TEXT NOT NULL,
    nameEn TEXT,
    descriptionEn TEXT,
    allergens TEXT NOT NULL,
    ingredients TEXT NOT NULL,
    visible INTEGER NOT NULL,
    sortOrder INTEGER NOT NULL,
    archived INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL)`,

  `CREATE TABLE menuPublication (${RECORD_COLUMNS},
    menuPublished INTEGER NOT NULL,
    updatedAt TEXT NOT NULL)`,

  `CREATE TABLE reading (${CORRECTABLE_COLUMNS},
    applianceId TEXT NOT NULL,
    valueC REAL NOT NULL,
    minC REAL,
    maxC REAL,
    inRange INTEGER NOT NULL,
    source TEXT NOT NULL,
    mediaId TEXT,
    photoProposedC REAL,
    correctiveAction TEXT,
    correctiveActionText TEXT,
    note TEXT,
    takenAt TEXT NOT NULL,
    takenBy TEXT NOT NULL)`,
  'CREATE INDEX readingByAppliance ON reading (applianceId, takenAt)',
  `CREATE INDEX readingByEffectiveTime
    ON reading (applianceId, min(takenAt, coalesce(receivedAt, takenAt)), takenAt)
    WHERE amendsId IS NULL`,
  'CREATE INDEX readingByTime ON reading (takenAt)',
  'CREATE INDEX outOfRangeReadingByTime ON reading (takenAt) WHERE inRange = 0',
  'CREATE INDEX outOfRangeReadingByAppliance ON reading (applianceId, takenAt) WHERE inRange = 0',
  'CREATE INDEX readingByOriginal ON reading (amendsId) WHERE amendsId IS NOT NULL',

  `CREATE TABLE taskCompletion (${CORRECTABLE_COLUMNS},
    taskId TEXT NOT NULL,
    note TEXT,
    doneAt TEXT NOT NULL,
    doneBy TEXT NOT NULL)`,
  'CREATE INDEX taskCompletionByTask ON taskCompletion (taskId, doneAt)',
  `CREATE INDEX taskCompletionByEffectiveTime
    ON taskCompletion (taskId, min(doneAt, coalesce(receivedAt, doneAt)), doneAt)
    WHERE amendsId IS NULL`,
  'CREATE INDEX taskCompletionByTime ON taskCompletion (doneAt)',
  'CREATE INDEX taskCompletionByOriginal ON taskCompletion (amendsId) WHERE amendsId IS NOT NULL',

  `CREATE TABLE maintenanceEvent (${CORRECTABLE_COLUMNS},
    applianceId TEXT NOT NULL,
    kind TEXT NOT NULL,
    date TEXT NOT NULL,
    description TEXT NOT NULL,
    doneBy TEXT)`,
  'CREATE INDEX maintenanceEventByAppliance ON maintenanceEvent (applianceId, kind, createdAt)',
  'CREATE INDEX maintenanceEventByDate ON maintenanceEvent (date)',
  'CREATE INDEX maintenanceEventByOriginal ON maintenanceEvent (amendsId) WHERE amendsId IS NOT NULL',

  `CREATE TABLE delivery (${CORRECTABLE_COLUMNS},
    supplier TEXT NOT NULL,
    date TEXT NOT NULL,
    status TEXT NOT NULL,
    mediaId TEXT,
    lines TEXT NOT NULL,
    temperatureC REAL,
    note TEXT,
    loggedBy TEXT NOT NULL)`,
  'CREATE INDEX deliveryByDate ON delivery (date)',
  'CREATE INDEX deliveryBySupplier ON delivery (supplier)',
  'CREATE INDEX deliveryByOriginal ON delivery (amendsId) WHERE amendsId IS NOT NULL',

  `CREATE TABLE lotAssignment (${APPEND_ONLY_COLUMNS},
    dishId TEXT NOT NULL,
    ingredientId TEXT NOT NULL,
    ingredientName TEXT NOT NULL,
    supplier TEXT NOT NULL,
    lotOrOrigin TEXT NOT NULL,
    receivedOn TEXT,
    deliveryId TEXT,
    isRemoval INTEGER NOT NULL,
    assignedBy TEXT NOT NULL,
    assignedAt TEXT AS (min(createdAt, coalesce(receivedAt, createdAt))))`,
  'CREATE INDEX lotAssignmentByIngredient ON lotAssignment (dishId, ingredientId, assignedAt)',
  'CREATE INDEX lotAssignmentByProduct ON lotAssignment (ingredientName, dishId, ingredientId, assignedAt)',
  'CREATE INDEX lotAssignmentByDelivery ON lotAssignment (deliveryId)',

  `CREATE TABLE lotKey (
    entityType TEXT NOT NULL,
    recordId TEXT NOT NULL,
    lineIndex INTEGER NOT NULL,
    productKey TEXT NOT NULL,
    supplierKey TEXT NOT NULL,
    lotOrOriginKey TEXT NOT NULL,
    hasLotNumber INTEGER NOT NULL,
    PRIMARY KEY (entityType, recordId, lineIndex)) WITHOUT ROWID`,
  'CREATE INDEX lotKeyWithoutLotNumber ON lotKey (entityType, hasLotNumber) WHERE hasLotNumber = 0',

  `CREATE TABLE outbox (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    entityType TEXT NOT NULL,
    recordId TEXT NOT NULL,
    pushOrder INTEGER NOT NULL,
    queuedAt TEXT NOT NULL,
    revision INTEGER NOT NULL DEFAULT 1,
    rejectionCount INTEGER NOT NULL DEFAULT 0,
    errorCode TEXT,
    serverRecord TEXT,
    isRecovery INTEGER NOT NULL DEFAULT 0,
    editScope TEXT,
    UNIQUE (entityType, recordId))`,

  `CREATE TABLE photo (
    id TEXT PRIMARY KEY NOT NULL,
    status TEXT NOT NULL,
    storedAt TEXT NOT NULL,
    entityType TEXT,
    recordId TEXT,
    attemptCount INTEGER NOT NULL DEFAULT 0,
    errorCode TEXT)`,
  'CREATE INDEX photoByStatus ON photo (status, attemptCount, storedAt)',

  `CREATE TABLE supersededEdit (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    change TEXT NOT NULL)`,

  `CREATE TABLE deviceState (
    section TEXT NOT NULL,
    field TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (section, field))`,
];

/** The statements of each schema version. A migration that adds an entity type or a pulled column must also reset the cursor. */
const MIGRATIONS = [INITIAL_SCHEMA];

/** Applies each missing migration in one transaction with its `user_version`. */
export async function migrateDatabase(database: Database): Promise<void> {
  const { rows } = await sql<{
    user_version: number;
  }>`PRAGMA user_version`.execute(database);
  const appliedCount = rows[0]?.user_version ?? 0;

  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index >= appliedCount) {
      await database.transaction().execute(async transaction => {
        for (const statement of statements) {
          await sql.raw(statement).execute(transaction);
        }
        await sql`PRAGMA user_version = ${sql.lit(index + 1)}`.execute(
          transaction,
        );
      });
    }
  }
}
