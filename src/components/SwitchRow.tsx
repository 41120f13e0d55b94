import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '../theme/colors';
import { ANIMATION_DURATION_MS, listRow, radii } from '../theme/layout';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { RowLabels } from './RowLabels';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const MAX_THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchRowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch: one large touch target and one accessibility element. */
export function SwitchRow({
  label,
  detail,
  icon,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? MAX_THUMB_OFFSET : 0, {
          duration: ANIMATION_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={listRow}
    >
      {icon && <IconTile icon={icon} size={44} />}
      <RowLabels title={label} detail={detail} />
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.controlOutline,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.surface,
  },
});
