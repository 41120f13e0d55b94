import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { colors, type ColorName } from '../theme/colors';
import { ANIMATION_DURATION_MS } from '../theme/layout';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({
  progress,
  label,
  color = 'accent',
}: ProgressBarProps): ReactElement {
  const percentage = Math.round(progress * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%` as const, {
      duration: ANIMATION_DURATION_MS,
    }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: colors[color] }, widthStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
  fill: { height: '100%', borderRadius: 4 },
});
