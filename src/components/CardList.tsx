import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { describeFailure } from '../i18n/describeFailure';
import { getFailure } from '../store/failure';
import { useSyncNowMutation } from '../store/syncApi';
import { colors } from '../theme/colors';
import { sizes, spacing } from '../theme/layout';
import { useToast } from './Toast';

interface CardListProps<Row> {
  rows: Row[];
  getRowKey: (row: Row) => string;
  renderRow: (row: Row) => ReactNode;
  header?: ReactElement;
  onEndReached?: () => void;
}

/** A list that syncs on pull to refresh. Views are recycled among rows of the same `kind`. */
export function CardList<Row extends { kind: string }>({
  rows,
  getRowKey,
  renderRow,
  header,
  onEndReached,
}: CardListProps<Row>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [syncNow, { isLoading: isSyncing }] = useSyncNowMutation();

  async function handleRefresh(): Promise<void> {
    const { error } = await syncNow();
    if (error) {
      showToast(describeFailure(getFailure(error), t), 'danger');
    }
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={getRowKey}
      getItemType={row => row.kind}
      renderItem={({ item }) => (
        <View style={styles.row}>{renderRow(item)}</View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.row}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // The default would scroll after a row that moves to another section.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl
          refreshing={isSyncing}
          onRefresh={handleRefresh}
          colors={[colors.accent]}
          tintColor={colors.accent}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: sizes.gutter },
  row: { gap: spacing.sm, paddingBottom: spacing.sm },
});
