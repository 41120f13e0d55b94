import type { Member, Role } from '@frimas/domain/records/member';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionDialog } from '../../components/ActionDialog';
import { Button } from '../../components/Button';
import { useChangeRoleMutation } from '../../store/teamApi';

interface ChangeRoleButtonProps {
  member: Member;
  isDisabled: boolean;
}

export function ChangeRoleButton({
  member,
  isDisabled,
}: ChangeRoleButtonProps): ReactElement {
  const { t } = useTranslation();
  const [changeRole] = useChangeRoleMutation();
  // Held in state, so that a pull cannot reverse the meaning of an open dialog.
  const [requestedRole, setRequestedRole] = useState<Role | null>(null);
  const otherRole = member.role === 'owner' ? 'staff' : 'owner';
  const name = member.displayName;

  return (
    <>
      <Button
        variant="secondary"
        label={t(`team.roleChange.${otherRole}.action`)}
        isDisabled={isDisabled}
        onPress={() => setRequestedRole(otherRole)}
      />
      {requestedRole && (
        <ActionDialog
          icon="shield-checkmark-outline"
          title={t(`team.roleChange.${requestedRole}.title`, { name })}
          message={t(`team.roleChange.${requestedRole}.message`)}
          confirmLabel={t('common.confirm')}
          successMessage={t(`team.roleChange.${requestedRole}.done`, { name })}
          runAction={() =>
            changeRole({ memberId: member.id, role: requestedRole }).unwrap()
          }
          onClose={() => setRequestedRole(null)}
        />
      )}
    </>
  );
}
