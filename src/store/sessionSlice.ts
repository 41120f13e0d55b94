import type { User } from '@frimas/domain/api/auth';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '../database/deviceState';

/** With `sessionExpired` and `membershipRevoked`, the user, the records and the outbox are still on the device. */
type SessionStatus =
  | 'loading'
  | 'loadFailed'
  | 'signedOut'
  | 'needsRestaurant'
  | 'signedIn'
  | 'sessionExpired'
  | 'membershipRevoked';

interface SessionState {
  status: SessionStatus;
  user: User | null;
}

function getSessionStatus({ user, accessError }: Account): SessionStatus {
  if (user?.restaurantId) {
    return accessError ?? 'signedIn';
  }
  return user && accessError !== 'sessionExpired'
    ? 'needsRestaurant'
    : 'signedOut';
}

const initialState: SessionState = { status: 'loading', user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    accountChanged: (_state, { payload }: PayloadAction<Account>) => ({
      status: getSessionStatus(payload),
      user: payload.user,
    }),
    loadFailed(state) {
      state.status = 'loadFailed';
    },
  },
  selectors: {
    selectSessionStatus: state => state.status,
    selectUser: state => state.user,
    selectIsOwner: state => state.user?.role === 'owner',
  },
});

export const { accountChanged, loadFailed } = sessionSlice.actions;
export const { selectSessionStatus, selectUser, selectIsOwner } =
  sessionSlice.selectors;
