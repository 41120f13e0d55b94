import type { z } from 'zod';
import type { DishEditScope } from '../menu/dishEditScope';
import { applianceSchema, type Appliance } from './appliance';
import { cleaningTaskSchema, type CleaningTask } from './cleaningTask';
import { deliverySchema, type Delivery } from './delivery';
import { dishSchema, type Dish } from './dish';
import { lotAssignmentSchema, type LotAssignment } from './lotAssignment';
import {
  maintenanceEventSchema,
  type MaintenanceEvent,
} from './maintenanceEvent';
import { memberSchema, type Member } from './member';
import { menuPublicationSchema, type MenuPublication } from './menuPublication';
import { readingSchema, type Reading } from './reading';
import { restaurantSchema, type Restaurant } from './restaurant';
import { taskCompletionSchema, type TaskCompletion } from './taskCompletion';

/** The schema of each pushed record. Key order is push order: parents come first. */
export const RECORD_SCHEMAS = {
  restaurant: restaurantSchema,
  member: memberSchema,
  appliance: applianceSchema,
  cleaningTask: cleaningTaskSchema,
  dish: dishSchema,
  menuPublication: menuPublicationSchema,
  reading: readingSchema,
  taskCompletion: taskCompletionSchema,
  maintenanceEvent: maintenanceEventSchema,
  delivery: deliverySchema,
  lotAssignment: lotAssignmentSchema,
};

export type EntityType = keyof typeof RECORD_SCHEMAS;
export const ENTITY_TYPES = Object.keys(RECORD_SCHEMAS) as EntityType[];

/** Each record as it is stored and pulled. */
export interface RecordByType {
  restaurant: Restaurant;
  member: Member;
  appliance: Appliance;
  cleaningTask: CleaningTask;
  dish: Dish;
  menuPublication: MenuPublication;
  reading: Reading;
  taskCompletion: TaskCompletion;
  maintenanceEvent: MaintenanceEvent;
  delivery: Delivery;
  lotAssignment: LotAssignment;
}

/** A record as a client writes it: fields with a default are optional. */
export type RecordInput<Type extends EntityType> = z.input<
  (typeof RECORD_SCHEMAS)[Type]
>;

/** A stored record tagged with its type. */
export type Change<Type extends EntityType = EntityType> = {
  [Key in Type]: { entityType: Key; record: RecordByType[Key] };
}[Type];

/** A validated record tagged with its type, without the fields that the server sets. */
export type ParsedChange<Type extends EntityType = EntityType> = {
  [Key in Type]: {
    entityType: Key;
    record: z.output<(typeof RECORD_SCHEMAS)[Key]>;
    /** Ignored unless the record is a dish. */
    editScope?: DishEditScope;
  };
}[Type];

export interface RecordKey {
  entityType: EntityType;
  id: string;
}

/** Owner-only records that a later `updatedAt` replaces. A push never modifies a record of any other type. */
export const LAST_WRITER_WINS_TYPES = [
  'restaurant',
  'appliance',
  'cleaningTask',
  'dish',
  'menuPublication',
] as const;
export type LastWriterWinsType = (typeof LAST_WRITER_WINS_TYPES)[number];

/** Append-only records that a later row can correct through `amendsId`. */
export const CORRECTABLE_TYPES = [
  'reading',
  'taskCompletion',
  'maintenanceEvent',
  'delivery',
] as const;
export type CorrectableType = (typeof CORRECTABLE_TYPES)[number];

/** Records that never change once stored. */
export const APPEND_ONLY_TYPES = [
  ...CORRECTABLE_TYPES,
  'lotAssignment',
] as const;

/** Narrows a tagged value to the members of its union whose `entityType` is in `entityTypes`. */
export function hasEntityType<
  Tagged extends { entityType: EntityType },
  Type extends EntityType,
>(
  tagged: Tagged,
  entityTypes: readonly Type[],
): tagged is Tagged & { entityType: Type } {
  return entityTypes.some(entityType => entityType === tagged.entityType);
}
