import { getLocalDate } from '@frimas/domain/time/zonedTime';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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
import { getDayPage } from './dayPages';
import { GridLegend } from './GridLegend';
import { GridRow } from './GridRow';
import { InspectionHeading } from './InspectionHeading';
import { listInspectionRows, type InspectionRow } from './inspectionRows';
import { RecordsSheet, type RecordSelection } from './RecordsSheet';
import { ReferenceList } from './ReferenceList';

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
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const lastSyncedAt = useAppSelector(
    state => selectSyncStatus(state).lastSyncedAt,
  );
  const [dayIndex, setDayIndex] = useState(
    Math.max(0, dates.indexOf(currentDate)),
  );
  const [selection, setSelection] = useState<RecordSelection | null>(null);

  const gridWidth = width - insets.left - insets.right - 2 * sizes.gutter;
  const page = getDayPage(dayIndex, gridWidth, fontScale);
  const lastSyncDate =
    lastSyncedAt && getLocalDate(Date.parse(lastSyncedAt), timezone);
  const rows = useMemo(
    () => listInspectionRows(month, locale, t),
    [locale, month, t],
  );
  const stickyIndexes = useMemo(
    () =>
      rows.flatMap(({ kind }, index) =>
        kind === 'days' || kind === 'sectionTitle' ? index : [],
      ),
    [rows],
  );

  function renderRow(row: InspectionRow): ReactElement {
    switch (row.kind) {
      case 'heading':
        return <InspectionHeading restaurant={month.restaurant} />;
      case 'days':
        return (
          <DayHeader
            dates={dates}
            page={page}
            currentDate={currentDate}
            onPageSelect={setDayIndex}
          />
        );
      case 'gridTitle':
      case 'sectionTitle':
        return <SectionTitle title={row.text} />;
      case 'gridRow':
        return (
          <GridRow
            row={row.gridRow}
            page={page}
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
            onPress={() => setSelection({ entityType, entryIds: [id], date })}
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
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.kind}
        renderItem={({ item }) => (
          <View style={styles.row}>{renderRow(item)}</View>
        )}
        stickyHeaderIndices={stickyIndexes}
        contentContainerStyle={styles.content}
      />
      {selection && (
        <RecordsSheet
          selection={selection}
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
