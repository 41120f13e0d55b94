import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { FailureBanner } from '../../components/FailureBanner';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/sessionActions';
import { useAsyncAction } from '../../store/useAsyncAction';
import { useQueuedCount } from '../sync/useQueuedCount';

interface SignOutButtonProps {
  variant: 'dangerTint' | 'text';
}

/** Signs out after a confirmation that states how many queued records would be discarded. */
export function SignOutButton({ variant }: SignOutButtonProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const queuedCount = useQueuedCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOutAction = useAsyncAction(() => dispatch(signOut()).unwrap());

  return (
    <>
      <Button
        variant={variant}
        icon="log-out-outline"
        label={t('auth.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && queuedCount !== undefined && (
        <Dialog
          isDestructive
          icon={queuedCount > 0 ? 'warning-outline' : 'log-out-outline'}
          title={t('auth.signOut.title')}
          message={
            queuedCount > 0
              ? t('auth.signOut.unsynced', { count: queuedCount })
              : t('auth.signOut.message')
          }
          confirmLabel={t(
            queuedCount > 0
              ? 'auth.signOut.confirmDiscard'
              : 'auth.signOut.action',
          )}
          isLoading={signOutAction.isPending}
          onConfirm={signOutAction.run}
          onCancel={() => setIsConfirming(false)}
        >
          <FailureBanner failure={signOutAction.failure} />
        </Dialog>
      )}
    </>
  );
}
