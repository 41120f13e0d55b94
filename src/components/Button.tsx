import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, type ColorName } from '../theme/colors';
import { radii, shadows, sizes, spacing } from '../theme/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant =
  'primary' | 'secondary' | 'neutral' | 'text' | 'danger' | 'dangerTint';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'primary',
  neutral: 'text',
  text: 'primary',
  danger: 'onPrimary',
  dangerTint: 'danger',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** The 48 px size, for use inside a card or a row. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        variantStyles[variant],
        isCompact && styles.compact,
        variant === 'primary' && !isCompact && shadows.primary,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[labelColor]} />
      ) : (
        <>
          {icon && <Icon name={icon} size={20} color={labelColor} />}
          <Text
            variant={isCompact ? 'detailStrong' : 'bodyStrong'}
            color={labelColor}
            align="center"
            // Larger labels wrap, and a footer of two buttons then fills the space above the keyboard.
            maxFontSizeMultiplier={1.4}
            style={styles.label}
          >
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.primaryTouchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1 },
});

const variantStyles = StyleSheet.create({
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  neutral: { backgroundColor: colors.divider },
  text: { minHeight: sizes.touchTarget },
  danger: { backgroundColor: colors.danger },
  dangerTint: { backgroundColor: colors.dangerTint },
});
