import { formatDate } from '@frimas/domain/format/dateTime';
import { joinLabels } from '@frimas/domain/format/joinLabels';
import { MAINTENANCE_KIND_LABELS } from '@frimas/domain/labels/recordLabels';
import type { MaintenanceKind } from '@frimas/domain/records/maintenanceEvent';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CardHeader } from '../../components/CardHeader';
import { ChipRow } from '../../components/ChipRow';
import { Icon, type IconName } from '../../components/Icon';
import { SyncBadge } from '../../components/SyncBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { LocalEntry } from '../../database/historyEntries';
import type { LocalSnapshot } from '../../database/scheduleSnapshot';
import { useLocale } from '../../i18n/useLocale';
import { useStackNavigation } from '../../navigation/stack';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { FlagBadge } from '../history/FlagBadge';

const KIND_ICONS: Record<MaintenanceKind, { icon: IconName; tone: Tone }> = {
  done: { icon: 'construct-outline', tone: 'success' },
  scheduled: { icon: 'calendar-outline', tone: 'primary' },
  outOfService: { icon: 'pause-circle-outline', tone: 'warning' },
  inService: { icon: 'play-circle-outline', tone: 'success' },
};

interface MaintenanceLogRowProps {
  entry: LocalEntry<'maintenanceEvent'>;
  snapshot: LocalSnapshot;
}

export function MaintenanceLogRow({
  entry,
  snapshot,
}: MaintenanceLogRowProps): ReactElement {
  const locale = useLocale();
  const navigation = useStackNavigation();
  const { entityType, id, original, current, flags, syncState } = entry;
  const authorName =
    original.doneBy && snapshot.memberNameById[original.doneBy];

  return (
    <Touchable
      onPress={() => navigation.navigate('HistoryEntry', { entityType, id })}
      style={styles.row}
    >
      <CardHeader
        {...KIND_ICONS[current.kind]}
        title={MAINTENANCE_KIND_LABELS[current.kind][locale]}
        detail={joinLabels(formatDate(current.date, locale), authorName)}
        trailing={
          <Icon name="chevron-forward" size={20} color="controlOutline" />
        }
      />
      {current.description !== '' && (
        <Text variant="detail" numberOfLines={3}>
          {current.description}
        </Text>
      )}
      {(flags.length > 0 || syncState !== 'synced') && (
        <ChipRow>
          {flags.map(flag => (
            <FlagBadge key={flag} flag={flag} />
          ))}
          {syncState !== 'synced' && <SyncBadge syncState={syncState} />}
        </ChipRow>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
});
