import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme/layout';

const MAX_ROW_FONT_SCALE = 1.3;

/** Fields side by side. They stack at large font sizes, where half a phone's width would clip a value. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const isRow = useWindowDimensions().fontScale <= MAX_ROW_FONT_SCALE;
  return (
    <View style={[styles.fields, isRow && styles.row]}>
      {Children.map(children, field => (
        <View style={isRow && styles.column}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { rowGap: spacing.md, columnGap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
