import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useServices } from '../context/ServicesContext';
import { getRuntime } from '../runtime';
import { AppErrorScreen } from '../screens/startup/AppErrorScreen';
import { SplashScreen } from '../screens/startup/SplashScreen';
import { useAppSelector } from '../store/hooks';
import { selectSessionStatus, selectUser } from '../store/sessionSlice';
import { colors } from '../theme/colors';
import { NoRestaurantStack } from './NoRestaurantStack';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';

const STACKS_BY_STATUS = {
  signedOut: SignedOutStack,
  needsRestaurant: NoRestaurantStack,
  membershipRevoked: NoRestaurantStack,
  signedIn: SignedInStack,
  sessionExpired: SignedInStack,
};

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.danger,
  },
};

export function RootNavigator(): ReactElement {
  const services = useServices();
  const status = useAppSelector(selectSessionStatus);
  const user = useAppSelector(selectUser);

  if (status === 'loading') {
    return <SplashScreen />;
  }
  if (status === 'loadFailed') {
    return (
      <AppErrorScreen
        cause="startupFailed"
        onRetry={getRuntime(services).loadState}
      />
    );
  }

  const CurrentStack = STACKS_BY_STATUS[status];
  return (
    // The key discards the previous account's screens and navigation history.
    <NavigationContainer
      key={`${user?.id}/${user?.restaurantId}`}
      theme={NAVIGATION_THEME}
    >
      <CurrentStack />
    </NavigationContainer>
  );
}
