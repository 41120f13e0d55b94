import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../theme/colors';

const CRYSTAL_ARM_ANGLES = [-32, -90, -148];

interface LogoProps {
  size?: number;
}

/** Half a frost crystal joined to a thermometer. */
export function Logo({ size = 100 }: LogoProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={22} fill={colors.accent} />
      <G
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {CRYSTAL_ARM_ANGLES.map(angle => (
          <Path
            key={angle}
            d="M47 50V20M40.5 25l6.5 7 6.5-7"
            transform={`rotate(${angle} 47 50)`}
          />
        ))}
        <Path d="M60.5 58V27.5a7.5 7.5 0 0 1 15 0V58a12.5 12.5 0 1 1-15 0Z" />
        <Path d="M68 68V42" />
      </G>
      <Circle cx={68} cy={68} r={6} fill={colors.onPrimary} />
    </Svg>
  );
}
