import type { ReactElement } from 'react';
import { ApplianceEditScreen } from '../screens/appliances/ApplianceEditScreen';
import { CodeEntryScreen } from '../screens/auth/CodeEntryScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { PdfPreviewScreen } from '../screens/export/PdfPreviewScreen';
import { LogReadingScreen } from '../screens/readings/LogReadingScreen';
import { InitialPullScreen } from '../screens/sync/InitialPullScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { useAppSelector } from '../store/hooks';
import { selectIsOwner, selectSessionStatus } from '../store/sessionSlice';
import { selectIsInitialPullComplete } from '../store/syncSlice';
import { MainTabs } from './MainTabs';
import { Stack, STACK_SCREEN_OPTIONS } from './stack';

/** A partial pull would show completed readings as overdue, so the tabs wait for the last page. */
function TabsScreen(): ReactElement {
  const isInitialPullComplete = useAppSelector(selectIsInitialPullComplete);
  return isInitialPullComplete ? <MainTabs /> : <InitialPullScreen />;
}

export function SignedInStack(): ReactElement {
  const isOwner = useAppSelector(selectIsOwner);
  const status = useAppSelector(selectSessionStatus);
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabsScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="PdfPreview" component={PdfPreviewScreen} />
      <Stack.Screen name="LogReading" component={LogReadingScreen} />
      {isOwner && (
        <Stack.Screen name="ApplianceEdit" component={ApplianceEditScreen} />
      )}
      {status === 'sessionExpired' && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
