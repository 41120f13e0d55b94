import { isAmendedRecord } from '@frimas/domain/corrections/resolveCorrections';
import { formatDate, formatTime } from '@frimas/domain/format/dateTime';
import { joinLabels } from '@frimas/domain/format/joinLabels';
import {
  formatCorrectiveAction,
  getAuthorName,
  getSubjectName,
} from '@frimas/domain/history/describeEntry';
import { getEntryVersion } from '@frimas/domain/history/historyEntry';
import type { Locale } from '@frimas/domain/locale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { SyncBadge } from '../../components/SyncBadge';
import { Text } from '../../components/Text';
import type { LocalEntry } from '../../database/historyEntries';
import { spacing } from '../../theme/layout';
import { AmendmentSummary } from './AmendmentSummary';
import { ENTRY_TYPE_ICONS, getEntryTone } from './entryIcons';
import type { EntryProps } from './EntryProps';
import { FlagBadge } from './FlagBadge';
import { ResultText } from './ResultText';

interface EntryCardProps extends EntryProps {
  /** For a list that has no day headings. */
  isDateVisible?: boolean;
  onPress: () => void;
}

function getSummaryText(
  { entityType, current }: LocalEntry,
  locale: Locale,
): string {
  if (entityType === 'reading') {
    return formatCorrectiveAction(current, locale);
  }
  return entityType === 'maintenanceEvent' ? current.description : '';
}

/** An edited entry shows its current values. An amended one shows the original, with each correction under it. */
export function EntryCard({
  entry,
  context,
  isDateVisible = false,
  onPress,
}: EntryCardProps): ReactElement {
  const { locale, timezone } = context;
  const isAmended = isAmendedRecord(entry);
  const original = getEntryVersion(entry, entry.original);
  const version = isAmended ? original : getEntryVersion(entry, entry.current);
  const isReading = entry.entityType === 'reading';
  const summaryText = getSummaryText(entry, locale);
  const detailParts = [
    isDateVisible && formatDate(entry.date, locale, 'short'),
    entry.hasTimeOfDay && formatTime(entry.timeMs, timezone, locale),
    getAuthorName(original, context),
  ];

  return (
    <Card onPress={onPress}>
      <View style={styles.row}>
        <IconTile
          icon={ENTRY_TYPE_ICONS[entry.entityType]}
          tone={getEntryTone(entry)}
          size={40}
        />
        <View style={styles.content}>
          <View style={styles.row}>
            <Text variant="bodyStrong" style={styles.content}>
              {getSubjectName(version, context)}
            </Text>
            {isReading && (
              <ResultText
                version={version}
                variant="section"
                isReplaced={isAmended}
              />
            )}
          </View>
          {!isReading && (
            <ResultText
              version={version}
              variant="label"
              isReplaced={isAmended}
            />
          )}
          <Text variant="detail" color="textSecondary">
            {joinLabels(...detailParts)}
          </Text>
          {summaryText !== '' && (
            <Text variant="detail" numberOfLines={3}>
              {summaryText}
            </Text>
          )}
          {(entry.flags.length > 0 || entry.syncState !== 'synced') && (
            <View style={styles.badges}>
              {entry.flags.map(flag => (
                <FlagBadge key={flag} flag={flag} />
              ))}
              {entry.syncState !== 'synced' && (
                <SyncBadge syncState={entry.syncState} />
              )}
            </View>
          )}
        </View>
      </View>
      {isAmended &&
        entry.corrections.map(correction => (
          <AmendmentSummary
            key={correction.id}
            entry={entry}
            context={context}
            correction={correction}
          />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingTop: spacing.sm,
  },
});
