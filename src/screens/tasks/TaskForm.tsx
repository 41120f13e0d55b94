import { TASK_FREQUENCY_LABELS } from '@frimas/domain/labels/recordLabels';
import {
  cleaningTaskSchema,
  TASK_FREQUENCIES,
  type CleaningTask,
} from '@frimas/domain/records/cleaningTask';
import { createRecordId } from '@frimas/domain/records/recordId';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { FormTextField } from '../../components/form/FormFields';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useSaveAction } from '../../components/form/useSaveAction';
import { useZodForm } from '../../components/form/useZodForm';
import { OptionRow } from '../../components/OptionRow';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../context/ServicesContext';
import { useLocale } from '../../i18n/useLocale';
import { useSaveRecordsMutation } from '../../store/recordsApi';

const taskFormSchema = cleaningTaskSchema.pick({
  name: true,
  area: true,
  frequency: true,
  active: true,
});

/** Edits `task`, or creates one when it is absent. */
export function TaskForm({ task }: { task?: CleaningTask }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { clock } = useServices();
  const [saveRecords] = useSaveRecordsMutation();
  const runSave = useSaveAction();
  const { control, handleSubmit, formState } = useZodForm(taskFormSchema, {
    name: task?.name ?? '',
    area: task?.area ?? '',
    frequency: task?.frequency ?? 'daily',
    active: task?.active ?? true,
  });
  const frequencyField = useController({ control, name: 'frequency' }).field;
  const activeField = useController({ control, name: 'active' }).field;
  const { discardDialog, closeScreen } = useDiscardGuard(formState.isDirty);

  const submitTask = handleSubmit(values => {
    const record = {
      ...values,
      id: task?.id ?? createRecordId(),
      createdAt: task?.createdAt ?? new Date(clock.getNowMs()).toISOString(),
    };
    return runSave({
      save: () => saveRecords([{ entityType: 'cleaningTask', record }]),
      successMessage: t('tasks.edit.saved', { name: record.name }),
      onSaved: closeScreen,
    });
  });

  return (
    <Screen
      title={t(task ? 'tasks.edit.title' : 'tasks.edit.newTitle')}
      backgroundColor="surface"
      footer={<Button label={t('common.save')} onPress={submitTask} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('tasks.edit.name')}
        placeholder={t('tasks.edit.namePlaceholder')}
        autoFocus={!task}
        enterKeyHint="done"
      />
      <FormTextField
        control={control}
        name="area"
        label={t('tasks.edit.area')}
        placeholder={t('tasks.edit.areaPlaceholder')}
        isOptional
        enterKeyHint="done"
      />
      <Field label={t('tasks.edit.frequency')}>
        {TASK_FREQUENCIES.map(frequency => (
          <OptionRow
            key={frequency}
            label={TASK_FREQUENCY_LABELS[frequency][locale]}
            isSelected={frequency === frequencyField.value}
            onPress={() => frequencyField.onChange(frequency)}
          />
        ))}
      </Field>
      {task && (
        <SwitchRow
          label={t('tasks.edit.active')}
          detail={t('tasks.edit.activeDetail')}
          value={activeField.value}
          onChange={activeField.onChange}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
