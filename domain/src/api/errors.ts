import { z } from 'zod';

/** The HTTP status of each stable error code. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  code_invalid: 401,
  code_expired: 401,
  unauthenticated: 401,
  session_expired: 401,
  forbidden: 403,
  restaurant_required: 403,
  membership_revoked: 403,
  not_found: 404,
  invite_code_invalid: 404,
  already_member: 409,
  cursor_unknown: 409,
  last_owner: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  image_invalid: 422,
  rate_limited: 429,
  export_busy: 429,
  internal_error: 500,
  mail_unavailable: 503,
  service_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorResponseSchema = z.object({
  errorCode: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
  message: z.string(),
});
