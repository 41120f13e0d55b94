import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, tones, type Tone } from '../theme/colors';
import { radii, spacing } from '../theme/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  icon: IconName;
  label: string;
  tone?: Tone;
}

export function Badge({
  icon,
  label,
  tone = 'neutral',
}: BadgeProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={14} color={foreground} />
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
});
