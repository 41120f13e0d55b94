import { HISTORY_LABELS } from '@frimas/domain/history/historyLabels';
import { MAINTENANCE_KIND_LABELS } from '@frimas/domain/labels/recordLabels';
import { MAX_NOTE_LENGTH } from '@frimas/domain/limits';
import { maintenanceEventSchema } from '@frimas/domain/records/maintenanceEvent';
import type { ReactElement } from 'react';
import { FormDateField, FormTextField } from '../../components/form/FormFields';
import { useZodForm } from '../../components/form/useZodForm';
import { Text } from '../../components/Text';
import type { EntryProps } from '../history/EntryProps';
import { CorrectionFormScreen } from './CorrectionFormScreen';

const formSchema = maintenanceEventSchema.pick({
  date: true,
  description: true,
});

export function MaintenanceCorrectionForm({
  entry,
  context,
}: EntryProps<'maintenanceEvent'>): ReactElement {
  const { currentDate, locale } = context;
  const { kind, date, description } = entry.current;
  const form = useZodForm(formSchema, { date, description });

  return (
    <CorrectionFormScreen entry={entry} context={context} form={form}>
      <Text variant="title">{MAINTENANCE_KIND_LABELS[kind][locale]}</Text>
      <FormDateField
        control={form.control}
        name="date"
        label={HISTORY_LABELS.date[locale]}
        initialDate={date}
        maximumDate={kind === 'scheduled' ? undefined : currentDate}
      />
      <FormTextField
        control={form.control}
        name="description"
        label={HISTORY_LABELS.description[locale]}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
    </CorrectionFormScreen>
  );
}
