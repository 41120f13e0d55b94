import { formatDate } from '@frimas/domain/format/dateTime';
import { LOGBOOK_LABEL } from '@frimas/domain/labels/regulatoryReferences';
import type { Locale } from '@frimas/domain/locale';
import type { PlannedReminder } from '@frimas/domain/reminders/plannedReminder';
import { keepLastPerItem } from '@frimas/domain/reminders/planReminders';
import { getTranslator } from '../i18n/instances';
import type { ReminderNotification } from './PushGateway';

const MAX_NAME_COUNT_PER_LINE = 5;

/** Returns what there is to do, such as "Reading due". */
function describeAction(
  { kind, reason, maintenanceDate }: PlannedReminder,
  locale: Locale,
): string {
  const t = getTranslator(locale);
  switch (reason) {
    case 'recheck':
      return t('reminders.notification.recheck');
    case 'notice':
      return t('reminders.notification.notice', {
        date: maintenanceDate && formatDate(maintenanceDate, locale),
      });
    case 'followUp':
      return t(`reminders.notification.followUp.${kind}`);
    case 'due':
    case 'firstReading':
      return t(`reminders.notification.due.${kind}`);
  }
}

function formatNames(names: string[], locale: Locale): string {
  const listedNames = names.slice(0, MAX_NAME_COUNT_PER_LINE).join(', ');
  const omittedCount = names.length - MAX_NAME_COUNT_PER_LINE;
  return omittedCount > 0
    ? getTranslator(locale)('reminders.notification.moreNames', {
        names: listedNames,
        count: omittedCount,
      })
    : listedNames;
}

/** Returns one line per action, with the names that it applies to. */
function listLines(items: PlannedReminder[], locale: Locale): string[] {
  const namesByAction = new Map<string, string[]>();
  for (const item of items) {
    const action = describeAction(item, locale);
    namesByAction.set(action, [
      ...(namesByAction.get(action) ?? []),
      item.targetName,
    ]);
  }
  return [...namesByAction].map(([action, names]) =>
    getTranslator(locale)('reminders.notification.line', {
      action,
      names: formatNames(names, locale),
    }),
  );
}

export function createNotification(
  id: string,
  reminders: PlannedReminder[],
  locale: Locale,
): ReminderNotification {
  const t = getTranslator(locale);
  const items = keepLastPerItem(reminders);
  const onlyItem = items.length === 1 ? items[0] : undefined;
  const lines = onlyItem
    ? [describeAction(onlyItem, locale)]
    : listLines(items, locale);
  return {
    id,
    title:
      onlyItem?.targetName ??
      t('reminders.notification.groupTitle', { itemCount: items.length }),
    body: [...lines, LOGBOOK_LABEL[locale]].join('\n'),
    channelName: t('reminders.title'),
    reminders: items.map(({ kind, targetId, dueAt }) => ({
      kind,
      targetId,
      dueAt,
    })),
  };
}
