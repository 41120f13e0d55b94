import type { EntityType, RecordByType } from '@frimas/domain/records/entities';

export type ColumnEncoding = 'scalar' | 'boolean' | 'json';

type EncodingOf<Value> = Value extends boolean
  ? 'boolean'
  : Value extends object
    ? 'json'
    : 'scalar';

type ColumnEncodings<StoredRecord> = {
  [Field in keyof StoredRecord]-?: EncodingOf<NonNullable<StoredRecord[Field]>>;
};

const RECORD_COLUMNS = {
  id: 'scalar',
  restaurantId: 'scalar',
  receivedAt: 'scalar',
  submittedBy: 'scalar',
} as const;

const EDITABLE_COLUMNS = {
  ...RECORD_COLUMNS,
  createdAt: 'scalar',
  updatedAt: 'scalar',
} as const;

const APPEND_ONLY_COLUMNS = {
  ...RECORD_COLUMNS,
  createdAt: 'scalar',
  clockSkewMs: 'scalar',
} as const;

const CORRECTABLE_COLUMNS = {
  ...APPEND_ONLY_COLUMNS,
  amendsId: 'scalar',
  amendmentReason: 'scalar',
  isVoid: 'boolean',
} as const;

/** How each record field is stored. The type check fails when a domain field is missing here. */
export const COLUMN_ENCODINGS: {
  [Type in EntityType]: ColumnEncodings<RecordByType[Type]>;
} = {
  restaurant: {
    ...EDITABLE_COLUMNS,
    name: 'scalar',
    permitNumber: 'scalar',
    timezone: 'scalar',
    openingHours: 'json',
    previousOpeningHours: 'json',
    closedDates: 'json',
    taskReminderTime: 'scalar',
    maintenanceReminderTime: 'scalar',
    isAlertEmailEnabled: 'boolean',
    isOverdueEmailEnabled: 'boolean',
    menuSlug: 'scalar',
    menuUrl: 'scalar',
    inviteCode: 'scalar',
  },
  member: {
    ...RECORD_COLUMNS,
    displayName: 'scalar',
    role: 'scalar',
    active: 'boolean',
    isNameOnly: 'boolean',
    previousNames: 'json',
  },
  appliance: {
    ...EDITABLE_COLUMNS,
    name: 'scalar',
    type: 'scalar',
    minC: 'scalar',
    maxC: 'scalar',
    readingEveryHours: 'scalar',
    maintenanceEveryDays: 'scalar',
    usageHours: 'json',
    archived: 'boolean',
    previousSchedules: 'json',
  },
  cleaningTask: {
    ...EDITABLE_COLUMNS,
    name: 'scalar',
    area: 'scalar',
    frequency: 'scalar',
    active: 'boolean',
    previousSchedules: 'json',
  },
  dish: {
    ...EDITABLE_COLUMNS,
    name: 'scalar',
    description: 'scalar',
    nameEn: 'scalar',
    descriptionEn: 'scalar',
    allergens: 'json',
    ingredients: 'json',
    visible: 'boolean',
    sortOrder: 'scalar',
    archived: 'boolean',
  },
  menuPublication: {
    ...RECORD_COLUMNS,
    menuPublished: 'boolean',
    updatedAt: 'scalar',
  },
  reading: {
    ...CORRECTABLE_COLUMNS,
    applianceId: 'scalar',
    valueC: 'scalar',
    minC: 'scalar',
    maxC: 'scalar',
    inRange: 'boolean',
    source: 'scalar',
    mediaId: 'scalar',
    photoProposedC: 'scalar',
    correctiveAction: 'scalar',
    correctiveActionText: 'scalar',
    note: 'scalar',
    takenAt: 'scalar',
    takenBy: 'scalar',
  },
  taskCompletion: {
    ...CORRECTABLE_COLUMNS,
    taskId: 'scalar',
    note: 'scalar',
    doneAt: 'scalar',
    doneBy: 'scalar',
  },
  maintenanceEvent: {
    ...CORRECTABLE_COLUMNS,
    applianceId: 'scalar',
    kind: 'scalar',
    date: 'scalar',
    description: 'scalar',
    doneBy: 'scalar',
  },
  delivery: {
    ...CORRECTABLE_COLUMNS,
    supplier: 'scalar',
    date: 'scalar',
    status: 'scalar',
    mediaId: 'scalar',
    lines: 'json',
    temperatureC: 'scalar',
    note: 'scalar',
    loggedBy: 'scalar',
  },
  lotAssignment: {
    ...APPEND_ONLY_COLUMNS,
    dishId: 'scalar',
    ingredientId: 'scalar',
    ingredientName: 'scalar',
    supplier: 'scalar',
    lotOrOrigin: 'scalar',
    receivedOn: 'scalar',
    deliveryId: 'scalar',
    isRemoval: 'boolean',
    assignedBy: 'scalar',
  },
};

/** Lists the columns that hold the record's fields, which excludes `syncState`. */
export function listColumns(entityType: EntityType): string[] {
  return Object.keys(COLUMN_ENCODINGS[entityType]);
}
