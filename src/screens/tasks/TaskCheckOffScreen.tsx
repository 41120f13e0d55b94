import { findNextDueTask } from '@frimas/domain/schedule/nextDueTask';
import { getTaskState } from '@frimas/domain/schedule/snapshot';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { StackScreenProps } from '../../navigation/routes';
import { useGetScheduleSnapshotQuery } from '../../store/scheduleApi';
import { useAuthorId } from '../team/useAuthorId';
import { useAgenda } from '../today/useAgenda';
import { TaskCheckOffForm } from './TaskCheckOffForm';
import { TaskFallbackScreen } from './TaskFallbackScreen';

// The next task's button appears under the finger, where a double tap would record a false completion.
const DOUBLE_TAP_TIMEOUT_MS = 700;

export function TaskCheckOffScreen({
  navigation,
  route,
}: StackScreenProps<'TaskCheckOff'>): ReactElement {
  const { taskId } = route.params;
  const { clock } = useServices();
  const authorId = useAuthorId();
  const { data: snapshot } = useGetScheduleSnapshotQuery();
  const agenda = useAgenda(snapshot);
  const task = snapshot?.tasks.find(({ id }) => id === taskId);
  const [isDisabled, setIsDisabled] = useState(false);

  function openTask(nextTaskId: string): void {
    setIsDisabled(true);
    clock.setTimer(() => setIsDisabled(false), DOUBLE_TAP_TIMEOUT_MS);
    navigation.setParams({ taskId: nextTaskId });
  }

  if (!snapshot || !task || !agenda || !authorId) {
    return <TaskFallbackScreen />;
  }
  const nextItem = findNextDueTask(agenda.items, taskId);
  return (
    <TaskCheckOffForm
      key={taskId}
      snapshot={snapshot}
      agenda={agenda}
      state={getTaskState(snapshot, task)}
      authorId={authorId}
      isDisabled={isDisabled}
      onNext={nextItem && (() => openTask(nextItem.task.id))}
    />
  );
}
