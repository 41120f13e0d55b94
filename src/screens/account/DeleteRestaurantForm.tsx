import { foldText } from '@frimas/domain/menu/foldText';
import type { Restaurant } from '@frimas/domain/records/restaurant';
import { getLocalDate } from '@frimas/domain/time/zonedTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { FormTextField } from '../../components/form/FormFields';
import { useZodForm } from '../../components/form/useZodForm';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { useServices } from '../../context/ServicesContext';
import { useStackNavigation } from '../../navigation/stack';
import { deleteRestaurant } from '../../store/accountActions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/syncSlice';
import { useAsyncAction } from '../../store/useAsyncAction';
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
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const formSchema = z.object({
    typedName: z
      .string()
      .refine(
        typedName => foldText(typedName) === foldText(restaurant.name),
        'account.deleteRestaurant.nameMismatch',
      ),
  });
  const { control, handleSubmit } = useZodForm(formSchema, { typedName: '' });

  const deletion = useAsyncAction(
    handleSubmit(async () => {
      await dispatch(deleteRestaurant()).unwrap();
      showToast(t('account.deleteRestaurant.done'));
    }),
  );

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
        <>
          <FailureBanner failure={deletion.failure} />
          <Button
            variant="danger"
            label={t('account.deletion.confirm')}
            isDisabled={!isOnline}
            isLoading={deletion.isPending}
            onPress={deletion.run}
          />
        </>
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
      <FormTextField
        control={control}
        name="typedName"
        label={t('account.deleteRestaurant.confirmationLabel', {
          name: restaurant.name,
        })}
        autoCorrect={false}
      />
    </Screen>
  );
}
