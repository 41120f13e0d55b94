import {
  listActiveMembers,
  listNameOnlyMembers,
} from '@frimas/domain/members/memberLists';
import type { Member } from '@frimas/domain/records/member';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import {
  useGetRestaurantQuery,
  useListMembersQuery,
} from '../../store/recordsApi';
import { OfflineBanner } from '../account/OfflineBanner';
import { AddNameButton } from './AddNameButton';
import { InviteCodeCard } from './InviteCodeCard';
import { MemberRow } from './MemberRow';

interface MemberSectionProps {
  title: string;
  members: Member[];
}

function MemberSection({ title, members }: MemberSectionProps): ReactElement {
  return (
    <>
      <SectionTitle title={title} />
      {members.length > 0 && (
        <RowGroup>
          {members.map(member => (
            <MemberRow key={member.id} member={member} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: restaurant } = useGetRestaurantQuery();
  const membersQuery = useListMembersQuery();

  return (
    <Screen title={t('team.title')}>
      <OfflineBanner message={t('team.offline')} />
      {restaurant?.inviteCode ? (
        <InviteCodeCard
          restaurantName={restaurant.name}
          inviteCode={restaurant.inviteCode}
        />
      ) : null}
      <QueryContent query={membersQuery}>
        {members => (
          <>
            <MemberSection
              title={t('team.accountMembers')}
              members={listActiveMembers(members).filter(
                member => !member.isNameOnly,
              )}
            />
            <MemberSection
              title={t('team.nameOnlyMembers')}
              members={listNameOnlyMembers(members)}
            />
            <AddNameButton label={t('team.newName.action')} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
