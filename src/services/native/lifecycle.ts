import { AppState } from 'react-native';
import type { AppLifecycle } from '../DeviceServices';
import { registerBackgroundTask } from './backgroundFetch';

// iOS's `inactive` state, under a system dialog or the app switcher, does not leave the foreground.
export const lifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
  registerBackgroundTask,
};
