import type { ErrorCode } from '@frimas/domain/api/errors';

/** An expected failure, sent to the client as `{errorCode, message}`. */
export class ApiError extends Error {
  constructor(
    readonly errorCode: ErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }
}
