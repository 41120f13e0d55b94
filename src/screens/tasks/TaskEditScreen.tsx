import type { ReactElement } from 'react';
import type { StackScreenProps } from '../../navigation/routes';
import { useGetScheduleSnapshotQuery } from '../../store/scheduleApi';
import { TaskFallbackScreen } from './TaskFallbackScreen';
import { TaskForm } from './TaskForm';

export function TaskEditScreen({
  route,
}: StackScreenProps<'TaskEdit'>): ReactElement {
  const taskId = route.params?.taskId;
  const { data: snapshot } = useGetScheduleSnapshotQuery();
  const task = snapshot?.tasks.find(({ id }) => id === taskId);

  return taskId && !task ? <TaskFallbackScreen /> : <TaskForm task={task} />;
}
