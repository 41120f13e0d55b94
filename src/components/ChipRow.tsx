import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/layout';

interface ChipRowProps {
  /** One line that scrolls through the parent's gutter. By default the chips wrap. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Lays out chips or badges. */
export function ChipRow({
  isScrollable = false,
  children,
}: ChipRowProps): ReactElement {
  if (!isScrollable) {
    return <View style={styles.wrappingRow}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter },
  scrollContent: { gap: spacing.sm, paddingHorizontal: sizes.gutter },
});
