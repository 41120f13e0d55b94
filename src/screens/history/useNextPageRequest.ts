import { useEffect, useState } from 'react';

interface InfiniteQuery {
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage: () => unknown;
}

/** Returns a `fetchNextPage` that waits for a running fetch. RTK Query would drop the call, and the list reports its end only once. */
export function useNextPageRequest({
  hasNextPage,
  isFetching,
  fetchNextPage,
}: InfiniteQuery): () => void {
  const [isRequested, setIsRequested] = useState(false);

  useEffect(() => {
    if (isRequested && hasNextPage && !isFetching) {
      setIsRequested(false);
      fetchNextPage();
    }
  }, [fetchNextPage, hasNextPage, isFetching, isRequested]);

  return () => setIsRequested(true);
}
