import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { radii, shadows, spacing } from '../theme/layout';

interface RowGroupProps {
  children: ReactNode;
}

/** A card of rows, such as `SettingsRow` and `SwitchRow`, with a rule under each. */
export function RowGroup({ children }: RowGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {Children.map(children, row =>
        row ? <View style={styles.row}>{row}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    ...shadows.card,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  // The negative margin overlaps the last row's rule with the group's border.
  row: {
    marginBottom: -1,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});
