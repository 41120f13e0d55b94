import type { Appliance } from '@frimas/domain/records/appliance';
import { createRecordId } from '@frimas/domain/records/recordId';
import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FormTextField } from '../../components/form/FormFields';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useSaveAction } from '../../components/form/useSaveAction';
import { useZodForm } from '../../components/form/useZodForm';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import type { RecordDraft } from '../../database/saveRecords';
import { useLocale } from '../../i18n/useLocale';
import { useSaveRecordsMutation } from '../../store/recordsApi';
import { applianceFormSchema, getInitialFields } from './applianceFormSchema';
import { ArchiveButton } from './ArchiveButton';
import { LimitFields } from './LimitFields';
import { ScheduleFields } from './ScheduleFields';
import { TypeField } from './TypeField';

interface ApplianceFormProps {
  /** Absent for a new appliance. */
  appliance?: Appliance;
  onAddAnother: () => void;
}

export function ApplianceForm({
  appliance,
  onAddAnother,
}: ApplianceFormProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const runSave = useSaveAction();
  const [saveRecords] = useSaveRecordsMutation();
  const form = useZodForm(
    applianceFormSchema,
    getInitialFields(appliance, useLocale()),
  );
  const { discardDialog, closeScreen } = useDiscardGuard(
    form.formState.isDirty,
  );

  function saveAppliance(
    record: RecordDraft<'appliance'>['record'],
    messageKey: ParseKeys,
    onSaved: () => void,
  ): Promise<void> {
    return runSave({
      save: () => saveRecords([{ entityType: 'appliance', record }]),
      successMessage: t(messageKey, { name: record.name }),
      onSaved,
    });
  }

  function createSubmitHandler(onSaved: () => void): () => void {
    return form.handleSubmit(values => {
      const identity = appliance ?? {
        id: createRecordId(),
        createdAt: new Date(clock.getNowMs()).toISOString(),
      };
      return saveAppliance(
        { ...identity, ...values },
        'appliances.edit.saved',
        onSaved,
      );
    });
  }

  return (
    <Screen
      title={t(
        appliance ? 'appliances.edit.title' : 'appliances.edit.newTitle',
      )}
      backgroundColor="surface"
      footer={
        <ButtonRow>
          {!appliance && (
            <Button
              label={t('appliances.edit.saveAndAdd')}
              variant="secondary"
              onPress={createSubmitHandler(onAddAnother)}
            />
          )}
          <Button
            label={t('common.save')}
            onPress={createSubmitHandler(closeScreen)}
          />
        </ButtonRow>
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('appliances.edit.name')}
        placeholder={t('appliances.edit.namePlaceholder')}
        autoFocus={!appliance}
        enterKeyHint="done"
      />
      <TypeField form={form} />
      <LimitFields form={form} />
      <ScheduleFields form={form} />
      {appliance && (
        <ArchiveButton
          appliance={appliance}
          onChange={archived =>
            saveAppliance(
              { ...appliance, archived },
              archived
                ? 'appliances.archive.archived'
                : 'appliances.archive.restored',
              closeScreen,
            )
          }
        />
      )}
      {discardDialog}
    </Screen>
  );
}
