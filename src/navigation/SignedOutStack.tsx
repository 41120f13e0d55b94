import type { ReactElement } from 'react';
import { CodeEntryScreen } from '../screens/auth/CodeEntryScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { Stack, STACK_SCREEN_OPTIONS } from './stack';

export function SignedOutStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </Stack.Navigator>
  );
}
