import { searchRecall } from '@frimas/domain/traceability/searchRecall';
import {
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useAppSelector } from '../../store/hooks';
import { useListDishesQuery } from '../../store/menuApi';
import { useGetRecallIndexQuery } from '../../store/recallApi';
import { selectIsOwner } from '../../store/sessionSlice';
import { useSyncNowMutation } from '../../store/syncApi';
import { sizes, spacing } from '../../theme/layout';
import { HideDishesButton } from './HideDishesButton';
import { ResultList } from './ResultList';

export function RecallScreen(): ReactElement {
  const { t } = useTranslation();
  const isOwner = useAppSelector(selectIsOwner);
  const [queryText, setQueryText] = useState('');
  const searchedText = useDeferredValue(queryText);
  const indexQuery = useGetRecallIndexQuery();
  const dishesQuery = useListDishesQuery();
  const { data: index } = indexQuery;
  const { data: dishes } = dishesQuery;
  const results = useMemo(
    () => index && dishes && searchRecall(index, dishes, searchedText),
    [index, dishes, searchedText],
  );
  const visibleResults =
    results?.dishes.filter(({ dish }) => dish.visible && !dish.archived) ?? [];
  const [syncNow] = useSyncNowMutation();

  useEffect(() => {
    syncNow();
  }, [syncNow]);

  return (
    <Screen
      title={t('recall.title')}
      isScrollable={false}
      footer={
        isOwner &&
        visibleResults.length > 0 && (
          <HideDishesButton results={visibleResults} />
        )
      }
    >
      <View style={styles.search}>
        <SearchField
          autoFocus
          label={t('recall.search')}
          value={queryText}
          onChangeText={setQueryText}
        />
      </View>
      <QueryContent
        query={{
          data: results,
          isError: indexQuery.isError || dishesQuery.isError,
          refetch: () =>
            Promise.all([indexQuery.refetch(), dishesQuery.refetch()]),
        }}
      >
        {loadedResults =>
          loadedResults ? (
            <ResultList
              key={searchedText}
              query={searchedText}
              results={loadedResults}
            />
          ) : (
            <ScrollView>
              <EmptyState
                icon="search-outline"
                title={t('recall.intro.title')}
                message={t('recall.intro.message')}
              />
            </ScrollView>
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: sizes.gutter,
    paddingTop: sizes.gutter,
    paddingBottom: spacing.xs,
  },
});
