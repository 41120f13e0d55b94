import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { FailureBanner } from '../../components/FailureBanner';
import type { SignInResult } from '../../session/createAccountManager';
import { useAppDispatch } from '../../store/hooks';
import { cancelSignIn, confirmSignIn } from '../../store/sessionActions';
import { useAsyncAction } from '../../store/useAsyncAction';

interface SignInConfirmation {
  confirmationDialog: ReactElement;
  handleSignInResult: (result: SignInResult) => void;
}

/** Asks for confirmation when a sign-in would discard the queued records of another account or restaurant. */
export function useSignInConfirmation(
  onCancel?: () => void,
): SignInConfirmation {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [queuedCount, setQueuedCount] = useState(0);
  const confirmation = useAsyncAction(() => dispatch(confirmSignIn()).unwrap());

  function handleSignInResult(result: SignInResult): void {
    if (result.outcome === 'needsConfirmation') {
      setQueuedCount(result.queuedCount);
    }
  }

  function handleCancel(): void {
    dispatch(cancelSignIn());
    setQueuedCount(0);
    onCancel?.();
  }

  const confirmationDialog = (
    <Dialog
      isVisible={queuedCount > 0}
      isDestructive
      icon="warning-outline"
      title={t('auth.switchAccount.title')}
      message={t('auth.switchAccount.message', { count: queuedCount })}
      confirmLabel={t('auth.switchAccount.confirm')}
      isLoading={confirmation.isPending}
      onConfirm={confirmation.run}
      onCancel={handleCancel}
    >
      <FailureBanner failure={confirmation.failure} />
    </Dialog>
  );

  return { confirmationDialog, handleSignInResult };
}
