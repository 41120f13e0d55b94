import { HISTORY_LABELS } from '@frimas/domain/history/historyLabels';
import { MAX_NOTE_LENGTH } from '@frimas/domain/limits';
import { taskCompletionSchema } from '@frimas/domain/records/taskCompletion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/form/FormFields';
import { useZodForm } from '../../components/form/useZodForm';
import type { EntryProps } from '../history/EntryProps';
import { CorrectionFormScreen } from './CorrectionFormScreen';

const formSchema = taskCompletionSchema.pick({ note: true });

export function CompletionCorrectionForm({
  entry,
  context,
}: EntryProps<'taskCompletion'>): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(formSchema, { note: entry.current.note ?? '' });

  return (
    <CorrectionFormScreen entry={entry} context={context} form={form}>
      <FormTextField
        control={form.control}
        name="note"
        label={HISTORY_LABELS.note[context.locale]}
        hint={t('corrections.completionHint')}
        isOptional
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
    </CorrectionFormScreen>
  );
}
