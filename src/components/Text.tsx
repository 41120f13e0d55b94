import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { colors, type ColorName } from '../theme/colors';
import { typography, type TextVariant } from '../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
