import {
  ENTITY_TYPES,
  type Change,
  type RecordByType,
} from '@frimas/domain/records/entities';
import {
  createAppliance,
  createCleaningTask,
  createDelivery,
  createDish,
  createLotAssignment,
  createMaintenanceEvent,
  createMember,
  createMenuPublication,
  createReading,
  createTaskCompletion,
} from '@frimas/domain/testing/factories';
import { randomUUID } from 'node:crypto';
import type { TestMember } from './accounts';

const SPECIAL_TEXT = 'Bœuf −18,0\u202f°C "Nguyễn" \\ \'); --\n🍁';
const LUNCH_HOURS = { opensAt: '11:00', closesAt: '14:30' };

/** Returns one valid change of each entity type, in push order, with values that a careless encoding would alter. */
export function createSampleChanges(
  { restaurant, user }: Pick<TestMember, 'restaurant' | 'user'>,
  instant: string,
): Change[] {
  const timestamps = { createdAt: instant, updatedAt: instant };
  const appliance = createAppliance({
    ...timestamps,
    minC: -40,
    maxC: -18.1,
    maintenanceEveryDays: 90,
    usageHours: LUNCH_HOURS,
  });
  const cleaningTask = createCleaningTask({ ...timestamps, area: 'null' });
  const dish = createDish({
    ...timestamps,
    sortOrder: -2147483648,
    ingredients: [
      {
        id: randomUUID(),
        name: SPECIAL_TEXT,
        supplier: '',
        lotOrOrigin: '007',
        receivedOn: '2026-02-28',
      },
    ],
  });
  const records: RecordByType = {
    restaurant: {
      ...restaurant,
      name: SPECIAL_TEXT,
      openingHours: [null, ...Array(6).fill(LUNCH_HOURS)],
      closedDates: ['2026-12-25'],
      taskReminderTime: '21:30',
      updatedAt: instant,
    },
    member: createMember(),
    appliance,
    cleaningTask,
    dish,
    menuPublication: createMenuPublication({
      id: restaurant.id,
      updatedAt: instant,
    }),
    reading: createReading({
      applianceId: appliance.id,
      takenBy: user.id,
      valueC: -0.1,
      note: SPECIAL_TEXT,
      takenAt: '1900-01-01T00:00:00.001Z',
    }),
    taskCompletion: createTaskCompletion({
      taskId: cleaningTask.id,
      doneBy: user.id,
      doneAt: '2999-12-31T23:59:59.999Z',
    }),
    maintenanceEvent: createMaintenanceEvent({
      applianceId: appliance.id,
      doneBy: user.id,
    }),
    delivery: createDelivery({ loggedBy: user.id, temperatureC: 300 }),
    lotAssignment: createLotAssignment({
      dishId: dish.id,
      assignedBy: user.id,
      receivedOn: '2024-02-29',
    }),
  };
  return ENTITY_TYPES.map(
    entityType => ({ entityType, record: records[entityType] }) as Change,
  );
}
