import { INVITE_CODE_LENGTH } from '@frimas/domain/api/restaurants';
import { randomInt } from 'node:crypto';
import type { DatabaseTransaction } from '../database/createDatabase';
import { allocateChangeNumbers } from '../sync/changeNumbers';

/** Omits 0, 1, I, L and O, which are easily confused. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function generateRandomCode(length: number): string {
  return Array.from(
    { length },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
}

/** Returns the new code. The caller holds the restaurant's lock. */
export async function rotateInviteCode(
  transaction: DatabaseTransaction,
  restaurantId: string,
): Promise<string> {
  const inviteCode = generateRandomCode(INVITE_CODE_LENGTH);
  const changeNumber = await allocateChangeNumbers(transaction, restaurantId);
  await transaction
    .updateTable('restaurants')
    .set({ inviteCode, changeNumber })
    .where('id', '=', restaurantId)
    .execute();
  return inviteCode;
}
