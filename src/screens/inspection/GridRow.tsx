import { formatDate } from '@frimas/domain/format/dateTime';
import {
  formatSafeRange,
  formatTemperature,
} from '@frimas/domain/format/temperature';
import {
  getViewStatus,
  type ViewCell,
  type ViewRow,
} from '@frimas/domain/inspection/gridView';
import { INSPECTION_LABELS } from '@frimas/domain/inspection/inspectionLabels';
import { TASK_FREQUENCY_LABELS } from '@frimas/domain/labels/recordLabels';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme/layout';
import type { EntryContext } from '../history/useEntryContext';
import { listPageSlots, type DayPage } from './dayPages';
import { gridStyles } from './gridStyles';
import { MonthStrip } from './MonthStrip';
import type { RecordSelection } from './RecordsSheet';
import { StatusTile } from './StatusTile';
import { useStatusLabel } from './useStatusLabel';

interface GridRowProps {
  row: ViewRow;
  page: DayPage;
  context: EntryContext;
  lastSyncDate: string | null;
  onSelect: (selection: RecordSelection) => void;
}

export function GridRow({
  row,
  page,
  context,
  lastSyncDate,
  onSelect,
}: GridRowProps): ReactElement {
  const getStatusLabel = useStatusLabel();
  const { applianceNames, taskNames, locale } = context;
  const isAppliance = row.entityType === 'reading';
  const name = (isAppliance ? applianceNames : taskNames).get(row.id);
  const detail = isAppliance
    ? row.safeRanges.map(range => formatSafeRange(range, locale)).join(' → ')
    : TASK_FREQUENCY_LABELS[row.frequency][locale];

  function renderCell(cell: ViewCell, index: number): ReactElement {
    const { date, valueC, hasAmendment } = cell;
    const cellKey = { entityType: row.entityType, subjectId: row.id, date };
    const status = getViewStatus(cell, lastSyncDate);
    const labelParts = [
      name,
      formatDate(date, locale, 'weekdayAndDay'),
      getStatusLabel(status),
      valueC !== null && formatTemperature(valueC, locale),
      hasAmendment && INSPECTION_LABELS.hasAmendment[locale],
    ];
    return (
      <Touchable
        key={index}
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => onSelect({ kind: 'cell', cellKey, name })}
        style={gridStyles.column}
      >
        <StatusTile
          status={status}
          valueC={valueC}
          hasAmendment={hasAmendment}
          style={styles.tile}
        />
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <View style={styles.labels}>
          <Text variant="detailStrong">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </View>
        {page.columnCount < row.cells.length && (
          <MonthStrip
            statuses={row.cells.map(cell => getViewStatus(cell, lastSyncDate))}
            page={page}
          />
        )}
      </View>
      <View style={gridStyles.columns}>
        {listPageSlots(row.cells, page).map((cell, index) =>
          cell ? (
            renderCell(cell, index)
          ) : (
            <View key={index} style={gridStyles.column} />
          ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingBottom: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  labels: { flex: 1 },
  tile: { flexGrow: 1, minHeight: sizes.touchTarget },
});
