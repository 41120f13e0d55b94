import { isLastOwner } from '@frimas/domain/members/memberLists';
import { useAppSelector } from '../../store/hooks';
import { useListMembersQuery } from '../../store/recordsApi';
import { selectSessionStatus, selectUser } from '../../store/sessionSlice';

/** Returns whether the signed-in user is the restaurant's only owner, or `undefined` until it is known. */
export function useIsLastOwner(): boolean | undefined {
  const user = useAppSelector(selectUser);
  const status = useAppSelector(selectSessionStatus);
  const { data: members } = useListMembersQuery();
  // After a revocation the stored members are stale, since no pull succeeds.
  if (!user || status === 'membershipRevoked') {
    return false;
  }
  return members && isLastOwner(members, user.id);
}
