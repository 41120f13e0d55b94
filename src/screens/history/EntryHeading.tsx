import { formatDate, formatDateTime } from '@frimas/domain/format/dateTime';
import { getSubjectName } from '@frimas/domain/history/describeEntry';
import { getEntryVersion } from '@frimas/domain/history/historyEntry';
import type { ReactElement } from 'react';
import { CardHeader } from '../../components/CardHeader';
import { ENTRY_TYPE_ICONS, getEntryTone } from './entryIcons';
import type { EntryProps } from './EntryProps';

/** The subject and time of an entry. */
export function EntryHeading({ entry, context }: EntryProps): ReactElement {
  const { locale, timezone } = context;
  return (
    <CardHeader
      icon={ENTRY_TYPE_ICONS[entry.entityType]}
      tone={getEntryTone(entry)}
      title={getSubjectName(getEntryVersion(entry, entry.current), context)}
      detail={
        entry.hasTimeOfDay
          ? formatDateTime(entry.timeMs, timezone, locale, 'long')
          : formatDate(entry.date, locale, 'long')
      }
    />
  );
}
