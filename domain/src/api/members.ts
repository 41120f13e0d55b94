import { z } from 'zod';
import { idSchema, instantSchema } from '../records/fields';
import { roleSchema } from '../records/member';

/** An active member as an owner sees it. `email` is `null` for a name-only member. */
const memberDetailsSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  role: roleSchema,
  isNameOnly: z.boolean(),
  email: z.string().nullable(),
  lastSyncedAt: instantSchema.nullable(),
});
export type MemberDetails = z.output<typeof memberDetailsSchema>;

/** `GET /members` */
export const memberListResponseSchema = z.object({
  members: z.array(memberDetailsSchema),
});
export type MemberListResponse = z.output<typeof memberListResponseSchema>;

/** The path of `PATCH` and `DELETE /members/{userId}` */
export const memberParametersSchema = z.object({ userId: idSchema });

/** `PATCH /members/{userId}` */
export const memberUpdateSchema = z.object({ role: roleSchema });

/** `POST /restaurants/invite-code` */
export const inviteCodeResponseSchema = z.object({ inviteCode: z.string() });
export type InviteCodeResponse = z.output<typeof inviteCodeResponseSchema>;
