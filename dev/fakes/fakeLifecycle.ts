import type { AppLifecycle } from '../../src/services/DeviceServices';
import { createEmitter } from './emitter';

export interface FakeLifecycle extends AppLifecycle {
  setForeground(isInForeground: boolean): void;
  /** Runs the registered task, as the OS would. */
  runBackgroundTask(): Promise<void>;
}

export function createFakeLifecycle(): FakeLifecycle {
  const emitter = createEmitter<boolean>();
  let isInForeground = true;
  let backgroundTask: (() => Promise<void>) | null = null;
  return {
    isInForeground: () => isInForeground,
    subscribe: emitter.subscribe,
    async registerBackgroundTask(task) {
      backgroundTask = task;
    },
    setForeground(value) {
      isInForeground = value;
      emitter.emit(value);
    },
    runBackgroundTask: async () => backgroundTask?.(),
  };
}
