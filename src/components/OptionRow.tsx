import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { listRow, radii, spacing } from '../theme/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SELECTED_ICONS = {
  radio: 'checkmark-circle',
  checkbox: 'checkbox',
} as const;
const UNSELECTED_ICONS = {
  radio: 'ellipse-outline',
  checkbox: 'square-outline',
} as const;

interface OptionRowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  detail,
  icon,
  role = 'radio',
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selected]}
    >
      {icon && (
        <Icon name={icon} color={isSelected ? 'accent' : 'textSecondary'} />
      )}
      <View style={styles.labels}>
        <Text variant={isSelected ? 'bodyStrong' : 'body'}>{label}</Text>
        {detail ? (
          <Text variant="detail" color="textSecondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {isSelected ? (
        <Icon name={SELECTED_ICONS[role]} color="accent" />
      ) : (
        <Icon name={UNSELECTED_ICONS[role]} color="controlOutline" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...listRow,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.primaryTint },
  labels: { flex: 1 },
});
