import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import type { EntryKey } from '../../database/historyEntries';
import { useGetHistoryEntryQuery } from '../../store/historyApi';
import type { EntryProps } from './EntryProps';
import { useEntryContext } from './useEntryContext';

interface EntryLoaderProps {
  entryKey: EntryKey;
  /** The title of the loading, error and not-found screens. */
  title: string;
  /** Renders the whole screen. */
  children: (props: EntryProps) => ReactElement;
}

export function EntryLoader({
  entryKey,
  title,
  children,
}: EntryLoaderProps): ReactElement {
  const { t } = useTranslation();
  const entryQuery = useGetHistoryEntryQuery(entryKey);
  const contextQuery = useEntryContext();
  const entry = entryQuery.currentData;

  if (entry && contextQuery.data) {
    return children({ entry, context: contextQuery.data });
  }
  return (
    <Screen title={title}>
      <QueryContent<unknown>
        query={entry ? contextQuery : { ...entryQuery, data: entry }}
      >
        {() => (
          <EmptyState
            icon="trash-outline"
            title={t('history.entry.notFound.title')}
            message={t('history.entry.notFound.message')}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
