import type { Member } from '@frimas/domain/records/member';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionDialog } from '../../components/ActionDialog';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useStackNavigation } from '../../navigation/stack';
import { useRemoveMemberMutation } from '../../store/teamApi';
import { useMemberDetails } from './useMemberDetails';

function UnsentRecordsBanner({ memberId }: { memberId: string }): ReactElement {
  const { t } = useTranslation();
  const { lastSyncText } = useMemberDetails(memberId);
  return (
    <Banner
      tone="warning"
      title={t('team.member.lastSync', { time: lastSyncText })}
      message={t('team.removal.unsent')}
    />
  );
}

interface RemoveMemberButtonProps {
  member: Member;
  isDisabled: boolean;
}

export function RemoveMemberButton({
  member,
  isDisabled,
}: RemoveMemberButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [removeMember] = useRemoveMemberMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, displayName: name, isNameOnly } = member;

  async function runRemoval(): Promise<void> {
    await removeMember(id).unwrap();
    navigation.goBack();
  }

  return (
    <>
      <Button
        variant="dangerTint"
        icon="person-remove-outline"
        label={t('team.removal.action')}
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ActionDialog
          isDestructive
          title={t('team.removal.title', { name })}
          message={t(
            isNameOnly
              ? 'team.removal.nameOnlyMessage'
              : 'team.removal.message',
          )}
          confirmLabel={t('team.removal.confirm')}
          successMessage={t('team.removal.done', { name })}
          runAction={runRemoval}
          onClose={() => setIsConfirming(false)}
        >
          {!isNameOnly && <UnsentRecordsBanner memberId={id} />}
        </ActionDialog>
      )}
    </>
  );
}
