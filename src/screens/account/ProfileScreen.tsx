import { nameSchema } from '@frimas/domain/records/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { Field } from '../../components/Field';
import { FormTextField } from '../../components/form/FormFields';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useZodForm } from '../../components/form/useZodForm';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { changeDisplayName } from '../../store/accountActions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsSharedDevice } from '../../store/selectIsSharedDevice';
import { selectUser } from '../../store/sessionSlice';
import { selectIsOnline } from '../../store/syncSlice';
import { useAsyncAction } from '../../store/useAsyncAction';
import { DeleteAccountButton } from './DeleteAccountButton';
import { OfflineBanner } from './OfflineBanner';

const profileFormSchema = z.object({ displayName: nameSchema });

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const user = useAppSelector(selectUser);
  const isSharedDevice = useAppSelector(selectIsSharedDevice);
  const isOnline = useAppSelector(selectIsOnline);
  const { control, handleSubmit, formState } = useZodForm(profileFormSchema, {
    displayName: user?.displayName,
  });
  const { discardDialog, closeScreen } = useDiscardGuard(formState.isDirty);

  const saveAction = useAsyncAction(
    handleSubmit(async ({ displayName }) => {
      await dispatch(changeDisplayName(displayName)).unwrap();
      showToast(t('account.profile.saved'));
      closeScreen();
    }),
  );

  return (
    <Screen
      title={t('account.profile.title')}
      backgroundColor="surface"
      footer={
        <>
          <FailureBanner failure={saveAction.failure} />
          <Button
            label={t('common.save')}
            isDisabled={!isOnline}
            isLoading={saveAction.isPending}
            onPress={saveAction.run}
          />
        </>
      }
    >
      <OfflineBanner message={t('account.profile.offline')} />
      <FormTextField
        control={control}
        name="displayName"
        label={t('auth.setup.displayName')}
        hint={t('account.profile.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <Field label={t('account.profile.email')}>
        <Text selectable color="textSecondary">
          {user?.email}
        </Text>
      </Field>
      {!isSharedDevice && <DeleteAccountButton variant="dangerTint" />}
      {discardDialog}
    </Screen>
  );
}
