import { joinLabels } from '@frimas/domain/format/joinLabels';
import type { TaskItem } from '@frimas/domain/schedule/agenda';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/stack';
import { AgendaRow } from '../today/AgendaRow';
import type { TodayProps } from '../today/TodayProps';
import { useCompletionText } from './useCompletionText';

/** A cleaning task on Today. */
export function TaskRow({
  item: { task, latestCompletion, status },
  ...todayProps
}: TodayProps & { item: TaskItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isDone = status === 'done';
  const completionText = useCompletionText(
    todayProps,
    latestCompletion,
    isDone,
  );
  const periodText = joinLabels(
    task.area,
    t(`tasks.periods.${task.frequency}`),
  );

  return (
    <AgendaRow
      icon="sparkles-outline"
      title={task.name}
      detail={isDone || status === 'overdue' ? completionText : periodText}
      status={status}
      syncState={
        latestCompletion
          ? todayProps.snapshot.syncStateById[latestCompletion.current.id]
          : undefined
      }
      onPress={() => navigation.navigate('TaskCheckOff', { taskId: task.id })}
    />
  );
}
