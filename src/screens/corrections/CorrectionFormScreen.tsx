import type { CorrectedFields } from '@frimas/domain/corrections/buildCorrection';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { Screen } from '../../components/Screen';
import { useAsyncAction } from '../../store/useAsyncAction';
import { EntryHeading } from '../history/EntryHeading';
import type { EntryProps } from '../history/EntryProps';
import { useCorrectionForm } from './useCorrectionForm';

interface CorrectionFormScreenProps<
  Input extends FieldValues,
  Output,
> extends EntryProps {
  form: UseFormReturn<Input, unknown, Output>;
  /** The fields of `form`. */
  children: ReactNode;
}

export function CorrectionFormScreen<
  Input extends FieldValues,
  Output extends CorrectedFields,
>({
  entry,
  context,
  form,
  children,
}: CorrectionFormScreenProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { saveFields, discardDialog } = useCorrectionForm(
    entry,
    form.formState.isDirty,
  );
  const saveAction = useAsyncAction(form.handleSubmit(saveFields));

  return (
    <Screen
      title={t('corrections.title')}
      backgroundColor="surface"
      footer={
        <>
          <FailureBanner failure={saveAction.failure} />
          <Button
            label={t('common.save')}
            isLoading={saveAction.isPending}
            onPress={saveAction.run}
          />
        </>
      }
    >
      <EntryHeading entry={entry} context={context} />
      {children}
      {discardDialog}
    </Screen>
  );
}
