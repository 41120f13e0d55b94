import { SIGN_IN_CODE_LENGTH } from '@frimas/domain/api/auth';
import type { Locale } from '@frimas/domain/locale';
import { randomInt } from 'node:crypto';
import { getInstant } from '../clock';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { computeKeyedHash } from './hashes';

const CODE_LIFETIME_MS = 10 * 60 * 1000;
const MAX_ATTEMPT_COUNT = 5;

interface SignInCode {
  email: string;
  code: string;
}

function hashCode(secret: string, { email, code }: SignInCode): string {
  return computeKeyedHash(secret, ['sign-in code', email, code]);
}

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
}

/** Replaces any earlier code of the same address. */
export async function storeSignInCode(
  { database, clock, configuration }: ServerDependencies,
  signInCode: SignInCode,
  locale: Locale,
): Promise<void> {
  const row = {
    email: signInCode.email,
    codeHash: hashCode(configuration.jwtSecret, signInCode),
    locale,
    attemptCount: 0,
    expiresAt: getInstant(clock, CODE_LIFETIME_MS),
  };
  await database
    .insertInto('signInCodes')
    .values(row)
    .onConflict(conflict => conflict.column('email').doUpdateSet(row))
    .execute();
}

/** Deletes the code if it matches, and returns the locale in which it was requested. */
export async function consumeSignInCode(
  { database, clock, configuration }: ServerDependencies,
  signInCode: SignInCode,
): Promise<Locale> {
  // The attempt commits before the comparison, so parallel guesses cannot exceed the limit.
  const attempt = await database
    .updateTable('signInCodes')
    .set(expression => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('email', '=', signInCode.email)
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('expiresAt', '>', getInstant(clock))
    .returning('attemptCount')
    .executeTakeFirst();
  if (!attempt) {
    throw new ApiError(
      'code_expired',
      'email has no usable code; request a new one',
    );
  }

  const match = await database
    .deleteFrom('signInCodes')
    .where('email', '=', signInCode.email)
    .where('codeHash', '=', hashCode(configuration.jwtSecret, signInCode))
    .returning('locale')
    .executeTakeFirst();
  if (!match) {
    throw new ApiError(
      'code_invalid',
      'code does not match the last one sent to email',
    );
  }
  return match.locale;
}
