import { isLastOwner } from '@frimas/domain/members/memberLists';
import type { Member } from '@frimas/domain/records/member';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { useListMembersQuery } from '../../store/recordsApi';
import { selectUser } from '../../store/sessionSlice';
import { selectIsOnline } from '../../store/syncSlice';
import { OfflineBanner } from '../account/OfflineBanner';
import { PersonHeading } from '../account/PersonHeading';
import { ChangeRoleButton } from './ChangeRoleButton';
import { RemoveMemberButton } from './RemoveMemberButton';
import { useMemberDetails } from './useMemberDetails';

function AccountDetails({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const { email, lastSyncText } = useMemberDetails(member.id);
  return (
    <>
      <PersonHeading name={member.displayName} detail={email} />
      <Badge
        icon="person-outline"
        tone="primary"
        label={t(`settings.roles.${member.role}`)}
      />
      <IconText
        icon="sync-outline"
        text={t('team.member.lastSync', { time: lastSyncText })}
      />
    </>
  );
}

export function MemberScreen({
  route,
}: StackScreenProps<'Member'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const user = useAppSelector(selectUser);
  const query = useListMembersQuery();
  const members = query.data ?? [];
  const member = members.find(({ id }) => id === route.params.memberId);
  const removedBanner = <Banner message={t('team.member.removed')} />;

  if (!member) {
    return (
      <Screen title={t('team.member.title')}>
        <QueryContent query={query}>{() => removedBanner}</QueryContent>
      </Screen>
    );
  }
  const isDisabled = !isOnline || !member.active;
  return (
    <Screen title={t('team.member.title')}>
      {member.active ? (
        <OfflineBanner message={t('team.offline')} />
      ) : (
        removedBanner
      )}
      <Card>
        {member.isNameOnly ? (
          <PersonHeading
            name={member.displayName}
            detail={t('team.member.nameOnly')}
          />
        ) : (
          <AccountDetails member={member} />
        )}
      </Card>
      {isLastOwner(members, member.id) ? (
        <Banner message={t('team.member.lastOwner')} />
      ) : (
        <>
          {!member.isNameOnly && (
            <ChangeRoleButton member={member} isDisabled={isDisabled} />
          )}
          {member.id !== user?.id && (
            <RemoveMemberButton member={member} isDisabled={isDisabled} />
          )}
        </>
      )}
    </Screen>
  );
}
