import { renderAsync, userEvent } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../../App';
import type { DeviceServices } from '../services/DeviceServices';

// Jest has no native view to measure, so the app's provider inherits these.
const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 360, height: 640 },
  insets: { top: 24, right: 0, bottom: 16, left: 0 },
};

/** Renders the whole app on the services of a test device, in French, and returns the user who operates it. */
export async function renderApp({ services }: { services: DeviceServices }) {
  await renderAsync(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  return userEvent.setup();
}

export type TestUser = Awaited<ReturnType<typeof renderApp>>;
