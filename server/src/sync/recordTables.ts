import type { EntityType, RecordByType } from '@frimas/domain/records/entities';
import type { Tables } from '../database/tables';

export type ColumnType =
  | 'bigint'
  | 'boolean'
  | 'date'
  | 'integer'
  | 'jsonb'
  | 'numeric'
  | 'text'
  | 'timestamptz'
  | 'uuid';

interface RecordTable<Type extends EntityType> {
  tableName: keyof Tables;
  /** The column type of every field but `menuUrl`, which is computed. */
  columnTypes: Record<Exclude<keyof RecordByType[Type], 'menuUrl'>, ColumnType>;
}

/** For column lists written as text, which cost far less to build than one Kysely node per column. */
export function getColumnName(field: string): string {
  return field.replace(/[A-Z]/g, '_$&').toLowerCase();
}

const COMMON_COLUMNS = {
  id: 'uuid',
  restaurantId: 'uuid',
  submittedBy: 'uuid',
  receivedAt: 'timestamptz',
} as const;

const LAST_WRITER_WINS_COLUMNS = {
  ...COMMON_COLUMNS,
  createdAt: 'timestamptz',
  updatedAt: 'timestamptz',
} as const;

const APPEND_ONLY_COLUMNS = {
  ...COMMON_COLUMNS,
  createdAt: 'timestamptz',
  clockSkewMs: 'bigint',
} as const;

const CORRECTABLE_COLUMNS = {
  ...APPEND_ONLY_COLUMNS,
  amendsId: 'uuid',
  amendmentReason: 'text',
  isVoid: 'boolean',
} as const;

export const RECORD_TABLES: { [Type in EntityType]: RecordTable<Type> } = {
  restaurant: {
    tableName: 'restaurants',
    columnTypes: {
      ...LAST_WRITER_WINS_COLUMNS,
      name: 'text',
      permitNumber: 'text',
      timezone: 'text',
      openingHours: 'jsonb',
      previousOpeningHours: 'jsonb',
      closedDates: 'jsonb',
      taskReminderTime: 'text',
      maintenanceReminderTime: 'text',
      isAlertEmailEnabled: 'boolean',
      isOverdueEmailEnabled: 'boolean',
      menuSlug: 'text',
      inviteCode: 'text',
    },
  },
  member: {
    tableName: 'members',
    columnTypes: {
      ...COMMON_COLUMNS,
      displayName: 'text',
      role: 'text',
      active: 'boolean',
      isNameOnly: 'boolean',
      previousNames: 'jsonb',
    },
  },
  appliance: {
    tableName: 'appliances',
    columnTypes: {
      ...LAST_WRITER_WINS_COLUMNS,
      name: 'text',
      type: 'text',
      minC: 'numeric',
      maxC: 'numeric',
      readingEveryHours: 'integer',
      maintenanceEveryDays: 'integer',
      usageHours: 'jsonb',
      archived: 'boolean',
      previousSchedules: 'jsonb',
    },
  },
  cleaningTask: {
    tableName: 'cleaningTasks',
    columnTypes: {
      ...LAST_WRITER_WINS_COLUMNS,
      name: 'text',
      area: 'text',
      frequency: 'text',
      active: 'boolean',
      previousSchedules: 'jsonb',
    },
  },
  dish: {
    tableName: 'dishes',
    columnTypes: {
      ...LAST_WRITER_WINS_COLUMNS,
      name: 'text',
      description: 'text',
      nameEn: 'text',
      descriptionEn: 'text',
      allergens: 'jsonb',
      ingredients: 'jsonb',
      visible: 'boolean',
      sortOrder: 'integer',
      archived: 'boolean',
    },
  },
  menuPublication: {
    tableName: 'menuPublications',
    columnTypes: {
      ...COMMON_COLUMNS,
      menuPublished: 'boolean',
      updatedAt: 'timestamptz',
    },
  },
  reading: {
    tableName: 'readings',
    columnTypes: {
      ...CORRECTABLE_COLUMNS,
      applianceId: 'uuid',
      valueC: 'numeric',
      minC: 'numeric',
      maxC: 'numeric',
      inRange: 'boolean',
      source: 'text',
      mediaId: 'uuid',
      photoProposedC: 'numeric',
      correctiveAction: 'text',
      correctiveActionText: 'text',
      note: 'text',
      takenAt: 'timestamptz',
      takenBy: 'uuid',
    },
  },
  taskCompletion: {
    tableName: 'taskCompletions',
    columnTypes: {
      ...CORRECTABLE_COLUMNS,
      taskId: 'uuid',
      note: 'text',
      doneAt: 'timestamptz',
      doneBy: 'uuid',
    },
  },
  maintenanceEvent: {
    tableName: 'maintenanceEvents',
    columnTypes: {
      ...CORRECTABLE_COLUMNS,
      applianceId: 'uuid',
      kind: 'text',
      date: 'date',
      description: 'text',
      doneBy: 'uuid',
    },
  },
  delivery: {
    tableName: 'deliveries',
    columnTypes: {
      ...CORRECTABLE_COLUMNS,
      supplier: 'text',
      date: 'date',
      status: 'text',
      mediaId: 'uuid',
      lines: 'jsonb',
      temperatureC: 'numeric',
      note: 'text',
      loggedBy: 'uuid',
    },
  },
  lotAssignment: {
    tableName: 'lotAssignments',
    columnTypes: {
      ...APPEND_ONLY_COLUMNS,
      dishId: 'uuid',
      ingredientId: 'uuid',
      ingredientName: 'text',
      supplier: 'text',
      lotOrOrigin: 'text',
      receivedOn: 'date',
      deliveryId: 'uuid',
      isRemoval: 'boolean',
      assignedBy: 'uuid',
    },
  },
};
