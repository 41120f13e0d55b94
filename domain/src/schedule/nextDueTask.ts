import type { AgendaItem, TaskItem } from './agenda';
import { isDueNow } from './dueStatus';

/** Returns the due or overdue task that follows `taskId` in `items`, or the first one when `taskId` is not among them. */
export function findNextDueTask(
  items: readonly AgendaItem[],
  taskId: string,
): TaskItem | undefined {
  const dueTasks = items
    .filter(item => item.kind === 'task')
    .filter(({ status }) => isDueNow(status));
  return dueTasks[dueTasks.findIndex(({ task }) => task.id === taskId) + 1];
}
