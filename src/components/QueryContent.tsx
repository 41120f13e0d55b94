import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryContentProps<Data> {
  query: { data?: Data; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders the error or loading state of `query`, or `children` with its data. */
export function QueryContent<Data>({
  query,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.isError) {
    return <ErrorState onRetry={query.refetch} />;
  }
  return query.data === undefined ? <LoadingState /> : children(query.data);
}
