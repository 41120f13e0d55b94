import { joinLabels } from '@frimas/domain/format/joinLabels';
import { TASK_FREQUENCY_LABELS } from '@frimas/domain/labels/recordLabels';
import type { Locale } from '@frimas/domain/locale';
import type { CleaningTask } from '@frimas/domain/records/cleaningTask';

/** Returns the area, if any, and the frequency: `Kitchen · Daily`. */
export function describeTask(
  { area, frequency }: Pick<CleaningTask, 'area' | 'frequency'>,
  locale: Locale,
): string {
  return joinLabels(area, TASK_FREQUENCY_LABELS[frequency][locale]);
}
