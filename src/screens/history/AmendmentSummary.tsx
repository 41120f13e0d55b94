import { formatDateTime } from '@frimas/domain/format/dateTime';
import {
  getAuthorName,
  getCorrectionKind,
} from '@frimas/domain/history/describeEntry';
import {
  getEntryVersion,
  type EntryVersion,
} from '@frimas/domain/history/historyEntry';
import { CORRECTION_KIND_LABELS } from '@frimas/domain/history/historyLabels';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import type { EntryProps } from './EntryProps';
import { ResultText } from './ResultText';

interface AmendmentSummaryProps extends EntryProps {
  correction: EntryVersion['record'];
}

/** One correction, linked under its original in a list. */
export function AmendmentSummary({
  entry,
  context,
  correction,
}: AmendmentSummaryProps): ReactElement {
  const { locale, timezone } = context;
  const version = getEntryVersion(entry, correction);
  const kind = getCorrectionKind(entry.original, correction);
  const timeText = formatDateTime(
    Date.parse(correction.createdAt),
    timezone,
    locale,
    'short',
  );

  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name="return-down-forward" size={20} color="accent" />
      </View>
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="detailStrong">
            {CORRECTION_KIND_LABELS[kind][locale]}
          </Text>
          {!correction.isVoid && (
            <ResultText
              version={version}
              variant={entry.entityType === 'reading' ? 'section' : 'label'}
              isReplaced={correction.id !== entry.current.id}
            />
          )}
        </View>
        <Text variant="detail" color="textSecondary">
          {`${timeText} · ${getAuthorName(version, context)}`}
        </Text>
        {correction.amendmentReason !== null && (
          <Text variant="detail" numberOfLines={2}>
            {correction.amendmentReason}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  icon: { width: 40, alignItems: 'flex-end' },
  content: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
