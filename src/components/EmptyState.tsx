import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { spacing } from '../theme/layout';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={60} color="accent" />
      </View>
      <Text role="heading" variant="section" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.button} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 400,
    padding: spacing.lg,
  },
  iconCircle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 112,
    height: 112,
    marginBottom: spacing.md,
    borderRadius: 56,
    backgroundColor: colors.primaryTint,
  },
  button: { marginTop: spacing.lg },
});
