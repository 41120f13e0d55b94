import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/layout';

interface PersonHeadingProps {
  name: string;
  detail: string | null;
  trailing?: ReactNode;
}

export function PersonHeading({
  name,
  detail,
  trailing,
}: PersonHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <Avatar name={name} isLarge />
      <View style={styles.labels}>
        <Text variant="title">{name}</Text>
        {detail !== null && (
          <Text variant="detail" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
