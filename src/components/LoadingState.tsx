import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '../theme/colors';
import { spacing } from '../theme/layout';

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      accessible
      // Unlike `View`, this component ignores `aria-label` on a phone.
      accessibilityLabel={t('common.loading')}
      size="large"
      color={colors.accent}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: spacing.xxl },
});
