import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  isLarge?: boolean;
}

function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/)
    .filter((_word, index, words) => index === 0 || index === words.length - 1)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, isLarge = false }: AvatarProps): ReactElement {
  return (
    <View aria-hidden style={[styles.avatar, isLarge && styles.large]}>
      <Text
        variant={isLarge ? 'heading' : 'bodyStrong'}
        color="primaryDark"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    height: 44,
    borderRadius: 22,
    backgroundColor: colors.primaryTint,
  },
  large: {
    width: 68,
    height: 68,
    borderRadius: 34,
    borderWidth: 3,
    borderColor: colors.accent,
  },
});
