import type { EntryDetail } from '@frimas/domain/history/describeEntry';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';

/** A value that does not fit beside its label wraps under it. */
export function DetailList({
  details,
}: {
  details: EntryDetail[];
}): ReactElement {
  return (
    <View style={styles.list}>
      {details.map(({ label, value }, index) => (
        <View key={index} accessible style={styles.row}>
          <Text variant="detail" color="textSecondary">
            {label}
          </Text>
          <Text variant="label" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  value: { maxWidth: '100%' },
});
