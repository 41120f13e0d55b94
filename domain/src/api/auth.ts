import { z } from 'zod';
import { MAX_EMAIL_LENGTH } from '../limits';
import { localeSchema } from '../locale';
import { idSchema, nameSchema } from '../records/fields';
import { roleSchema } from '../records/member';

export const SIGN_IN_CODE_LENGTH = 6;

/** Removes the spaces and hyphens that users type inside a code, and upper-cases it. */
export function normalizeCode(code: string): string {
  return code.replace(/[\s-]/g, '').toUpperCase();
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .check(z.email());

const signInCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .length(SIGN_IN_CODE_LENGTH)
  .regex(/^\d+$/, 'code must contain only digits');

/** `restaurantId` and `role` are `null` while the user belongs to no restaurant. */
export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  locale: localeSchema,
  restaurantId: idSchema.nullable(),
  role: roleSchema.nullable(),
});
export type User = z.output<typeof userSchema>;

/** `POST /auth/code` */
export const codeRequestSchema = z.object({
  email: emailSchema,
  locale: localeSchema.optional(),
});

/** `POST /auth/verify` */
export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
});

/** `POST /auth/refresh` and `POST /auth/sign-out` */
export const refreshRequestSchema = z.object({
  refreshToken: z.string().min(1).max(500),
});

export const sessionResponseSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type SessionResponse = z.output<typeof sessionResponseSchema>;

/** `PATCH /account`, which responds with the user. */
export const accountUpdateSchema = z.object({
  displayName: nameSchema.optional(),
  locale: localeSchema.optional(),
});
export type AccountUpdate = z.output<typeof accountUpdateSchema>;
