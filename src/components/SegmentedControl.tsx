import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { radii, shadows, sizes, spacing } from '../theme/layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="detailStrong"
              color={isSelected ? 'primary' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.md,
    backgroundColor: colors.divider,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: 10,
  },
  selected: { ...shadows.card, backgroundColor: colors.surface },
});
