import type {
  CreateRestaurantRequest,
  JoinRestaurantRequest,
} from '@frimas/domain/api/restaurants';
import { postCodeRequest, postVerification } from '../api/auth';
import { postJoinRequest, postRestaurant } from '../api/restaurants';
import { createAppThunk } from './createAppThunk';
import { selectLocale } from './preferencesSlice';

// These are thunks because a change of account resets the query cache, which would abort a mutation.

export const requestCode = createAppThunk(
  'session/requestCode',
  ({ publicClient }, email: string, { getState }) =>
    postCodeRequest(publicClient, { email, locale: selectLocale(getState()) }),
);

export const verifyCode = createAppThunk(
  'session/verifyCode',
  async (
    { publicClient, accountManager },
    request: { email: string; code: string },
  ) => accountManager.signIn(await postVerification(publicClient, request)),
);

export const createRestaurant = createAppThunk(
  'session/createRestaurant',
  ({ accountManager }, request: CreateRestaurantRequest) =>
    accountManager.acquireMembership(client => postRestaurant(client, request)),
);

export const joinRestaurant = createAppThunk(
  'session/joinRestaurant',
  ({ accountManager }, request: JoinRestaurantRequest) =>
    accountManager.acquireMembership(client =>
      postJoinRequest(client, request),
    ),
);

export const confirmSignIn = createAppThunk(
  'session/confirmSignIn',
  ({ accountManager }) => accountManager.confirmSignIn(),
);

export const cancelSignIn = createAppThunk(
  'session/cancelSignIn',
  async ({ accountManager }) => accountManager.cancelSignIn(),
);

/** Discards queued records too: the screen asks for confirmation first. */
export const signOut = createAppThunk('session/signOut', ({ accountManager }) =>
  accountManager.signOut(),
);
