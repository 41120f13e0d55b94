import type { Appliance } from '@frimas/domain/records/appliance';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';

interface ArchiveButtonProps {
  appliance: Appliance;
  onChange: (archived: boolean) => void;
}

/** Archives the appliance after a confirmation, or restores an archived one. */
export function ArchiveButton({
  appliance,
  onChange,
}: ArchiveButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  if (appliance.archived) {
    return (
      <Button
        label={t('appliances.archive.restore')}
        variant="secondary"
        icon="arrow-undo-outline"
        onPress={() => onChange(false)}
      />
    );
  }
  return (
    <>
      <Button
        label={t('appliances.archive.action')}
        variant="dangerTint"
        icon="archive-outline"
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        isDestructive
        icon="archive-outline"
        title={t('appliances.archive.title', { name: appliance.name })}
        message={t('appliances.archive.message')}
        confirmLabel={t('appliances.archive.confirm')}
        onConfirm={() => {
          setIsConfirming(false);
          onChange(true);
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
