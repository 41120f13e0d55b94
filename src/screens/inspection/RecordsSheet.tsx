import { formatTitleDate } from '@frimas/domain/format/dateTime';
import type { ViewStatus } from '@frimas/domain/inspection/gridView';
import type { CorrectableType } from '@frimas/domain/records/entities';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { QueryContent } from '../../components/QueryContent';
import { Text } from '../../components/Text';
import type { EntryKey } from '../../database/historyEntries';
import { useGetHistoryEntryQuery } from '../../store/historyApi';
import { sizes, spacing } from '../../theme/layout';
import { EntryDetails } from '../history/EntryDetails';
import type { EntryContext } from '../history/useEntryContext';
import { StatusTile } from './StatusTile';
import { useStatusLabel } from './useStatusLabel';

export interface RecordSelection {
  entityType: CorrectableType;
  entryIds: string[];
  date: string;
  /** Explains a grid cell that has no entry. */
  cell?: { name?: string; status: ViewStatus };
}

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

export function RecordsSheet({
  selection,
  context,
  onClose,
}: RecordsSheetProps): ReactElement {
  const getStatusLabel = useStatusLabel();
  const { entityType, entryIds, date, cell } = selection;
  return (
    <BottomSheet
      title={formatTitleDate(date, context.locale, 'weekdayAndDay')}
      onClose={onClose}
    >
      {entryIds.map(id => (
        <SheetEntry key={id} entryKey={{ entityType, id }} context={context} />
      ))}
      {cell && entryIds.length === 0 && (
        <View style={styles.emptyCell}>
          <StatusTile status={cell.status} style={styles.tile} />
          <View style={styles.labels}>
            <Text variant="bodyStrong">{cell.name}</Text>
            <Text color="textSecondary">{getStatusLabel(cell.status)}</Text>
          </View>
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  emptyCell: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: { width: sizes.touchTarget, height: sizes.touchTarget },
  labels: { flex: 1 },
});
