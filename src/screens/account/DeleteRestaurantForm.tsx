import type { Restaurant } from '@frimas/domain/records/restaurant';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { Screen } from '../../components/Screen';
import { useStackNavigation } from '../../navigation/stack';
import { getFullExportRange } from '../../store/exportActions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/syncSlice';
import { useAsyncAction } from '../../store/useAsyncAction';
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
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [isConfirming, setIsConfirming] = useState(false);

  const openFullExport = useAsyncAction(async () => {
    const range = await dispatch(getFullExportRange(restaurant)).unwrap();
    navigation.navigate('Export', { range });
  });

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
          onPress: openFullExport.run,
        }}
      />
      <FailureBanner failure={openFullExport.failure} />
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
