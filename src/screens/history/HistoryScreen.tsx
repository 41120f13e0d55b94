import { EMPTY_HISTORY_FILTER } from '@frimas/domain/history/historyFilter';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { FilterBar } from './FilterBar';
import { HistoryActions } from './HistoryActions';
import { HistoryList } from './HistoryList';
import { useEntryContext } from './useEntryContext';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const contextQuery = useEntryContext();
  const [filter, setFilter] = useState(EMPTY_HISTORY_FILTER);

  return (
    <Screen title={t('common.tabs.history')} isScrollable={false}>
      <QueryContent query={contextQuery}>
        {context => (
          <>
            <HistoryActions range={filter.range} />
            <FilterBar filter={filter} context={context} onChange={setFilter} />
            {/* The key resets the scroll offset, and hides the previous filter's rows while the new ones load. */}
            <HistoryList
              key={JSON.stringify(filter)}
              filter={filter}
              context={context}
              onClearFilter={() => setFilter(EMPTY_HISTORY_FILTER)}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
