import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import type { StackScreenProps } from '../../navigation/routes';
import { useListDishesQuery } from '../../store/menuApi';
import { DishForm } from './DishForm';

export function DishEditScreen({
  route,
}: StackScreenProps<'DishEdit'>): ReactElement {
  const { t } = useTranslation();
  const dishId = route.params?.dishId;
  const query = useListDishesQuery();
  const dish = query.data?.find(({ id }) => id === dishId);

  if (dishId && !dish) {
    return (
      <Screen title={t('menu.edit.title')}>
        <QueryContent query={query}>
          {() => (
            <EmptyState
              icon="help-circle-outline"
              title={t('menu.edit.notFound')}
            />
          )}
        </QueryContent>
      </Screen>
    );
  }
  return <DishForm key={dishId} dish={dish} />;
}
