import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { contentColumn, sizes, spacing } from '../theme/layout';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  onBack?: () => void;
  /** Usually one `IconButton`. */
  action?: ReactNode;
}

export function Header({ title, onBack, action }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.slot}>
          {onBack && (
            <IconButton
              icon="arrow-back"
              label={t('common.back')}
              onPress={onBack}
            />
          )}
        </View>
        <Text
          role="heading"
          variant="title"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.slot}>{action}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  row: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
  },
  slot: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  title: { flex: 1 },
});
