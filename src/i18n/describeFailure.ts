import type { TFunction } from 'i18next';
import type { Failure } from '../store/failure';

/** Returns the user-facing text of `failure`. */
export function describeFailure(failure: Failure, t: TFunction): string {
  switch (failure.kind) {
    case 'refused':
      return t(`errors.refused.${failure.errorCode}`);
    case 'rejected':
      return t(`errors.rejected.${failure.errorCode}`);
    default:
      return t(`errors.${failure.kind}`);
  }
}
