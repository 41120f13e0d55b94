import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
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
  listRef?: RefObject<FlashListRef<Row> | null>;
}

/**
 * A list that syncs on pull to refresh, and scrolls to the top when its tab is pressed again.
 * Views are recycled among rows of the same `kind`.
 */
export function CardList<Row extends { kind: string }>({
  rows,
  getRowKey,
  renderRow,
  header,
  onEndReached,
  listRef,
}: CardListProps<Row>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [syncNow, { isLoading: isSyncing }] = useSyncNowMutation();
  const defaultListRef = useRef<FlashListRef<Row>>(null);
  const ref = listRef ?? defaultListRef;
  useScrollToTop(ref);

  async function handleRefresh(): Promise<void> {
    const { error } = await syncNow();
    if (error) {
      showToast(describeFailure(getFailure(error), t), 'danger');
    }
  }

  return (
    <FlashList
      ref={ref}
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
