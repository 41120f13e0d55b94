import { joinLabels } from '@frimas/domain/format/joinLabels';
import type { TaskState } from '@frimas/domain/schedule/snapshot';
import { useTranslation } from 'react-i18next';
import { useRelativeTimeFormatter } from '../../i18n/useRelativeTimeFormatter';
import type { TodayProps } from '../today/TodayProps';

/** Returns when and by whom a task was last completed. `isDone` is whether that was in its current period. */
export function useCompletionText(
  { snapshot, agenda }: TodayProps,
  completion: TaskState['latestCompletion'],
  isDone: boolean,
): string {
  const { t } = useTranslation();
  const formatRelativeTime = useRelativeTimeFormatter(
    agenda.date,
    snapshot.restaurant.timezone,
  );
  if (!completion) {
    return t('tasks.neverDone');
  }
  return joinLabels(
    t(isDone ? 'tasks.doneAt' : 'tasks.lastDoneAt', {
      time: formatRelativeTime(completion.effectiveAtMs),
    }),
    snapshot.memberNameById[completion.original.doneBy],
  );
}
