import type { ViewStatus } from '@frimas/domain/inspection/gridView';
import { INSPECTION_LABELS } from '@frimas/domain/inspection/inspectionLabels';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n/useLocale';
import { spacing } from '../../theme/layout';
import { StatusTile } from './StatusTile';
import { useStatusLabel } from './useStatusLabel';

const LEGEND_STATUSES: ViewStatus[] = [
  'inRange',
  'outOfRange',
  'done',
  'noRecord',
  'closed',
  'outOfService',
  'notDue',
  'notSynced',
  'inactive',
  'future',
];

export function GridLegend(): ReactElement {
  const locale = useLocale();
  const getStatusLabel = useStatusLabel();
  return (
    <View style={styles.legend}>
      <View style={styles.items}>
        {LEGEND_STATUSES.map(status => (
          <View key={status} style={styles.item}>
            <StatusTile status={status} style={styles.tile} />
            <Text variant="caption" style={styles.label}>
              {getStatusLabel(status)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        {`* ${INSPECTION_LABELS.hasAmendment[locale]}. ${INSPECTION_LABELS.cellValueExplanation[locale]}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.md, paddingVertical: spacing.sm },
  items: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: 156,
  },
  tile: { width: 28, height: 28 },
  label: { flexShrink: 1 },
});
