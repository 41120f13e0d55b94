import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';

interface DishOrderRowProps {
  name: string;
  index: number;
  isLast: boolean;
  onMove: (targetIndex: number) => void;
}

export function DishOrderRow({
  name,
  index,
  isLast,
  onMove,
}: DishOrderRowProps): ReactElement {
  const { t } = useTranslation();
  const moves = [
    {
      icon: 'push-outline',
      label: t('menu.order.moveToTop', { name }),
      targetIndex: 0,
      isDisabled: index === 0,
    },
    {
      icon: 'chevron-up',
      label: t('menu.order.moveUp', { name }),
      targetIndex: index - 1,
      isDisabled: index === 0,
    },
    {
      icon: 'chevron-down',
      label: t('menu.order.moveDown', { name }),
      targetIndex: index + 1,
      isDisabled: isLast,
    },
  ] as const;

  return (
    <View style={styles.row}>
      <Text variant="bodyStrong" style={styles.name}>
        {name}
      </Text>
      {moves.map(({ targetIndex, ...buttonProps }) => (
        <IconButton
          key={buttonProps.icon}
          {...buttonProps}
          color={buttonProps.isDisabled ? 'border' : 'primary'}
          onPress={() => onMove(targetIndex)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: sizes.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  name: { flex: 1 },
});
