import { formatTitleDate } from '@frimas/domain/format/dateTime';
import {
  findViewCell,
  getViewStatus,
  type GridView,
  type ViewStatus,
} from '@frimas/domain/inspection/gridView';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { QueryContent } from '../../components/QueryContent';
import { Text } from '../../components/Text';
import type { CellKey } from '../../database/gridEntries';
import type { EntryKey } from '../../database/historyEntries';
import { useGetHistoryEntryQuery } from '../../store/historyApi';
import { useListCellEntriesQuery } from '../../store/inspectionApi';
import { sizes, spacing } from '../../theme/layout';
import { EntryDetails } from '../history/EntryDetails';
import type { EntryContext } from '../history/useEntryContext';
import { StatusTile } from './StatusTile';
import { useStatusLabel } from './useStatusLabel';

export type RecordSelection =
  | { kind: 'entry'; entryKey: EntryKey; date: string }
  | { kind: 'cell'; cellKey: CellKey; name?: string };

interface RecordsSheetProps {
  selection: RecordSelection;
  grid: GridView;
  lastSyncDate: string | null;
  context: EntryContext;
  onClose: () => void;
}

function SheetEntry({
  entryKey,
  context,
}: {
  entryKey: EntryKey;
  context: EntryContext;
}): ReactElement {
  const query = useGetHistoryEntryQuery(entryKey);
  return (
    <QueryContent query={query}>
      {entry => entry && <EntryDetails entry={entry} context={context} />}
    </QueryContent>
  );
}

function CellEntries({
  cellKey,
  context,
}: {
  cellKey: CellKey;
  context: EntryContext;
}): ReactElement {
  const query = useListCellEntriesQuery(cellKey);
  return (
    <QueryContent query={query}>
      {entries =>
        entries.map(entry => (
          <EntryDetails key={entry.id} entry={entry} context={context} />
        ))
      }
    </QueryContent>
  );
}

function EmptyCell({
  name,
  status,
}: {
  name?: string;
  status: ViewStatus;
}): ReactElement {
  const getStatusLabel = useStatusLabel();
  return (
    <View style={styles.emptyCell}>
      <StatusTile status={status} style={styles.tile} />
      <View style={styles.labels}>
        <Text variant="bodyStrong">{name}</Text>
        <Text color="textSecondary">{getStatusLabel(status)}</Text>
      </View>
    </View>
  );
}

export function RecordsSheet({
  selection,
  grid,
  lastSyncDate,
  context,
  onClose,
}: RecordsSheetProps): ReactElement {
  const { date } = selection.kind === 'entry' ? selection : selection.cellKey;

  function renderContent(): ReactElement {
    if (selection.kind === 'entry') {
      return <SheetEntry entryKey={selection.entryKey} context={context} />;
    }
    const { cellKey, name } = selection;
    // A sync can change the cell while it is open, or remove its row if no cell of it stays active.
    const cell = findViewCell(grid, cellKey.subjectId, date);
    if (cell?.hasEntries) {
      return <CellEntries cellKey={cellKey} context={context} />;
    }
    const status = cell ? getViewStatus(cell, lastSyncDate) : 'inactive';
    return <EmptyCell name={name} status={status} />;
  }

  return (
    <BottomSheet
      title={formatTitleDate(date, context.locale, 'weekdayAndDay')}
      onClose={onClose}
    >
      {renderContent()}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  emptyCell: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: { width: sizes.touchTarget, height: sizes.touchTarget },
  labels: { flex: 1 },
});
