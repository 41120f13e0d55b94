import type { Restaurant } from '@frimas/domain/records/restaurant';
import { getLocalDate } from '@frimas/domain/time/zonedTime';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useStackNavigation } from '../../navigation/stack';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/syncSlice';
import { DeleteRestaurantDialog } from './DeleteRestaurantDialog';
import { DeletionSummary } from './DeletionSummary';
import { DeletionWarnings } from './DeletionWarnings';

export function DeleteRestaurantForm({
  restaurant,
}: {
  restaurant: Restaurant;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { clock } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [isConfirming, setIsConfirming] = useState(false);

  function openFullExport(): void {
    const { createdAt, timezone } = restaurant;
    const startDate = getLocalDate(Date.parse(createdAt), timezone);
    const endDate = getLocalDate(clock.getNowMs(), timezone);
    navigation.navigate('Export', { range: { startDate, endDate } });
  }

  return (
    <Screen
      title={t('account.deleteRestaurant.title')}
      footer={
        <Button
          variant="danger"
          label={t('common.continue')}
          isDisabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <DeletionWarnings />
      <Banner
        tone="primary"
        icon="document-text-outline"
        message={t('account.deleteRestaurant.export.message')}
        action={{
          label: t('account.deleteRestaurant.export.action'),
          onPress: openFullExport,
        }}
      />
      <DeletionSummary
        deletedItems={[
          t('account.deleteRestaurant.deleted.records'),
          t('account.deleteRestaurant.deleted.menu'),
          t('account.deleteRestaurant.deleted.access'),
        ]}
        keptItem={t('account.deleteRestaurant.kept')}
      />
      {isConfirming && (
        <DeleteRestaurantDialog
          restaurantName={restaurant.name}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
