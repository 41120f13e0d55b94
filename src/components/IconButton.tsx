import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, type ColorName } from '../theme/colors';
import { sizes } from '../theme/layout';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  backgroundColor?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  backgroundColor = 'transparent',
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[backgroundColor] }]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
