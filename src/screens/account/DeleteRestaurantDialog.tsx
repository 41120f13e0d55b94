import { foldText } from '@frimas/domain/format/foldText';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Dialog } from '../../components/Dialog';
import { FailureBanner } from '../../components/FailureBanner';
import { FormTextField } from '../../components/form/FormFields';
import { useZodForm } from '../../components/form/useZodForm';
import { useToast } from '../../components/Toast';
import { deleteRestaurant } from '../../store/accountActions';
import { useAppDispatch } from '../../store/hooks';
import { useAsyncAction } from '../../store/useAsyncAction';

interface DeleteRestaurantDialogProps {
  restaurantName: string;
  onCancel: () => void;
}

export function DeleteRestaurantDialog({
  restaurantName,
  onCancel,
}: DeleteRestaurantDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const formSchema = z.object({
    typedName: z
      .string()
      .refine(
        typedName => foldText(typedName) === foldText(restaurantName),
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

  function handleCancel(): void {
    // Closing would not abort the deletion.
    if (!deletion.isPending) {
      onCancel();
    }
  }

  return (
    <Dialog
      isDestructive
      title={t('account.deleteRestaurant.question')}
      message={t('account.deletion.irreversible')}
      confirmLabel={t('account.deletion.confirm')}
      isLoading={deletion.isPending}
      onConfirm={deletion.run}
      onCancel={handleCancel}
    >
      <FormTextField
        control={control}
        name="typedName"
        label={t('account.deleteRestaurant.confirmationLabel', {
          name: restaurantName,
        })}
        autoCorrect={false}
      />
      <FailureBanner failure={deletion.failure} />
    </Dialog>
  );
}
