import type { DueStatus } from '@frimas/domain/schedule/dueStatus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { SyncBadge } from '../../components/SyncBadge';
import { Text } from '../../components/Text';
import type { SyncState } from '../../database/schema';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/layout';

const STATUS_BADGES: Record<DueStatus, { icon: IconName; tone: Tone }> = {
  overdue: { icon: 'alert-circle', tone: 'danger' },
  due: { icon: 'time', tone: 'warning' },
  upcoming: { icon: 'time-outline', tone: 'neutral' },
  done: { icon: 'checkmark-circle', tone: 'success' },
};

interface AgendaRowProps {
  icon: IconName;
  /** Defaults to the tone of `status`. */
  iconTone?: Tone;
  title: string;
  detail: string;
  status: DueStatus;
  syncState?: SyncState;
  /** Replaces the chevron beside the title. */
  trailing?: ReactNode;
  onPress: () => void;
}

/** The layout of every item on Today. */
export function AgendaRow({
  icon,
  iconTone,
  title,
  detail,
  status,
  syncState,
  trailing,
  onPress,
}: AgendaRowProps): ReactElement {
  const { t } = useTranslation();
  const badge = STATUS_BADGES[status];
  // On an item that is not done, "synced" would describe an earlier record.
  const isSyncStateVisible = status === 'done' || syncState !== 'synced';

  return (
    <Card onPress={onPress}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={iconTone ?? badge.tone} />
        <View style={styles.content}>
          <View style={styles.row}>
            <Text variant="bodyStrong" style={styles.title}>
              {title}
            </Text>
            {trailing || (
              <Icon name="chevron-forward" size={18} color="textSecondary" />
            )}
          </View>
          <View style={styles.details}>
            <Badge {...badge} label={t(`today.status.${status}`)} />
            {syncState && isSyncStateVisible && (
              <SyncBadge syncState={syncState} />
            )}
            <Text variant="detail" color="textSecondary">
              {detail}
            </Text>
          </View>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1, gap: spacing.xs },
  title: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
