import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/Logo';
import { colors } from '../../theme/colors';

/** Continues the native launch screen while the database opens. */
export function SplashScreen(): ReactElement {
  return (
    <View style={styles.screen}>
      <Logo />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
});
