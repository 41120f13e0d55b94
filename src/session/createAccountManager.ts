import type { SessionResponse, User } from '@frimas/domain/api/auth';
import type { ApiClient } from '../api/apiClient';
import { postSignOut } from '../api/auth';
import { hasErrorCode, throwIfAborted } from '../api/RequestError';
import type { Membership } from '../api/restaurants';
import { clearAccountData } from '../database/clearAccountData';
import {
  DEFAULT_DEVICE_STATE,
  readDeviceState,
  updateDeviceState,
  type Account,
} from '../database/deviceState';
import { countQueuedItems } from '../database/queueCounts';
import type { Database } from '../database/schema';
import type { DeviceServices } from '../services/DeviceServices';
import { clearDeviceContent } from './clearDeviceContent';
import { createAccountDeleter } from './createAccountDeleter';
import { createSession, type Session } from './createSession';
import {
  createCredentials,
  readCredentials,
  writeCredentials,
} from './credentials';

/** `needsConfirmation`: continuing would discard `queuedCount` records and photos of another account or restaurant. */
export type SignInResult =
  | { outcome: 'signedIn' }
  | { outcome: 'needsConfirmation'; queuedCount: number };

type ProfileUpdate = Partial<Pick<User, 'displayName' | 'locale' | 'role'>>;

/** Decides which account the device's data belongs to. */
export interface AccountManager {
  /** Reads the account from SQLite, so that opening the app needs neither the network nor the keystore. */
  loadAccount(): Promise<void>;
  getAccount(): Account;
  getSession(): Session;
  signIn(response: SessionResponse): Promise<SignInResult>;
  /** Creates or joins a restaurant through `sendRequest`, then signs in to it. */
  acquireMembership(
    sendRequest: (client: ApiClient) => Promise<Membership>,
  ): Promise<SignInResult>;
  /** Completes the sign-in that returned `needsConfirmation`, discarding the queued records. */
  confirmSignIn(): Promise<void>;
  cancelSignIn(): void;
  updateProfile(update: ProfileUpdate): Promise<void>;
  /** Deletes the restaurant's data from the device. The user stays signed in, with no restaurant. */
  clearRestaurant(): Promise<void>;
  /** Deletes the account on the server. The device keeps its data until `signOut`. */
  deleteAccount(): Promise<void>;
  signOut(): Promise<void>;
}

interface AccountManagerOptions {
  services: DeviceServices;
  database: Database;
  publicClient: ApiClient;
  onAccountChange: (account: Account) => void;
  onSessionOpen: () => void;
  onDataClear: () => void;
}

export function createAccountManager({
  services,
  database,
  publicClient,
  onAccountChange,
  onSessionOpen,
  onDataClear,
}: AccountManagerOptions): AccountManager {
  const { keystore, clock, crashReporter } = services;
  const deleteAccount = createAccountDeleter();
  let account = DEFAULT_DEVICE_STATE.account;
  let session = createAccountSession();
  let unconfirmedResponse: SessionResponse | null = null;

  function createAccountSession(): Session {
    return createSession({
      services,
      publicClient,
      user: account.user,
      async onAccessChange(accessError) {
        if (accessError !== account.accessError) {
          await updateAccount({ accessError });
        }
      },
    });
  }

  async function updateAccount(update: Partial<Account>): Promise<void> {
    const { signal } = session;
    throwIfAborted(signal);
    await updateDeviceState(database, 'account', update);
    account = { ...account, ...update };
    onAccountChange(account);
  }

  /** Runs `changeAccount` while no session is open, so that no response is stored meanwhile. */
  async function replaceSession(
    changeAccount: () => Promise<Account>,
  ): Promise<void> {
    session.close();
    try {
      account = await changeAccount();
      unconfirmedResponse = null;
    } finally {
      session = createAccountSession();
      onAccountChange(account);
      onSessionOpen();
    }
  }

  async function resetData(user: User | null): Promise<Account> {
    const newAccount = { user, accessError: null };
    await database.transaction().execute(async transaction => {
      await clearAccountData(transaction);
      await updateDeviceState(transaction, 'account', newAccount);
    });
    await clearDeviceContent(services);
    onDataClear();
    return newAccount;
  }

  function switchAccount(response: SessionResponse): Promise<void> {
    return replaceSession(async () => {
      await writeCredentials(
        keystore,
        createCredentials(response, clock.getNowMs()),
      );
      return resetData(response.user);
    });
  }

  function resumeAccount(
    response: SessionResponse,
    resumedAccount: Account,
  ): Promise<void> {
    return replaceSession(async () => {
      await writeCredentials(
        keystore,
        createCredentials(response, clock.getNowMs()),
      );
      await updateDeviceState(database, 'account', resumedAccount);
      return resumedAccount;
    });
  }

  async function signIn(response: SessionResponse): Promise<SignInResult> {
    const { user } = response;
    const storedRestaurantId =
      account.user?.id === user.id ? account.user.restaurantId : null;
    const { pendingCount, failedCount } = await countQueuedItems(database);
    const queuedCount = pendingCount + failedCount;

    if (storedRestaurantId && user.restaurantId === storedRestaurantId) {
      await resumeAccount(response, { user, accessError: null });
    } else if (queuedCount === 0) {
      await switchAccount(response);
    } else if (storedRestaurantId && user.restaurantId === null) {
      // The queue waits for this user to join the restaurant again.
      await resumeAccount(response, {
        user: account.user,
        accessError: 'membershipRevoked',
      });
    } else {
      unconfirmedResponse = response;
      return { outcome: 'needsConfirmation', queuedCount };
    }
    return { outcome: 'signedIn' };
  }

  return {
    loadAccount: () =>
      replaceSession(() => readDeviceState(database, 'account')),
    getAccount: () => account,
    getSession: () => session,
    signIn,

    async acquireMembership(sendRequest) {
      const { accountClient, getCredentials, refreshTokens } = session;
      try {
        const membership = await sendRequest(accountClient);
        const { refreshToken } = await getCredentials();
        return await signIn({ ...membership, refreshToken });
      } catch (error) {
        if (!hasErrorCode(error, 'already_member')) {
          throw error;
        }
        // An earlier attempt succeeded and its response was lost, or the user joined on another device.
        return signIn(await refreshTokens());
      }
    },

    async confirmSignIn() {
      if (unconfirmedResponse) {
        await switchAccount(unconfirmedResponse);
      }
    },

    cancelSignIn() {
      unconfirmedResponse = null;
    },

    async updateProfile(update) {
      if (account.user) {
        await updateAccount({ user: { ...account.user, ...update } });
      }
    },

    clearRestaurant: () =>
      replaceSession(() =>
        resetData(
          account.user && { ...account.user, restaurantId: null, role: null },
        ),
      ),

    deleteAccount: () => deleteAccount(session),

    signOut: () =>
      replaceSession(async () => {
        const emptyAccount = await resetData(null);
        try {
          const credentials = await readCredentials(keystore);
          if (credentials) {
            // Not awaited, so that signing out works offline. An unrevoked session expires on the server.
            postSignOut(publicClient, credentials.refreshToken).catch(() => {});
          }
        } catch (error) {
          crashReporter.reportError(error);
        }
        await keystore
          .deleteSecret()
          .catch(error => crashReporter.reportError(error));
        return emptyAccount;
      }),
  };
}
