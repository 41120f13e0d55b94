import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { spacing } from '../theme/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface IconTextProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  numberOfLines?: number;
}

/** One line of detail in a card. */
export function IconText({
  icon,
  text,
  color = 'textSecondary',
  numberOfLines,
}: IconTextProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color={color} />
      <Text
        variant="label"
        color={color}
        numberOfLines={numberOfLines}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
