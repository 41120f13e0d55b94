import type { Appliance } from '@frimas/domain/records/appliance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DestructiveButton } from '../../components/DestructiveButton';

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
    <DestructiveButton
      label={t('appliances.archive.action')}
      icon="archive-outline"
      dialog={{
        title: t('appliances.archive.title', { name: appliance.name }),
        message: t('appliances.archive.message'),
        confirmLabel: t('appliances.archive.confirm'),
      }}
      onConfirm={() => onChange(true)}
    />
  );
}
