import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/syncSlice';
import { useListMemberDetailsQuery } from '../../store/teamApi';
import { useInstantFormatter } from '../sync/useInstantFormatter';

interface MemberDetailTexts {
  email: string | null;
  lastSyncText: string;
}

/** Requests the details again on each mount and reconnection, since a removal is decided on the sync time. */
export function useMemberDetails(memberId: string): MemberDetailTexts {
  const { t } = useTranslation();
  const formatInstant = useInstantFormatter();
  const isOnline = useAppSelector(selectIsOnline);
  const { currentData, isFetching } = useListMemberDetailsQuery(undefined, {
    skip: !isOnline,
    refetchOnMountOrArgChange: true,
  });
  const details = currentData?.find(({ id }) => id === memberId);

  if (!details) {
    return {
      email: null,
      lastSyncText: t(
        isFetching ? 'common.loading' : 'team.member.unknownSync',
      ),
    };
  }
  return {
    email: details.email,
    lastSyncText: details.lastSyncedAt
      ? formatInstant(details.lastSyncedAt)
      : t('team.member.neverSynced'),
  };
}
