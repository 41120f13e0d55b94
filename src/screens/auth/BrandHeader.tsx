import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';

export function BrandHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Logo />
      <Text variant="display">Frimas</Text>
      <View style={styles.tagline}>
        <Text variant="captionStrong" color="primaryDark" align="center">
          {t('auth.signIn.tagline')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  tagline: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.md,
    backgroundColor: colors.primaryTint,
  },
});
