import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../i18n/describeFailure';
import { getFailure } from '../store/failure';
import { Banner } from './Banner';

interface FailureBannerProps {
  /** A `Failure`, or the `error` of a query or mutation. `null` and `undefined` render nothing. */
  failure: unknown;
}

export function FailureBanner({
  failure,
}: FailureBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (!failure) {
    return null;
  }
  return (
    <Banner tone="danger" message={describeFailure(getFailure(failure), t)} />
  );
}
