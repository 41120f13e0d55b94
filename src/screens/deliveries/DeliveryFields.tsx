import { HISTORY_LABELS } from '@frimas/domain/history/historyLabels';
import { DELIVERY_STATUS_LABELS } from '@frimas/domain/labels/recordLabels';
import { DELIVERY_STATUSES } from '@frimas/domain/records/delivery';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/Field';
import {
  FormDateField,
  FormTemperatureField,
  FormTextField,
} from '../../components/form/FormFields';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useLocale } from '../../i18n/useLocale';
import { useGetDeliverySuggestionsQuery } from '../../store/deliveriesApi';
import { PhotoField } from '../photo/PhotoField';
import type { DeliveryForm } from './deliveryFormSchema';
import { LineFields } from './LineFields';
import { NameField } from './NameField';

interface DeliveryFieldsProps {
  form: DeliveryForm;
  currentDate: string;
}

/** The fields of a new delivery or of its correction. */
export function DeliveryFields({
  form,
  currentDate,
}: DeliveryFieldsProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { data: suggestions } = useGetDeliverySuggestionsQuery();
  const { control } = form;
  const statusOptions = DELIVERY_STATUSES.map(value => ({
    value,
    label: DELIVERY_STATUS_LABELS[value][locale],
  }));

  return (
    <>
      <NameField
        form={form}
        name="supplier"
        label={t('deliveries.supplier')}
        knownNames={suggestions?.suppliers ?? []}
      />
      <Controller
        control={control}
        name="mediaId"
        render={({ field, fieldState }) => (
          <PhotoField
            label={t('deliveries.invoice')}
            hint={field.value ? undefined : t('deliveries.invoiceHint')}
            error={fieldState.error?.message}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="status"
        render={({ field }) => (
          <Field label={t('deliveries.status')}>
            <SegmentedControl
              label={t('deliveries.status')}
              options={statusOptions}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <LineFields form={form} suggestions={suggestions} />
      <FormTemperatureField
        control={control}
        name="temperatureC"
        label={t('deliveries.temperature')}
        isOptional
      />
      <FormDateField
        control={control}
        name="date"
        label={t('deliveries.date')}
        initialDate={currentDate}
        maximumDate={currentDate}
      />
      <FormTextField
        control={control}
        name="note"
        label={HISTORY_LABELS.note[locale]}
        isOptional
        multiline
      />
    </>
  );
}
