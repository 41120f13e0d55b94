import { isDishPublic } from '@frimas/domain/records/dish';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useStackNavigation } from '../../navigation/stack';
import { useAppSelector } from '../../store/hooks';
import {
  useGetMenuPublicationQuery,
  useListDishesQuery,
} from '../../store/menuApi';
import { selectIsOwner } from '../../store/sessionSlice';
import { DishList } from './DishList';
import { PublishButton } from './PublishButton';

export function MenuScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOwner = useAppSelector(selectIsOwner);
  const dishesQuery = useListDishesQuery();
  const { data: publication, isSuccess } = useGetMenuPublicationQuery();
  const visibleDishes = (dishesQuery.data ?? []).filter(isDishPublic);
  const isUnpublished = isSuccess && !publication?.menuPublished;

  return (
    <Screen
      title={t('menu.title')}
      isScrollable={false}
      headerAction={
        isOwner && (
          <IconButton
            icon="add-circle"
            label={t('menu.add')}
            color="primary"
            onPress={() => navigation.navigate('DishEdit')}
          />
        )
      }
      footer={
        isOwner &&
        isUnpublished &&
        visibleDishes.length > 0 && (
          <PublishButton visibleDishes={visibleDishes} />
        )
      }
    >
      <QueryContent query={dishesQuery}>
        {dishes => <DishList dishes={dishes} />}
      </QueryContent>
    </Screen>
  );
}
