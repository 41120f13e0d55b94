import type { CorrectedFields } from '@frimas/domain/corrections/buildCorrection';
import { ALLERGENS } from '@frimas/domain/records/dish';
import type {
  CorrectableType,
  EntityType,
} from '@frimas/domain/records/entities';
import { MAINTENANCE_KINDS } from '@frimas/domain/records/maintenanceEvent';
import type { Actor } from '@frimas/domain/sync/pushContext';
import {
  APPLIANCE_ID,
  DISH_ID,
  TASK_ID,
} from '@frimas/domain/testing/factories';
import { randomUUID } from 'node:crypto';
import type { RecordDraft } from '../../../src/database/saveRecords';

/** From -40 to 4 °C, so always within a fridge's range. */
function getValueC(serialNumber: number) {
  return (40 - ((serialNumber * 7) % 441)) / 10;
}

function getText(serialNumber: number) {
  return `Bœuf "haché" nº ${serialNumber}`;
}

/** Returns a record whose content is unique to `serialNumber`. Each last-writer-wins type has one id, so that edits conflict. */
export function createDraft(
  entityType: EntityType,
  { userId, restaurantId }: Actor,
  nowMs: number,
  serialNumber: number,
): RecordDraft {
  const id = randomUUID();
  const createdAt = new Date(nowMs).toISOString();
  const date = createdAt.slice(0, 10);
  const text = getText(serialNumber);
  const isEven = serialNumber % 2 === 0;
  const lot = {
    supplier: 'Test supplier',
    lotOrOrigin: `00${serialNumber}`,
    receivedOn: date,
  };
  const records: { [Type in EntityType]: RecordDraft<Type>['record'] } = {
    restaurant: {
      id: restaurantId,
      name: text,
      permitNumber: '12345678',
      timezone: 'America/Toronto',
      closedDates: [date],
      createdAt,
    },
    member: { id, displayName: text },
    appliance: {
      id: APPLIANCE_ID,
      name: text,
      type: 'fridge',
      minC: null,
      maxC: 4,
      readingEveryHours: 24,
      archived: isEven,
      createdAt,
    },
    cleaningTask: {
      id: TASK_ID,
      name: text,
      area: 'Kitchen',
      frequency: 'daily',
      active: isEven,
      createdAt,
    },
    dish: {
      id: DISH_ID,
      name: text,
      description: '',
      allergens: ALLERGENS.slice(serialNumber % ALLERGENS.length),
      ingredients: [{ id, name: text, ...lot }],
      visible: isEven,
      sortOrder: serialNumber,
      createdAt,
    },
    menuPublication: { id: restaurantId, menuPublished: isEven },
    reading: {
      id,
      applianceId: APPLIANCE_ID,
      valueC: getValueC(serialNumber),
      minC: null,
      maxC: 4,
      source: 'manual',
      note: text,
      takenAt: createdAt,
      takenBy: userId,
      createdAt,
    },
    taskCompletion: {
      id,
      taskId: TASK_ID,
      note: text,
      doneAt: createdAt,
      doneBy: userId,
      createdAt,
    },
    maintenanceEvent: {
      id,
      applianceId: APPLIANCE_ID,
      kind: MAINTENANCE_KINDS[serialNumber % MAINTENANCE_KINDS.length]!,
      date,
      description: text,
      doneBy: userId,
      createdAt,
    },
    delivery: {
      id,
      supplier: text,
      date,
      status: 'accepted',
      lines: [
        { product: text, lotOrOrigin: lot.lotOrOrigin, quantity: '5 kg' },
      ],
      loggedBy: userId,
      createdAt,
    },
    lotAssignment: {
      id,
      dishId: DISH_ID,
      ingredientId: id,
      ingredientName: text,
      ...lot,
      assignedBy: userId,
      createdAt,
    },
  };
  return { entityType, record: records[entityType] } as RecordDraft;
}

export function getCorrectedFields(
  entityType: CorrectableType,
  serialNumber: number,
): CorrectedFields {
  return {
    reading: { valueC: getValueC(serialNumber) },
    taskCompletion: { note: getText(serialNumber) },
    maintenanceEvent: { description: getText(serialNumber) },
    delivery: { temperatureC: getValueC(serialNumber) },
  }[entityType];
}
