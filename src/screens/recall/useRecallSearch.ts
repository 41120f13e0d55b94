import { isSearchableQuery } from '@frimas/domain/traceability/searchRecall';
import { useEffect, useState } from 'react';
import type { RecallPage } from '../../database/recallSearch';
import {
  INITIAL_RECALL_LIMIT,
  useSearchRecallQuery,
} from '../../store/recallApi';
import { useSyncNowMutation } from '../../store/syncApi';

const LIMIT_GROWTH_FACTOR = 4;

interface RecallSearch {
  /** `null` when `query` is too short. Until a search ends, the previous one's page, or else `undefined`. */
  data: RecallPage | null | undefined;
  isError: boolean;
  refetch: () => void;
  loadOlder: () => void;
}

/** Searches the local records. It syncs on mount, without waiting, and the results follow what that pulls. */
export function useRecallSearch(query: string): RecallSearch {
  const [syncNow] = useSyncNowMutation();
  const [extendedRequest, setExtendedRequest] = useState({
    query,
    limit: INITIAL_RECALL_LIMIT,
  });
  const limit =
    extendedRequest.query === query
      ? extendedRequest.limit
      : INITIAL_RECALL_LIMIT;
  const isSearchable = isSearchableQuery(query);
  const { data, isError, refetch } = useSearchRecallQuery(
    { query, limit },
    { skip: !isSearchable },
  );

  useEffect(() => {
    syncNow();
  }, [syncNow]);

  return {
    data: isSearchable ? data : null,
    isError,
    refetch,
    loadOlder: () =>
      setExtendedRequest({ query, limit: limit * LIMIT_GROWTH_FACTOR }),
  };
}
