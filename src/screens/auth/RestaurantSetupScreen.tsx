import {
  createRestaurantRequestSchema,
  joinRestaurantRequestSchema,
} from '@frimas/domain/api/restaurants';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { FormTextField } from '../../components/form/FormFields';
import { useZodForm } from '../../components/form/useZodForm';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { createRestaurant, joinRestaurant } from '../../store/sessionActions';
import { selectUser } from '../../store/sessionSlice';
import { useAsyncAction } from '../../store/useAsyncAction';
import { DeleteAccountButton } from '../account/DeleteAccountButton';
import { SignOutButton } from './SignOutButton';
import { useSignInConfirmation } from './useSignInConfirmation';

const setupFormSchema = z.discriminatedUnion('mode', [
  createRestaurantRequestSchema.extend({ mode: z.literal('create') }),
  joinRestaurantRequestSchema.extend({ mode: z.literal('join') }),
]);

export function RestaurantSetupScreen({
  route,
}: StackScreenProps<'RestaurantSetup'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const { confirmationDialog, handleSignInResult } = useSignInConfirmation();
  const { control, handleSubmit, clearErrors, setFocus } = useZodForm(
    setupFormSchema,
    {
      mode: route.params?.mode ?? 'create',
      displayName: user?.displayName,
    },
  );
  const { field: modeField } = useController({ control, name: 'mode' });
  const isCreating = modeField.value === 'create';

  const submission = useAsyncAction(
    async (values: z.output<typeof setupFormSchema>) => {
      const request =
        values.mode === 'create'
          ? dispatch(createRestaurant(values))
          : dispatch(joinRestaurant(values));
      handleSignInResult(await request.unwrap());
    },
  );
  const submitForm = handleSubmit(values => submission.run(values));

  function handleModeChange(mode: 'create' | 'join'): void {
    modeField.onChange(mode);
    clearErrors();
    submission.clearFailure();
  }

  return (
    <Screen
      title={t('auth.setup.title')}
      backgroundColor="surface"
      footer={
        <>
          <FailureBanner failure={submission.failure} />
          <Button
            label={t(
              isCreating ? 'auth.setup.submitCreate' : 'auth.setup.submitJoin',
            )}
            isLoading={submission.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <SegmentedControl
        label={t('auth.setup.title')}
        options={[
          { value: 'create', label: t('auth.setup.create') },
          { value: 'join', label: t('auth.setup.join') },
        ]}
        value={modeField.value}
        onChange={handleModeChange}
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t('auth.setup.displayName')}
        hint={t('auth.setup.displayNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(isCreating ? 'name' : 'inviteCode')}
      />
      {isCreating && (
        <>
          <FormTextField
            control={control}
            name="name"
            label={t('auth.setup.restaurantName')}
            autoCapitalize="words"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('permitNumber')}
          />
          <FormTextField
            control={control}
            name="permitNumber"
            label={t('auth.setup.permitNumber')}
            hint={t('auth.setup.permitNumberHint')}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
            onSubmitEditing={() => submitForm()}
          />
        </>
      )}
      {!isCreating && (
        <FormTextField
          control={control}
          name="inviteCode"
          label={t('auth.setup.inviteCode')}
          hint={t('auth.setup.inviteCodeHint')}
          icon="key-outline"
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={() => submitForm()}
        />
      )}
      <View style={styles.account}>
        <Text variant="detail" color="textSecondary" align="center">
          {t('auth.setup.account', { email: user?.email })}
        </Text>
        <SignOutButton variant="text" />
        <DeleteAccountButton variant="text" />
      </View>
      {confirmationDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  account: { marginTop: 'auto' },
});
