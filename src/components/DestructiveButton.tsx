import { useState, type ReactElement } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';

interface DestructiveButtonProps {
  label: string;
  icon: IconName;
  dialog: { title: string; message: string; confirmLabel: string };
  onConfirm: () => void;
}

/** A button whose action runs only after a confirmation dialog. */
export function DestructiveButton({
  label,
  icon,
  dialog,
  onConfirm,
}: DestructiveButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={label}
        variant="dangerTint"
        icon={icon}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        {...dialog}
        isVisible={isConfirming}
        isDestructive
        icon={icon}
        onConfirm={() => {
          setIsConfirming(false);
          onConfirm();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
