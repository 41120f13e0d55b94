import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/layout';

/** Two fields side by side. */
export const fieldRowStyles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
