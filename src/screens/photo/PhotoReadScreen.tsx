import { usePreventRemove } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { DefaultHeaderActionContext } from '../../components/DefaultHeaderActionContext';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import type { CropRegion } from '../../services/Camera';
import { spacing } from '../../theme/layout';
import { ApplianceHeading } from '../readings/ApplianceHeading';
import { CameraCapture } from './CameraCapture';
import { ReadResult } from './ReadResult';
import { RecordPhoto } from './RecordPhoto';
import { ReviewButtons, type PhotoReadProps } from './ReviewButtons';

const DISPLAY_FRAME: CropRegion = {
  x: 0.06,
  y: 0.27,
  width: 0.88,
  height: 0.46,
};
const PHOTO_HEIGHT_FRACTION = 0.26;

/** Replaces the keypad inside the Log Reading route, so that both share one form. Going back returns to the keypad. */
export function PhotoReadScreen(props: PhotoReadProps): ReactElement {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const defaultHeaderAction = useContext(DefaultHeaderActionContext);
  const { photo, entry } = props;
  usePreventRemove(true, () => photo.setStep(null));

  if (photo.step === 'camera' || photo.mediaId === null) {
    return (
      <Screen
        title={entry.appliance.name}
        backgroundColor="surface"
        isScrollable={false}
      >
        <CameraCapture
          hint={t('photo.read.hint')}
          cropRegion={DISPLAY_FRAME}
          onCapture={photo.attachPhoto}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('photo.read.title')}
      backgroundColor="surface"
      contentStyle={styles.content}
      headerAction={
        <>
          {defaultHeaderAction}
          <IconButton
            icon="trash-outline"
            label={t('photo.remove')}
            onPress={photo.removePhoto}
          />
        </>
      }
      footer={<ReviewButtons {...props} />}
    >
      <ApplianceHeading appliance={entry.appliance} />
      <RecordPhoto
        mediaId={photo.mediaId}
        title={t('photo.read.photoTitle')}
        height={windowHeight * PHOTO_HEIGHT_FRACTION}
      />
      <ReadResult photo={photo} appliance={entry.appliance} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingVertical: spacing.sm },
});
