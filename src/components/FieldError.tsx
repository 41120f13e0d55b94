import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/layout';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.container}>
      <Icon name="alert-circle" size={18} color="danger" />
      <Text variant="detail" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.dangerTint,
  },
  message: { flex: 1 },
});
