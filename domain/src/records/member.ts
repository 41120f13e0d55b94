import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  nameSchema,
  type ServerFields,
} from './fields';

export const roleSchema = z.enum(['owner', 'staff']);
export type Role = z.output<typeof roleSchema>;

/** A member with an account has that user's id. */
export const memberSchema = z.object({
  id: idSchema,
  displayName: nameSchema,
  role: roleSchema.default('staff'),
  active: z.boolean().default(true),
});

export const previousNameSchema = z.object({
  displayName: nameSchema,
  endedAt: instantSchema,
});
export type PreviousName = z.output<typeof previousNameSchema>;

export interface Member extends z.output<typeof memberSchema>, ServerFields {
  /** A member with no account, selected by name on a shared device. */
  isNameOnly: boolean;
  /** Oldest first, so that a name change never rewrites the author of a past record. */
  previousNames: PreviousName[];
}
