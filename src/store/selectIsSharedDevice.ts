import type { RootState } from './createStore';
import { selectPreferences } from './preferencesSlice';
import { selectIsOwner } from './sessionSlice';

/** The preference applies to staff accounts only, so a promotion suspends it. */
export function selectIsSharedDevice(state: RootState): boolean {
  return selectPreferences(state).isSharedDevice && !selectIsOwner(state);
}
