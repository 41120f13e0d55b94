import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Field, type FieldProps } from '../../components/Field';
import { useServices } from '../../context/ServicesContext';
import { CameraCapture } from './CameraCapture';
import { FullScreenModal } from './FullScreenModal';
import { RecordPhoto } from './RecordPhoto';
import { useCameraPermission } from './useCameraPermission';
import { useDraftCleanup } from './useDraftCleanup';

interface PhotoFieldProps extends FieldProps {
  /** The record's `mediaId`. */
  value: string | null;
  onChange: (mediaId: string | null) => void;
}

/** Takes an uncropped photo of a document. It must stay mounted until the record is saved: unmounting deletes an unsaved photo. */
export function PhotoField({
  value,
  onChange,
  ...fieldProps
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const { isDenied, runWithPermission } = useCameraPermission();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  useDraftCleanup(value);

  function openCamera(): void {
    Keyboard.dismiss();
    runWithPermission(() => setIsCameraOpen(true));
  }

  function handleCapture(mediaId: string): void {
    setIsCameraOpen(false);
    onChange(mediaId);
  }

  return (
    <Field {...fieldProps}>
      {value !== null && (
        <RecordPhoto mediaId={value} title={fieldProps.label} />
      )}
      {isDenied && (
        <Banner
          icon="camera-outline"
          title={t('photo.denied.title')}
          message={t('photo.denied.message')}
          action={{
            label: t('photo.denied.openSettings'),
            onPress: systemSettings.openAppSettings,
          }}
        />
      )}
      <ButtonRow>
        {!isDenied && (
          <Button
            isCompact={value !== null}
            variant={value === null ? 'secondary' : 'neutral'}
            icon={value === null ? 'camera-outline' : undefined}
            label={t(value === null ? 'photo.take' : 'photo.retake')}
            onPress={openCamera}
          />
        )}
        {value !== null && (
          <Button
            isCompact
            variant="dangerTint"
            label={t('photo.remove')}
            onPress={() => onChange(null)}
          />
        )}
      </ButtonRow>
      {isCameraOpen && (
        <FullScreenModal
          title={fieldProps.label}
          onClose={() => setIsCameraOpen(false)}
        >
          <CameraCapture
            hint={t('photo.camera.documentHint')}
            cropRegion={null}
            onCapture={handleCapture}
          />
        </FullScreenModal>
      )}
    </Field>
  );
}
