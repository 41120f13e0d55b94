import type { Member } from '../records/member';

/**
 * Returns the name that the member had when the server received a record, or the current
 * name for a pending one. `receivedAt` is used because no device's clock can change it.
 */
export function getNameAtReceipt(
  { displayName, previousNames }: Member,
  receivedAt: string | null,
): string {
  const previousName = previousNames.find(
    ({ endedAt }) => receivedAt !== null && receivedAt <= endedAt,
  );
  return previousName?.displayName ?? displayName;
}
