import { requestAccountDeletion } from '../api/account';
import { hasErrorCode, isUnanswered } from '../api/RequestError';
import type { Session } from './createSession';

/**
 * Returns a function that resolves once the server has deleted the account of `session`.
 * A deletion ends the session, so `session_expired` after an unanswered request confirms it.
 */
export function createAccountDeleter(): (session: Session) => Promise<void> {
  let unansweredSession: Session | null = null;

  async function sendDeletion(session: Session): Promise<void> {
    // Fails if the session has already ended, which must not pass for a deletion.
    await session.refreshTokens();
    try {
      await requestAccountDeletion(session.accountClient);
    } catch (error) {
      if (isUnanswered(error)) {
        unansweredSession = session;
        // Throws `session_expired` if only the response was lost.
        await session.refreshTokens();
      }
      throw error;
    }
  }

  return async function deleteAccount(session) {
    try {
      await sendDeletion(session);
    } catch (error) {
      const isDeleted =
        session === unansweredSession && hasErrorCode(error, 'session_expired');
      if (!isDeleted) {
        throw error;
      }
    }
  };
}
