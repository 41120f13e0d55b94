import {
  searchRecall,
  type RecallResults,
} from '@frimas/domain/traceability/searchRecall';
import { useEffect, useMemo } from 'react';
import type { LocalRecord } from '../../database/schema';
import { useListDishesQuery } from '../../store/menuApi';
import { useGetRecallIndexQuery } from '../../store/recallApi';
import { useSyncNowMutation } from '../../store/syncApi';

interface RecallSearch {
  /** `undefined` while loading, and `null` when `query` is too short. */
  data: RecallResults<LocalRecord<'dish'>> | null | undefined;
  isError: boolean;
  refetch: () => void;
}

/** Searches the local records. It syncs on mount, without waiting, and the results follow what that pulls. */
export function useRecallSearch(query: string): RecallSearch {
  const [syncNow] = useSyncNowMutation();
  const indexQuery = useGetRecallIndexQuery();
  const dishesQuery = useListDishesQuery();
  const { data: index } = indexQuery;
  const { data: dishes } = dishesQuery;
  const data = useMemo(
    () => index && dishes && searchRecall(index, dishes, query),
    [index, dishes, query],
  );

  useEffect(() => {
    syncNow();
  }, [syncNow]);

  return {
    data,
    isError: indexQuery.isError || dishesQuery.isError,
    refetch() {
      indexQuery.refetch();
      dishesQuery.refetch();
    },
  };
}
