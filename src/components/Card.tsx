import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../theme/colors';
import { radii, shadows, spacing } from '../theme/layout';
import { Touchable } from './Touchable';

interface CardProps {
  onPress?: () => void;
  /** Replaces the text of a pressable card for screen readers. */
  accessibilityLabel?: string;
  /** Actions under a rule, outside the pressable area. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  onPress,
  accessibilityLabel,
  footer,
  style,
  children,
}: CardProps): ReactElement {
  return (
    <View style={[styles.card, style]}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          style={styles.content}
        >
          {children}
        </Touchable>
      ) : (
        <View style={styles.content}>{children}</View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    backgroundColor: colors.surface,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  content: { gap: spacing.md, padding: spacing.lg },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
