import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncProgress } from '../database/deviceState';
import type { Failure } from './failure';

export interface SyncStatus extends Pick<
  SyncProgress,
  'isInitialPullComplete' | 'lastSyncedAt' | 'clockSkewMs'
> {
  /** The connectivity flag, corrected to `true` by a successful sync. */
  isOnline: boolean;
  isSyncing: boolean;
  /** From 0 to 1 during a pull of several pages, else `null`. */
  pullProgress: number | null;
  /** Why the last sync failed, or `null` if it succeeded. */
  failure: Failure | null;
}

const initialState: SyncStatus = {
  isOnline: true,
  isSyncing: false,
  isInitialPullComplete: false,
  pullProgress: null,
  lastSyncedAt: null,
  clockSkewMs: null,
  failure: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStatusChanged(state, { payload }: PayloadAction<Partial<SyncStatus>>) {
      Object.assign(state, payload);
    },
    syncStatusReset: ({ isOnline }) => ({ ...initialState, isOnline }),
  },
  selectors: {
    selectSyncStatus: state => state,
    selectIsOnline: state => state.isOnline,
    selectIsInitialPullComplete: state => state.isInitialPullComplete,
  },
});

export const { syncStatusChanged, syncStatusReset } = syncSlice.actions;
export const { selectSyncStatus, selectIsOnline, selectIsInitialPullComplete } =
  syncSlice.selectors;
