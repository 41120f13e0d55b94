import type { ComponentProps, ReactElement } from 'react';
import { useAsyncAction } from '../store/useAsyncAction';
import { Dialog } from './Dialog';
import { FailureBanner } from './FailureBanner';
import { useToast } from './Toast';

interface ActionDialogProps extends Omit<
  ComponentProps<typeof Dialog>,
  'isVisible' | 'isLoading' | 'onConfirm' | 'onCancel'
> {
  runAction: () => Promise<unknown>;
  successMessage: string;
  onClose: () => void;
}

/** Calls `runAction` on confirmation. It closes after a success, and shows a failure in place. */
export function ActionDialog({
  runAction,
  successMessage,
  onClose,
  children,
  ...dialogProps
}: ActionDialogProps): ReactElement {
  const showToast = useToast();
  const action = useAsyncAction(async () => {
    await runAction();
    showToast(successMessage);
    onClose();
  });

  function handleCancel(): void {
    // Closing would not abort the action, and would hide its failure.
    if (!action.isPending) {
      onClose();
    }
  }

  return (
    <Dialog
      {...dialogProps}
      isLoading={action.isPending}
      onConfirm={action.run}
      onCancel={handleCancel}
    >
      {children}
      <FailureBanner failure={action.failure} />
    </Dialog>
  );
}
