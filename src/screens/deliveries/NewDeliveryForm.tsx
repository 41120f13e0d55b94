import { createRecordId } from '@frimas/domain/records/recordId';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useZodForm } from '../../components/form/useZodForm';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { useServices } from '../../context/ServicesContext';
import { useSaveRecordsMutation } from '../../store/recordsApi';
import { useAsyncAction } from '../../store/useAsyncAction';
import { DeliveryFields } from './DeliveryFields';
import {
  deliveryFormSchema,
  getBlankFields,
  type DeliveryValues,
} from './deliveryFormSchema';

interface NewDeliveryFormProps {
  authorId: string;
  currentDate: string;
}

export function NewDeliveryForm({
  authorId,
  currentDate,
}: NewDeliveryFormProps): ReactElement {
  const { t } = useTranslation();
  const { clock, haptics } = useServices();
  const showToast = useToast();
  const [saveRecords, { isSuccess: isSaved }] = useSaveRecordsMutation();
  const form = useZodForm(deliveryFormSchema, getBlankFields(currentDate));
  const { discardDialog, closeScreen } = useDiscardGuard(
    form.formState.isDirty,
  );
  const [id] = useState(createRecordId);

  async function saveDelivery(values: DeliveryValues): Promise<void> {
    const createdAt = new Date(clock.getNowMs()).toISOString();
    const record = { ...values, id, loggedBy: authorId, createdAt };
    await saveRecords([{ entityType: 'delivery', record }]).unwrap();
    haptics.triggerFeedback('success');
    showToast(t('deliveries.saved', { supplier: values.supplier }));
    closeScreen();
  }

  const saveAction = useAsyncAction(form.handleSubmit(saveDelivery));

  return (
    <Screen
      title={t('deliveries.title')}
      backgroundColor="surface"
      footer={
        <>
          <FailureBanner failure={saveAction.failure} />
          <Button
            label={t('common.save')}
            isLoading={saveAction.isPending || isSaved}
            onPress={saveAction.run}
          />
        </>
      }
    >
      <DeliveryFields form={form} currentDate={currentDate} />
      {discardDialog}
    </Screen>
  );
}
