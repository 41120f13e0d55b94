import { compareNames } from '../format/compareNames';
import { foldText } from '../format/foldText';
import type { Member } from '../records/member';

/** Returns the active members, sorted by name. */
export function listActiveMembers(members: readonly Member[]): Member[] {
  return members
    .filter(member => member.active)
    .sort((first, second) =>
      compareNames(first.displayName, second.displayName),
    );
}

/** Returns the members that a shared device offers as authors, sorted by name. */
export function listNameOnlyMembers(members: readonly Member[]): Member[] {
  return listActiveMembers(members).filter(member => member.isNameOnly);
}

/** Ignores members with an account, who need a name-only member of their own to log on a shared device. */
export function isDuplicateName(
  members: readonly Member[],
  displayName: string,
): boolean {
  return listNameOnlyMembers(members).some(
    member => foldText(member.displayName) === foldText(displayName),
  );
}

export function isLastOwner(
  members: readonly Member[],
  memberId: string,
): boolean {
  const owners = listActiveMembers(members).filter(
    member => member.role === 'owner',
  );
  return owners.length === 1 && owners[0]?.id === memberId;
}
