import {
  createHistoryContext,
  type HistoryContext,
  type NamedRecords,
} from '@frimas/domain/history/describeEntry';
import { getLocalDate } from '@frimas/domain/time/zonedTime';
import { useMemo } from 'react';
import { useNowMs } from '../../context/useNowMs';
import { useLocale } from '../../i18n/useLocale';
import { useGetNamedRecordsQuery } from '../../store/historyApi';

/** What a component needs, besides an entry, to display it. */
export interface EntryContext extends HistoryContext, NamedRecords {
  timezone: string;
  currentDate: string;
}

interface EntryContextQuery {
  data?: EntryContext;
  isError: boolean;
  refetch: () => unknown;
}

/** Returns a query for `QueryContent`. Its data keeps its identity between clock ticks. */
export function useEntryContext(): EntryContextQuery {
  const locale = useLocale();
  const nowMs = useNowMs();
  const { data: records, isError, refetch } = useGetNamedRecordsQuery();
  const currentDate = records && getLocalDate(nowMs, records.timezone);
  const data = useMemo(
    () =>
      records && currentDate
        ? { ...records, ...createHistoryContext(records, locale), currentDate }
        : undefined,
    [currentDate, locale, records],
  );
  return { data, isError, refetch };
}
