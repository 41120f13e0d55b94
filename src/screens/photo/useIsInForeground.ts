import { useSyncExternalStore } from 'react';
import { useServices } from '../../context/ServicesContext';

export function useIsInForeground(): boolean {
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.isInForeground);
}
