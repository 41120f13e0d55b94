import { formatDate } from '@frimas/domain/format/dateTime';
import type { HistoryEntry } from '@frimas/domain/history/historyEntry';
import { HISTORY_FLAG_LABELS } from '@frimas/domain/history/historyLabels';
import { MAINTENANCE_KIND_LABELS } from '@frimas/domain/labels/recordLabels';
import type { MaintenanceKind } from '@frimas/domain/records/maintenanceEvent';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { CardHeader } from '../../components/CardHeader';
import { ChipRow } from '../../components/ChipRow';
import type { IconName } from '../../components/Icon';
import { SyncBadge } from '../../components/SyncBadge';
import { Text } from '../../components/Text';
import type { LocalSnapshot } from '../../database/scheduleSnapshot';
import { useLocale } from '../../i18n/useLocale';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/layout';

const KIND_ICONS: Record<MaintenanceKind, { icon: IconName; tone: Tone }> = {
  done: { icon: 'construct-outline', tone: 'success' },
  scheduled: { icon: 'calendar-outline', tone: 'primary' },
  outOfService: { icon: 'pause-circle-outline', tone: 'warning' },
  inService: { icon: 'play-circle-outline', tone: 'success' },
};

interface MaintenanceLogRowProps {
  entry: HistoryEntry<'maintenanceEvent'>;
  snapshot: LocalSnapshot;
}

export function MaintenanceLogRow({
  entry,
  snapshot,
}: MaintenanceLogRowProps): ReactElement {
  const locale = useLocale();
  const { original, current, flags } = entry;
  const syncState = snapshot.syncStateById[current.id] ?? 'synced';
  const authorName =
    original.doneBy && snapshot.memberNameById[original.doneBy];

  return (
    <View style={styles.row}>
      <CardHeader
        {...KIND_ICONS[current.kind]}
        title={MAINTENANCE_KIND_LABELS[current.kind][locale]}
        detail={[formatDate(current.date, locale), authorName]
          .filter(Boolean)
          .join(' · ')}
      />
      {current.description !== '' && (
        <Text variant="detail" numberOfLines={3}>
          {current.description}
        </Text>
      )}
      {(flags.length > 0 || syncState !== 'synced') && (
        <ChipRow>
          {flags.map(flag => (
            <Badge
              key={flag}
              icon="information-circle"
              label={HISTORY_FLAG_LABELS[flag][locale]}
            />
          ))}
          {syncState !== 'synced' && <SyncBadge syncState={syncState} />}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
});
