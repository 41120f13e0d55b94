import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { getRuntime } from '../runtime';
import type { DeviceServices } from '../services/DeviceServices';
import { ServicesContext } from './ServicesContext';

interface RuntimeProviderProps {
  services: DeviceServices;
  children: ReactNode;
}

/** Provides `services` and their store, and syncs for as long as it is mounted. */
export function RuntimeProvider({
  services,
  children,
}: RuntimeProviderProps): ReactElement {
  const runtime = getRuntime(services);
  useEffect(() => runtime.startApp(), [runtime]);

  return (
    <ServicesContext value={services}>
      <Provider store={runtime.store}>{children}</Provider>
    </ServicesContext>
  );
}
