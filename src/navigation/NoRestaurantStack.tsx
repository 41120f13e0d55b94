import type { ReactElement } from 'react';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { MembershipRevokedScreen } from '../screens/auth/MembershipRevokedScreen';
import { RestaurantSetupScreen } from '../screens/auth/RestaurantSetupScreen';
import { useAppSelector } from '../store/hooks';
import { selectSessionStatus } from '../store/sessionSlice';
import { Stack, STACK_SCREEN_OPTIONS } from './stack';

export function NoRestaurantStack(): ReactElement {
  const status = useAppSelector(selectSessionStatus);
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      {status === 'membershipRevoked' && (
        <Stack.Screen
          name="MembershipRevoked"
          component={MembershipRevokedScreen}
        />
      )}
      <Stack.Screen name="RestaurantSetup" component={RestaurantSetupScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
