import { joinLabels } from '@frimas/domain/format/joinLabels';
import { formatTemperature } from '@frimas/domain/format/temperature';
import { MAINTENANCE_KIND_LABELS } from '@frimas/domain/labels/recordLabels';
import type { Locale } from '@frimas/domain/locale';
import type { Change } from '@frimas/domain/records/entities';
import { getTranslator } from '../../i18n/instances';

/** Returns the text that identifies `change` to the user. `namesById` holds appliance and task names. */
export function formatChangeTitle(
  { entityType, record }: Change,
  namesById: Record<string, string>,
  locale: Locale,
): string {
  const t = getTranslator(locale);
  switch (entityType) {
    case 'restaurant':
    case 'appliance':
    case 'cleaningTask':
    case 'dish':
      return record.name;
    case 'member':
      return record.displayName;
    case 'menuPublication':
      return t(
        record.menuPublished ? 'sync.menuPublished' : 'sync.menuUnpublished',
      );
    case 'reading':
      return joinLabels(
        namesById[record.applianceId],
        formatTemperature(record.valueC, locale),
      );
    case 'taskCompletion':
      return namesById[record.taskId] ?? t('sync.entityTypes.cleaningTask');
    case 'maintenanceEvent':
      return joinLabels(
        namesById[record.applianceId],
        MAINTENANCE_KIND_LABELS[record.kind][locale],
      );
    case 'delivery':
      return record.supplier;
    case 'lotAssignment':
      return joinLabels(record.ingredientName, record.lotOrOrigin);
  }
}

export function formatChangeType(
  { entityType, record }: Change,
  locale: Locale,
): string {
  const t = getTranslator(locale);
  const type = t(`sync.entityTypes.${entityType}`);
  if ('amendsId' in record && record.amendsId !== null) {
    return t(record.isVoid ? 'sync.deletion' : 'sync.correction', { type });
  }
  return type;
}
