import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacities } from '../theme/layout';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the button role and the theme's pressed and disabled opacities. */
export function Touchable({
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
