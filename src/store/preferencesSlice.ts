import { DEFAULT_LOCALE, type Locale } from '@frimas/domain/locale';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  DEFAULT_DEVICE_STATE,
  updateDeviceState,
  type Preferences,
} from '../database/deviceState';
import { resolveLocale } from '../i18n/resolveLocale';
import { createAppThunk } from './createAppThunk';

interface PreferencesState extends Preferences {
  systemLocale: Locale;
}

export function createPreferencesState(languageTag: string): PreferencesState {
  return {
    ...DEFAULT_DEVICE_STATE.preferences,
    systemLocale: resolveLocale(languageTag),
  };
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: createPreferencesState(DEFAULT_LOCALE),
  reducers: {
    preferencesChanged(
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) {
      Object.assign(state, payload);
    },
    preferencesReset: ({ locale, systemLocale }) => ({
      ...DEFAULT_DEVICE_STATE.preferences,
      locale,
      systemLocale,
    }),
  },
  selectors: {
    selectPreferences: (state): Preferences => state,
    selectLocale: state => state.locale ?? state.systemLocale,
  },
});

export const { preferencesChanged, preferencesReset } =
  preferencesSlice.actions;
export const { selectPreferences, selectLocale } = preferencesSlice.selectors;

export const updatePreferences = createAppThunk(
  'preferences/update',
  async (
    { database, syncScheduler },
    update: Partial<Preferences>,
    { dispatch },
  ) => {
    await updateDeviceState(database, 'preferences', update);
    dispatch(preferencesChanged(update));
    if (update.locale) {
      // A sync sends the language to the account.
      syncScheduler.requestSync();
    }
  },
);
