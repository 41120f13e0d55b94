import type { RejectionCode } from '@frimas/domain/api/sync';
import { RequestError, type RequestFailure } from '../api/RequestError';
import { RecordRejectedError } from '../database/saveRecords';
import type { CrashReporter } from '../services/DeviceServices';

/** Why a query or an action failed. `rejected`: a record breaks a rule. `device`: storage or another local step failed. */
export type Failure =
  | RequestFailure
  | { kind: 'rejected'; errorCode: RejectionCode }
  | { kind: 'device' };

/** Converts a thrown error to a serializable `Failure`, and reports it if it is unexpected. */
export function convertToFailure(
  error: unknown,
  crashReporter: CrashReporter,
): Failure {
  if (error instanceof RequestError) {
    return error.failure;
  }
  if (error instanceof RecordRejectedError) {
    return { kind: 'rejected', errorCode: error.errorCode };
  }
  crashReporter.reportError(error);
  return { kind: 'device' };
}

/** Types the value that `unwrap()` throws, or a query's `error`. */
export function getFailure(error: unknown): Failure {
  return typeof error === 'object' && error !== null && 'kind' in error
    ? (error as Failure)
    : { kind: 'device' };
}
