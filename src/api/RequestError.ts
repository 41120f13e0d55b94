import type { ErrorCode } from '@frimas/domain/api/errors';

/**
 * `slow`: the request timed out. `refused`: the server answered with an error.
 * `unreachable`: there was no response, or one that is not the API's, such as a Wi-Fi login page.
 */
export type RequestFailure =
  | { kind: 'slow' }
  | { kind: 'unreachable' }
  | { kind: 'refused'; errorCode: ErrorCode };

export class RequestError extends Error {
  readonly failure: RequestFailure;

  constructor(failure: RequestFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}

export function hasErrorCode(
  error: unknown,
  ...errorCodes: ErrorCode[]
): boolean {
  return (
    error instanceof RequestError &&
    error.failure.kind === 'refused' &&
    errorCodes.includes(error.failure.errorCode)
  );
}

/** The server may or may not have handled an unanswered request. */
export function isUnanswered(error: unknown): boolean {
  return error instanceof RequestError && error.failure.kind !== 'refused';
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new RequestError({ kind: 'unreachable' }, 'the request was aborted');
  }
}
