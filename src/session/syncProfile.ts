import { patchAccount } from '../api/account';
import { throwIfAborted } from '../api/RequestError';
import { readDeviceState } from '../database/deviceState';
import { findRecord } from '../database/records';
import { resolveLocale } from '../i18n/resolveLocale';
import type { SyncContext } from '../sync/SyncContext';
import type { AccountManager } from './createAccountManager';

async function applyPulledProfile(
  { database, actor, signal }: SyncContext,
  accountManager: AccountManager,
): Promise<void> {
  const member = await findRecord(database, 'member', actor.userId);
  throwIfAborted(signal);
  const { user } = accountManager.getAccount();
  if (
    member &&
    (member.role !== user?.role || member.displayName !== user.displayName)
  ) {
    await accountManager.updateProfile({
      role: member.role,
      displayName: member.displayName,
    });
  }
}

/** `user.locale` is the last value that this device sent or received, so two devices never overwrite each other in a loop. */
async function pushLocale(
  { services, database, client, signal }: SyncContext,
  accountManager: AccountManager,
): Promise<void> {
  const preferences = await readDeviceState(database, 'preferences');
  const locale =
    preferences.locale ?? resolveLocale(services.deviceInfo.languageTag);
  if (locale !== accountManager.getAccount().user?.locale) {
    await patchAccount(client, { locale });
    throwIfAborted(signal);
    await accountManager.updateProfile({ locale });
  }
}

/** Copies the pulled role and name to the session, and sends the device's language, in which the server writes e-mail. */
export async function syncProfile(
  context: SyncContext,
  accountManager: AccountManager,
): Promise<void> {
  await applyPulledProfile(context, accountManager);
  await pushLocale(context, accountManager);
}
