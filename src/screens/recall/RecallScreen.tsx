import { isDishPublic } from '@frimas/domain/records/dish';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useAppSelector } from '../../store/hooks';
import { useListDishesQuery } from '../../store/menuApi';
import { selectIsOwner } from '../../store/sessionSlice';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';
import { HideDishesButton } from './HideDishesButton';
import { ResultList } from './ResultList';
import { useDishStatusGetter } from './useDishStatusGetter';
import { useRecallSearch } from './useRecallSearch';

export function RecallScreen(): ReactElement {
  const { t } = useTranslation();
  const isOwner = useAppSelector(selectIsOwner);
  const [queryText, setQueryText] = useState('');
  const search = useRecallSearch(queryText);
  const visibleResults =
    search.data?.dishes.filter(({ dish }) => isDishPublic(dish)) ?? [];
  const canHide = isOwner && visibleResults.length > 0;
  const { data: dishes } = useListDishesQuery();
  const getDishStatus = useDishStatusGetter();
  const hidePendingCount =
    dishes?.filter(dish => getDishStatus(dish) === 'hidePending').length ?? 0;

  const footer = (
    <>
      {hidePendingCount > 0 && (
        <Banner
          tone="danger"
          icon="eye-outline"
          title={t('recall.hide.pendingTitle', { count: hidePendingCount })}
          message={t('recall.hide.pendingMessage')}
        />
      )}
      {canHide && <HideDishesButton results={visibleResults} />}
    </>
  );

  return (
    <Screen
      title={t('recall.title')}
      isScrollable={false}
      footer={(canHide || hidePendingCount > 0) && footer}
    >
      <View style={styles.search}>
        <SearchField
          autoFocus
          label={t('recall.search')}
          value={queryText}
          onChangeText={setQueryText}
        />
      </View>
      <QueryContent query={search}>
        {page =>
          page ? (
            <ResultList
              key={page.query}
              page={page}
              onLoadOlder={search.loadOlder}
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
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
});
