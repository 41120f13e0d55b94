import { StyleSheet } from 'react-native';

/** Shared by the day header and the rows, so that their columns align. */
export const gridStyles = StyleSheet.create({
  columns: { flexDirection: 'row', marginHorizontal: -1 },
  column: { flex: 1, paddingHorizontal: 1 },
});
