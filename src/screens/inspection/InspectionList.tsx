import { getLocalDate } from '@frimas/domain/time/zonedTime';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import type { InspectionMonth } from '../../database/inspectionMonth';
import { useAppSelector } from '../../store/hooks';
import { selectSyncStatus } from '../../store/syncSlice';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';
import { EntryCard } from '../history/EntryCard';
import type { EntryContext } from '../history/useEntryContext';
import { DayHeader } from './DayHeader';
import { GridLegend } from './GridLegend';
import { GridRow } from './GridRow';
import { InspectionHeading } from './InspectionHeading';
import { listInspectionRows, type InspectionRow } from './inspectionRows';
import { RecordsSheet, type RecordSelection } from './RecordsSheet';
import { ReferenceList } from './ReferenceList';
import { useDayPages } from './useDayPages';

interface InspectionListProps {
  month: InspectionMonth;
  context: EntryContext;
}

export function InspectionList({
  month,
  context,
}: InspectionListProps): ReactElement {
  const { t } = useTranslation();
  const { currentDate, locale, timezone } = context;
  const { dates } = month.grid;
  const paging = useDayPages(dates, currentDate);
  const listRef = useRef<FlashListRef<InspectionRow>>(null);
  const lastSyncedAt = useAppSelector(
    state => selectSyncStatus(state).lastSyncedAt,
  );
  const [selection, setSelection] = useState<RecordSelection | null>(null);

  const lastSyncDate =
    lastSyncedAt && getLocalDate(Date.parse(lastSyncedAt), timezone);
  const hasUnsyncedDays = dates.some(
    date =>
      date <= currentDate && (lastSyncDate === null || date > lastSyncDate),
  );
  const rows = useMemo(
    () => listInspectionRows(month, hasUnsyncedDays, locale, t),
    [hasUnsyncedDays, locale, month, t],
  );
  const stickyIndexes = useMemo(
    () =>
      rows.flatMap(({ kind }, index) =>
        kind === 'days' || kind === 'sectionTitle' ? index : [],
      ),
    [rows],
  );

  function scrollToOutOfRange(): void {
    const index = rows.findIndex(({ kind }) => kind === 'sectionTitle');
    listRef.current?.scrollToIndex({ index, animated: true });
  }

  function renderRow(row: InspectionRow): ReactElement {
    switch (row.kind) {
      case 'heading':
        return (
          <InspectionHeading
            restaurant={month.restaurant}
            outOfRangeCount={month.outOfRangeEntries.length}
            onShowOutOfRange={scrollToOutOfRange}
          />
        );
      case 'days':
        return (
          <DayHeader dates={dates} paging={paging} currentDate={currentDate} />
        );
      case 'gridTitle':
      case 'sectionTitle':
        return <SectionTitle title={row.text} />;
      case 'gridRow':
        return (
          <GridRow
            row={row.gridRow}
            page={paging.page}
            context={context}
            lastSyncDate={lastSyncDate}
            onSelect={setSelection}
          />
        );
      case 'legend':
        return <GridLegend />;
      case 'entry': {
        const { entityType, id, date } = row.entry;
        return (
          <EntryCard
            entry={row.entry}
            context={context}
            isDateVisible
            onPress={() =>
              setSelection({
                kind: 'entry',
                date,
                entryKey: { entityType, id },
              })
            }
          />
        );
      }
      case 'emptyText':
        return <Text color="textSecondary">{row.text}</Text>;
      case 'references':
        return <ReferenceList />;
    }
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.kind}
        renderItem={({ item }) => (
          <View style={styles.row}>{renderRow(item)}</View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        stickyHeaderIndices={stickyIndexes}
        contentContainerStyle={styles.content}
      />
      {selection && (
        <RecordsSheet
          selection={selection}
          grid={month.grid}
          lastSyncDate={lastSyncDate}
          context={context}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: sizes.gutter },
  // The background hides the rows that scroll under a sticky one.
  row: {
    paddingHorizontal: sizes.gutter,
    paddingBottom: spacing.sm,
    backgroundColor: colors.surface,
  },
});
