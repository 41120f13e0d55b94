import { formatTitleDate } from '@frimas/domain/format/dateTime';
import type { ViewStatus } from '@frimas/domain/inspection/gridView';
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

interface SelectedCell {
  key: CellKey;
  hasEntries: boolean;
  name?: string;
  status: ViewStatus;
}

export type RecordSelection = { date: string } & (
  { kind: 'entry'; entryKey: EntryKey } | { kind: 'cell'; cell: SelectedCell }
);

interface RecordsSheetProps {
  selection: RecordSelection;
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

function EmptyCell({ cell }: { cell: SelectedCell }): ReactElement {
  const getStatusLabel = useStatusLabel();
  return (
    <View style={styles.emptyCell}>
      <StatusTile status={cell.status} style={styles.tile} />
      <View style={styles.labels}>
        <Text variant="bodyStrong">{cell.name}</Text>
        <Text color="textSecondary">{getStatusLabel(cell.status)}</Text>
      </View>
    </View>
  );
}

function SheetCell({
  cell,
  context,
}: {
  cell: SelectedCell;
  context: EntryContext;
}): ReactElement {
  const query = useListCellEntriesQuery(cell.key, { skip: !cell.hasEntries });
  if (!cell.hasEntries) {
    return <EmptyCell cell={cell} />;
  }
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

export function RecordsSheet({
  selection,
  context,
  onClose,
}: RecordsSheetProps): ReactElement {
  return (
    <BottomSheet
      title={formatTitleDate(selection.date, context.locale, 'weekdayAndDay')}
      onClose={onClose}
    >
      {selection.kind === 'entry' ? (
        <SheetEntry entryKey={selection.entryKey} context={context} />
      ) : (
        <SheetCell cell={selection.cell} context={context} />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  emptyCell: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: { width: sizes.touchTarget, height: sizes.touchTarget },
  labels: { flex: 1 },
});
