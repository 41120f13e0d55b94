import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionDialog } from '../../components/ActionDialog';
import { Button } from '../../components/Button';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/syncSlice';
import { useRotateInviteCodeMutation } from '../../store/teamApi';

export function RotateCodeButton(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const [rotateInviteCode] = useRotateInviteCodeMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        isCompact
        variant="text"
        icon="refresh-outline"
        label={t('team.rotation.action')}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ActionDialog
          icon="key-outline"
          title={t('team.rotation.title')}
          message={t('team.rotation.message')}
          confirmLabel={t('team.rotation.confirm')}
          successMessage={t('team.rotation.done')}
          runAction={() => rotateInviteCode().unwrap()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
