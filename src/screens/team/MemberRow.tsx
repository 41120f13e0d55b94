import type { Member } from '@frimas/domain/records/member';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { RowLabels } from '../../components/RowLabels';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../navigation/stack';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';
import { listRow } from '../../theme/layout';

export function MemberRow({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isCurrentUser = useAppSelector(selectUser)?.id === member.id;
  const name = isCurrentUser
    ? t('team.currentUser', { name: member.displayName })
    : member.displayName;
  const role = member.isNameOnly ? null : t(`settings.roles.${member.role}`);

  return (
    <Touchable
      aria-label={role ? `${name}, ${role}` : name}
      onPress={() => navigation.navigate('Member', { memberId: member.id })}
      style={listRow}
    >
      <Avatar name={member.displayName} />
      <RowLabels title={name} detail={role} />
      <Icon name="chevron-forward" size={20} color="controlOutline" />
    </Touchable>
  );
}
