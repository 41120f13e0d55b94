import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/layout';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionTitle({
  title,
  trailing,
}: SectionTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
  title: { flex: 1 },
});
