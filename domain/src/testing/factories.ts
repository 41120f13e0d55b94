import { randomUUID } from 'node:crypto';
import { addServerFields } from '../records/addServerFields';
import {
  RECORD_SCHEMAS,
  type EntityType,
  type ParsedChange,
  type RecordByType,
  type RecordInput,
} from '../records/entities';

export const RESTAURANT_ID = '00000000-0000-4000-8000-000000000001';
export const OWNER_ID = '00000000-0000-4000-8000-000000000002';
export const STAFF_ID = '00000000-0000-4000-8000-000000000003';
export const APPLIANCE_ID = '00000000-0000-4000-8000-000000000004';
export const TASK_ID = '00000000-0000-4000-8000-000000000005';
export const DISH_ID = '00000000-0000-4000-8000-000000000006';

/** Monday 2026-03-02 at 09:00 in America/Toronto. */
export const CREATED_AT = '2026-03-02T14:00:00.000Z';
const TIMESTAMPS = { createdAt: CREATED_AT, updatedAt: CREATED_AT };

/** Returns a factory of stored records, each with a random id and a `null` `receivedAt` unless overridden. */
function createFactory<Type extends EntityType>(
  entityType: Type,
  defaults: Omit<RecordInput<Type>, 'id'> & Partial<RecordByType[Type]>,
) {
  return (overrides: Partial<RecordByType[Type]> = {}) => {
    const parsedDefaults = RECORD_SCHEMAS[entityType].parse({
      id: randomUUID(),
      ...defaults,
    });
    const change = {
      entityType,
      record: { ...defaults, ...parsedDefaults, ...overrides },
    };
    const { record } = addServerFields(change as ParsedChange, {
      restaurantId: RESTAURANT_ID,
      receivedAt: null,
      submittedBy: null,
      clockSkewMs: null,
    });
    return { ...record, ...overrides } as RecordByType[Type];
  };
}

export const createRestaurant = createFactory('restaurant', {
  id: RESTAURANT_ID,
  name: 'Test restaurant',
  permitNumber: '12345678',
  timezone: 'America/Toronto',
  menuSlug: 'abcdefgh2345',
  menuUrl: 'https://frimas.example/m/abcdefgh2345',
  ...TIMESTAMPS,
});

export const createMember = createFactory('member', {
  displayName: 'Test cook',
});

export const createMenuPublication = createFactory('menuPublication', {
  id: RESTAURANT_ID,
  menuPublished: true,
  updatedAt: CREATED_AT,
});

export const createAppliance = createFactory('appliance', {
  name: 'Walk-in',
  type: 'fridge',
  minC: null,
  maxC: 4,
  readingEveryHours: 24,
  ...TIMESTAMPS,
});

export const createReading = createFactory('reading', {
  applianceId: APPLIANCE_ID,
  valueC: 3.5,
  minC: null,
  maxC: 4,
  source: 'manual',
  takenAt: CREATED_AT,
  takenBy: STAFF_ID,
  createdAt: CREATED_AT,
});

export const createCleaningTask = createFactory('cleaningTask', {
  name: 'Sanitize counters',
  area: 'Kitchen',
  frequency: 'daily',
  active: true,
  ...TIMESTAMPS,
});

export const createTaskCompletion = createFactory('taskCompletion', {
  taskId: TASK_ID,
  doneAt: CREATED_AT,
  doneBy: STAFF_ID,
  createdAt: CREATED_AT,
});

export const createMaintenanceEvent = createFactory('maintenanceEvent', {
  applianceId: APPLIANCE_ID,
  kind: 'done',
  date: '2026-03-02',
  description: 'Condenser cleaned',
  doneBy: STAFF_ID,
  createdAt: CREATED_AT,
});

export const createDish = createFactory('dish', {
  name: 'Pad thai',
  description: '',
  allergens: ['peanuts'],
  ingredients: [],
  visible: true,
  sortOrder: 0,
  ...TIMESTAMPS,
});

export const createDelivery = createFactory('delivery', {
  supplier: 'Test supplier',
  date: '2026-03-02',
  status: 'accepted',
  lines: [{ product: 'Peanuts', lotOrOrigin: 'L-2231', quantity: '5 kg' }],
  loggedBy: STAFF_ID,
  createdAt: CREATED_AT,
});

export const createLotAssignment = createFactory('lotAssignment', {
  dishId: DISH_ID,
  ingredientId: '00000000-0000-4000-8000-000000000007',
  ingredientName: 'Peanuts',
  supplier: 'Test supplier',
  lotOrOrigin: 'L-2231',
  assignedBy: OWNER_ID,
  createdAt: CREATED_AT,
});
