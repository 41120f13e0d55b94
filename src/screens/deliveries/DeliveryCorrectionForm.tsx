import type { ReactElement } from 'react';
import { useZodForm } from '../../components/form/useZodForm';
import { CorrectionFormScreen } from '../corrections/CorrectionFormScreen';
import type { EntryProps } from '../history/EntryProps';
import { DeliveryFields } from './DeliveryFields';
import { deliveryFormSchema, getStoredFields } from './deliveryFormSchema';

export function DeliveryCorrectionForm({
  entry,
  context,
}: EntryProps<'delivery'>): ReactElement {
  const form = useZodForm(
    deliveryFormSchema,
    getStoredFields(entry.current, context.locale),
  );
  return (
    <CorrectionFormScreen entry={entry} context={context} form={form}>
      <DeliveryFields form={form} currentDate={context.currentDate} />
    </CorrectionFormScreen>
  );
}
