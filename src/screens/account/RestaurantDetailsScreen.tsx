import {
  restaurantSchema,
  type Restaurant,
} from '@frimas/domain/records/restaurant';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/form/FormFields';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useSaveAction } from '../../components/form/useSaveAction';
import { useZodForm } from '../../components/form/useZodForm';
import { LoadingState } from '../../components/LoadingState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useStackNavigation } from '../../navigation/stack';
import { useGetRestaurantQuery } from '../../store/recordsApi';
import { useUpdateRestaurantMutation } from '../../store/restaurantApi';
import { TimezoneField } from './TimezoneField';

const detailsFormSchema = restaurantSchema.pick({
  name: true,
  permitNumber: true,
  timezone: true,
});

function RestaurantDetailsForm({
  restaurant,
}: {
  restaurant: Restaurant;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [updateRestaurant] = useUpdateRestaurantMutation();
  const runSave = useSaveAction();
  const { name, permitNumber, timezone } = restaurant;
  const { control, handleSubmit, formState } = useZodForm(detailsFormSchema, {
    name,
    permitNumber,
    timezone,
  });
  const { field: timezoneField } = useController({ control, name: 'timezone' });
  const { discardDialog, closeScreen } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(details =>
    runSave({
      save: () => updateRestaurant(() => details),
      successMessage: t('account.restaurant.saved'),
      onSaved: closeScreen,
    }),
  );

  return (
    <Screen
      title={t('account.restaurant.title')}
      backgroundColor="surface"
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('auth.setup.restaurantName')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="permitNumber"
        label={t('auth.setup.permitNumber')}
        hint={t('auth.setup.permitNumberHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TimezoneField
        value={timezoneField.value}
        onChange={timezoneField.onChange}
      />
      <Button
        isCompact
        variant="dangerTint"
        icon="trash-outline"
        label={t('account.deleteRestaurant.title')}
        onPress={() => navigation.navigate('DeleteRestaurant')}
      />
      {discardDialog}
    </Screen>
  );
}

export function RestaurantDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGetRestaurantQuery();
  return query.data ? (
    <RestaurantDetailsForm restaurant={query.data} />
  ) : (
    <Screen title={t('account.restaurant.title')} isScrollable={false}>
      <QueryContent query={query}>{() => <LoadingState />}</QueryContent>
    </Screen>
  );
}
