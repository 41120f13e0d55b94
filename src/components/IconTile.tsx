import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, tones, type Tone } from '../theme/colors';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 50,
}: IconTileProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Icon
        name={icon}
        size={size / 2}
        color={tone === 'primary' ? 'accent' : foreground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
});
