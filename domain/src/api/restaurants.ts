import { z } from 'zod';
import { nameSchema } from '../records/fields';
import {
  DEFAULT_TIMEZONE,
  permitNumberSchema,
  timezoneSchema,
  type Restaurant,
} from '../records/restaurant';
import { normalizeCode, type User } from './auth';

export const INVITE_CODE_LENGTH = 8;

export const inviteCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .length(INVITE_CODE_LENGTH)
  .regex(/^[A-Z\d]+$/, 'inviteCode must contain only letters and digits');

/** `POST /restaurants` */
export const createRestaurantRequestSchema = z.object({
  name: nameSchema,
  permitNumber: permitNumberSchema,
  displayName: nameSchema,
  timezone: timezoneSchema.default(DEFAULT_TIMEZONE),
});
export type CreateRestaurantRequest = z.input<
  typeof createRestaurantRequestSchema
>;

/** `POST /restaurants/join` */
export const joinRestaurantRequestSchema = z.object({
  inviteCode: inviteCodeSchema,
  displayName: nameSchema,
});
export type JoinRestaurantRequest = z.input<typeof joinRestaurantRequestSchema>;

export interface MembershipResponse {
  accessToken: string;
  user: User;
  restaurant: Restaurant;
}
