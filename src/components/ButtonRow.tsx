import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme/layout';

interface ButtonRowProps {
  /** At the default font size, the buttons never stack: the labels after the first wrap instead. */
  isSingleRow?: boolean;
  children: ReactNode;
}

/** Buttons side by side. They stack when their labels do not fit on one line. */
export function ButtonRow({
  isSingleRow = false,
  children,
}: ButtonRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const canStack = !isSingleRow || fontScale > 1;
  return (
    <View style={[styles.row, canStack && styles.wrappingRow]}>
      {Children.map(children, (button, index) =>
        button ? (
          <View style={[styles.cell, index > 0 && styles.shrinkingCell]}>
            {button}
          </View>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  wrappingRow: { flexWrap: 'wrap' },
  cell: { flexGrow: 1, maxWidth: '100%' },
  shrinkingCell: { flexShrink: 1 },
});
