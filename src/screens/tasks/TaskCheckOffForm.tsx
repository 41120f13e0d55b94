import { longTextSchema } from '@frimas/domain/records/fields';
import { createRecordId } from '@frimas/domain/records/recordId';
import type { TaskState } from '@frimas/domain/schedule/snapshot';
import { getTaskStatus } from '@frimas/domain/schedule/taskSchedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FormTextField } from '../../components/form/FormFields';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useSaveAction } from '../../components/form/useSaveAction';
import { useZodForm } from '../../components/form/useZodForm';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useStackNavigation } from '../../navigation/stack';
import { useSaveRecordsMutation } from '../../store/recordsApi';
import type { TodayProps } from '../today/TodayProps';
import { TaskHeading } from './TaskHeading';
import { useCompletionText } from './useCompletionText';

const checkOffSchema = z.object({ note: longTextSchema });

interface TaskCheckOffFormProps extends TodayProps {
  state: TaskState;
  authorId: string;
  isDisabled: boolean;
  /** Opens the next due task. Absent when there is none. */
  onNext?: () => void;
}

export function TaskCheckOffForm({
  snapshot,
  agenda,
  state,
  authorId,
  isDisabled,
  onNext,
}: TaskCheckOffFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { clock } = useServices();
  const [saveRecords] = useSaveRecordsMutation();
  const runSave = useSaveAction();
  const form = useZodForm(checkOffSchema, { note: '' });
  const { discardDialog, closeScreen } = useDiscardGuard(
    form.formState.isDirty,
  );
  const { task, latestCompletion } = state;
  const isDone =
    getTaskStatus(snapshot.restaurant, state, agenda.nowMs) === 'done';
  const completionText = useCompletionText(
    { snapshot, agenda },
    latestCompletion,
    isDone,
  );

  function createSubmitHandler(onSaved: () => void): () => void {
    return form.handleSubmit(({ note }) => {
      const now = new Date(clock.getNowMs()).toISOString();
      const record = {
        id: createRecordId(),
        taskId: task.id,
        note,
        doneAt: now,
        doneBy: authorId,
        createdAt: now,
      };
      return runSave({
        save: () => saveRecords([{ entityType: 'taskCompletion', record }]),
        successMessage: t('tasks.checkOff.saved', { name: task.name }),
        onSaved,
      });
    });
  }

  return (
    <Screen
      title={t('tasks.checkOff.title')}
      backgroundColor="surface"
      footer={
        <ButtonRow>
          {onNext && (
            <Button
              label={t('tasks.checkOff.markDoneAndNext')}
              variant="secondary"
              isDisabled={isDisabled}
              onPress={createSubmitHandler(onNext)}
            />
          )}
          <Button
            label={t(
              isDone
                ? 'tasks.checkOff.markDoneAgain'
                : 'tasks.checkOff.markDone',
            )}
            icon="checkmark-circle"
            isDisabled={isDisabled}
            onPress={createSubmitHandler(closeScreen)}
          />
        </ButtonRow>
      }
    >
      <TaskHeading task={task} />
      {!task.active && (
        <Banner tone="warning" message={t('tasks.checkOff.inactive')} />
      )}
      <Banner
        tone={isDone ? 'success' : 'neutral'}
        icon={isDone ? 'checkmark-circle' : 'time-outline'}
        message={completionText}
        action={
          isDone && latestCompletion
            ? {
                label: t('tasks.checkOff.openEntry'),
                onPress: () =>
                  navigation.navigate('HistoryEntry', {
                    entityType: 'taskCompletion',
                    id: latestCompletion.original.id,
                  }),
              }
            : undefined
        }
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('tasks.checkOff.note')}
        placeholder={t('tasks.checkOff.notePlaceholder')}
        isOptional
        multiline
      />
      {discardDialog}
    </Screen>
  );
}
