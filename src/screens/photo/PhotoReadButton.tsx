import { formatTemperature } from '@frimas/domain/format/temperature';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useServices } from '../../context/ServicesContext';
import { useLocale } from '../../i18n/useLocale';
import { useCameraPermission } from './useCameraPermission';
import type { ReadingPhoto } from './useReadingPhoto';

function CameraDeniedButton(): ReactElement {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function openSettings(): void {
    setIsDialogVisible(false);
    systemSettings.openAppSettings();
  }

  return (
    <>
      <Button
        isCompact
        variant="text"
        icon="help-circle-outline"
        label={t('photo.denied.action')}
        onPress={() => setIsDialogVisible(true)}
      />
      <Dialog
        isVisible={isDialogVisible}
        icon="camera-outline"
        title={t('photo.denied.title')}
        message={t('photo.denied.message')}
        confirmLabel={t('photo.denied.openSettings')}
        cancelLabel={t('common.close')}
        onConfirm={openSettings}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}

/** Opens the camera, or the attached photo with its proposal. */
export function PhotoReadButton({
  photo,
}: {
  photo: ReadingPhoto;
}): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { isDenied, runWithPermission } = useCameraPermission();
  const { mediaId, readState, setStep } = photo;

  if (mediaId !== null) {
    return (
      <Button
        isCompact
        variant="secondary"
        icon="image"
        label={
          readState.status === 'proposed'
            ? t('photo.read.attachedWithValue', {
                value: formatTemperature(readState.proposal.valueC, locale),
              })
            : t('photo.read.attached')
        }
        onPress={() => setStep('review')}
      />
    );
  }
  if (isDenied) {
    return <CameraDeniedButton />;
  }
  return (
    <Button
      isCompact
      variant="neutral"
      icon="camera-outline"
      label={t('photo.read.action')}
      onPress={() => runWithPermission(() => setStep('camera'))}
    />
  );
}
