import type { Connectivity } from '../../src/services/DeviceServices';
import { createEmitter } from './emitter';

export interface FakeConnectivity extends Connectivity {
  /** Sets only the flag. `FaultyNetwork` decides whether requests succeed. */
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const emitter = createEmitter<boolean>();
  let isOnline = true;
  return {
    subscribe(listener) {
      listener(isOnline);
      return emitter.subscribe(listener);
    },
    setOnline(value) {
      isOnline = value;
      emitter.emit(value);
    },
  };
}
