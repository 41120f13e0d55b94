import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import type { StackScreenProps } from '../../navigation/routes';
import { useGetRestaurantQuery } from '../../store/recordsApi';
import { DeleteRestaurantForm } from './DeleteRestaurantForm';
import { useIsLastOwner } from './useIsLastOwner';

export function DeleteRestaurantScreen({
  navigation,
}: StackScreenProps<'DeleteRestaurant'>): ReactElement {
  const { t } = useTranslation();
  const { data: restaurant } = useGetRestaurantQuery();
  const isLastOwner = useIsLastOwner();

  if (restaurant && isLastOwner) {
    return <DeleteRestaurantForm restaurant={restaurant} />;
  }
  return (
    <Screen title={t('account.deleteRestaurant.title')}>
      {isLastOwner === false ? (
        <EmptyState
          icon="people-outline"
          title={t('account.deleteRestaurant.otherOwners.title')}
          message={t('account.deleteRestaurant.otherOwners.message')}
          action={{
            label: t('account.deleteRestaurant.otherOwners.openTeam'),
            onPress: () => navigation.navigate('Team'),
          }}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
