import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from '../records/fields';
import { cursorSchema } from './sync';

export const EVENTS_POLL_TIMEOUT_MS = 25_000;

const deviceTokenSchema = createTextSchema(500).min(1);

/** `PUT /devices` */
export const deviceRegistrationSchema = z.object({
  token: deviceTokenSchema,
  platform: nameSchema,
});

/** `GET /events` */
export const eventsQuerySchema = z.object({
  since: cursorSchema.optional(),
  deviceToken: deviceTokenSchema.or(z.literal('')).optional(),
});

/** `targetId` names a cleaning task for the kind `task`, and an appliance otherwise. */
const reminderSchema = z.object({
  kind: z.enum(['reading', 'task', 'maintenance']),
  targetId: idSchema,
  dueAt: instantSchema,
});
export type Reminder = z.output<typeof reminderSchema>;

export const eventsResponseSchema = z.object({
  hasChanges: z.boolean(),
  reminders: z.array(reminderSchema),
});
export type EventsResponse = z.output<typeof eventsResponseSchema>;
