import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ToastProvider } from './src/components/Toast';
import { PreferredLocaleProvider } from './src/context/PreferredLocaleProvider';
import { RuntimeProvider } from './src/context/RuntimeProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ErrorBoundary } from './src/screens/startup/ErrorBoundary';
import type { DeviceServices } from './src/services/DeviceServices';

interface AppProps {
  services: DeviceServices;
}

export default function App({ services }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="dark-content" />
        <RuntimeProvider services={services}>
          <PreferredLocaleProvider>
            <ErrorBoundary crashReporter={services.crashReporter}>
              <ToastProvider>
                <RootNavigator />
              </ToastProvider>
            </ErrorBoundary>
          </PreferredLocaleProvider>
        </RuntimeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
