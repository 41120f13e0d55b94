import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `radio` for one choice among several, `checkbox` for a toggle, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  icon,
  isDisabled,
}: ChipProps): ReactElement {
  const contentColor = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <Text variant="detailStrong" color={contentColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
