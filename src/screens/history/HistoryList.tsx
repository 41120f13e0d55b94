import { formatDate, formatTitleDate } from '@frimas/domain/format/dateTime';
import {
  isEmptyFilter,
  type HistoryFilter,
} from '@frimas/domain/history/historyFilter';
import { getDayDifference } from '@frimas/domain/time/calendar';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { SectionTitle } from '../../components/SectionTitle';
import type { LocalEntry } from '../../database/historyEntries';
import type { HistoryPage } from '../../database/historyPage';
import { useStackNavigation } from '../../navigation/stack';
import { useListHistoryInfiniteQuery } from '../../store/historyApi';
import { EntryCard } from './EntryCard';
import type { EntryContext } from './useEntryContext';
import { useNextPageRequest } from './useNextPageRequest';

type Row = { kind: 'day'; date: string } | { kind: 'entry'; entry: LocalEntry };

interface HistoryListProps {
  filter: HistoryFilter;
  context: EntryContext;
  onClearFilter: () => void;
}

/** Indexed by the day's age. */
const RECENT_DAY_KEYS = ['today', 'yesterday'] as const;

function listRows(pages: HistoryPage[]): Row[] {
  const rows: Row[] = [];
  let previousDate: string | null = null;
  for (const entry of pages.flatMap(page => page.entries)) {
    if (entry.date !== previousDate) {
      rows.push({ kind: 'day', date: entry.date });
      previousDate = entry.date;
    }
    rows.push({ kind: 'entry', entry });
  }
  return rows;
}

function getRowKey(row: Row): string {
  return row.kind === 'day'
    ? row.date
    : `${row.entry.entityType} ${row.entry.id}`;
}

export function HistoryList({
  filter,
  context,
  onClearFilter,
}: HistoryListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useListHistoryInfiniteQuery({
    ...filter,
    // Otherwise the scheduled maintenance of every appliance would precede today's entries.
    maxScheduledDate: isEmptyFilter(filter) ? context.currentDate : undefined,
  });
  const rows = useMemo(() => listRows(query.data?.pages ?? []), [query.data]);
  const requestNextPage = useNextPageRequest(query);

  function formatDayTitle(date: string): string {
    const { currentDate, locale } = context;
    const ageDays = getDayDifference(date, currentDate);
    if (ageDays < 0) {
      return t('history.days.future', {
        date: formatDate(date, locale, 'long'),
      });
    }
    const recentDayKey = RECENT_DAY_KEYS[ageDays];
    return recentDayKey
      ? t(`history.days.${recentDayKey}`)
      : formatTitleDate(date, locale, 'full');
  }

  function renderRow(row: Row): ReactElement {
    if (row.kind === 'day') {
      return <SectionTitle title={formatDayTitle(row.date)} />;
    }
    const { entityType, id } = row.entry;
    return (
      <EntryCard
        entry={row.entry}
        context={context}
        onPress={() => navigation.navigate('HistoryEntry', { entityType, id })}
      />
    );
  }

  function renderEmptyState(): ReactElement {
    return isEmptyFilter(filter) ? (
      <EmptyState
        icon="time-outline"
        title={t('history.empty.title')}
        message={t('history.empty.message')}
      />
    ) : (
      <EmptyState
        icon="funnel-outline"
        title={t('history.noMatch.title')}
        message={t('history.noMatch.message')}
        action={{ label: t('history.noMatch.action'), onPress: onClearFilter }}
      />
    );
  }

  return (
    <QueryContent query={query}>
      {() =>
        rows.length === 0 ? (
          renderEmptyState()
        ) : (
          <CardList
            rows={rows}
            getRowKey={getRowKey}
            renderRow={renderRow}
            onEndReached={requestNextPage}
          />
        )
      }
    </QueryContent>
  );
}
