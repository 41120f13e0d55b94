import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { colors, type ColorName } from '../theme/colors';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: screen readers skip it, so its parent carries the label. */
export function Icon({
  name,
  size = 24,
  color = 'text',
}: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
