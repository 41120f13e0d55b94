import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface RowLabelsProps {
  title: string;
  detail?: string | null;
}

/** A title above an optional detail. It takes the remaining width of its row. */
export function RowLabels({ title, detail }: RowLabelsProps): ReactElement {
  return (
    <View style={styles.labels}>
      <Text variant="bodyStrong">{title}</Text>
      {detail ? (
        <Text variant="detail" color="textSecondary">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1 },
});
