import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { baseApi } from './baseApi';
import { createPreferencesState, preferencesSlice } from './preferencesSlice';
import { remindersSlice } from './remindersSlice';
import { sessionSlice } from './sessionSlice';
import type { StoreContext } from './StoreContext';
import { syncSlice } from './syncSlice';

const rootReducer = combineSlices(
  sessionSlice,
  syncSlice,
  preferencesSlice,
  remindersSlice,
  baseApi,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;

export function createStore(context: StoreContext): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState: {
      preferences: createPreferencesState(
        context.services.deviceInfo.languageTag,
      ),
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // These development checks traverse every cached query result on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
    // The default waits for an animation frame, and a background task has none.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}
