import { searchDishes } from '@frimas/domain/menu/searchDishes';
import type { Allergen } from '@frimas/domain/records/dish';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/SearchField';
import { SectionTitle } from '../../components/SectionTitle';
import type { LocalRecord } from '../../database/schema';
import { useStackNavigation } from '../../navigation/stack';
import { useAppSelector } from '../../store/hooks';
import { selectIsOwner } from '../../store/sessionSlice';
import { AllergenFilter } from './AllergenFilter';
import { ArchivedDishCard } from './ArchivedDishCard';
import { DishCard } from './DishCard';
import { getDishRowKey, listDishRows, type DishRow } from './dishRows';
import { MenuHeader } from './MenuHeader';
import { NoDishesState } from './NoDishesState';

export function DishList({
  dishes,
}: {
  dishes: LocalRecord<'dish'>[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOwner = useAppSelector(selectIsOwner);
  const [query, setQuery] = useState('');
  const [dinerAllergens, setDinerAllergens] = useState<Allergen[]>([]);
  const listedDishes = dishes.filter(dish => isOwner || !dish.archived);
  const hasDishes = listedDishes.length > 0;

  function renderRow(row: DishRow): ReactElement {
    switch (row.kind) {
      case 'title':
        return (
          <SectionTitle
            title={t('menu.dishCount', { count: row.dishCount })}
            trailing={
              isOwner &&
              row.dishCount > 1 && (
                <Button
                  label={t('menu.order.action')}
                  variant="text"
                  icon="swap-vertical"
                  isCompact
                  onPress={() => navigation.navigate('DishOrder')}
                />
              )
            }
          />
        );
      case 'dish':
        return (
          <DishCard
            dish={row.dish}
            dinerAllergens={dinerAllergens}
            onPress={
              isOwner
                ? () => navigation.navigate('DishEdit', { dishId: row.dish.id })
                : undefined
            }
          />
        );
      case 'archivedTitle':
        return <SectionTitle title={t('menu.archivedSection')} />;
      case 'archivedDish':
        return <ArchivedDishCard dish={row.dish} />;
      case 'empty':
        return hasDishes ? (
          <EmptyState
            icon="search-outline"
            title={t('menu.noResult.title')}
            message={t('menu.noResult.message')}
          />
        ) : (
          <NoDishesState />
        );
    }
  }

  return (
    <CardList
      rows={listDishRows(searchDishes(listedDishes, query))}
      getRowKey={getDishRowKey}
      renderRow={renderRow}
      header={
        <>
          <MenuHeader />
          {hasDishes && (
            <>
              <SearchField
                label={t('menu.search')}
                value={query}
                onChangeText={setQuery}
              />
              <AllergenFilter
                selectedAllergens={dinerAllergens}
                onChange={setDinerAllergens}
              />
            </>
          )}
        </>
      }
    />
  );
}
