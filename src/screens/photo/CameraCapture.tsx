import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import type {
  CameraCapabilities,
  CropRegion,
  ViewfinderHandle,
} from '../../services/Camera';
import { useAppDispatch } from '../../store/hooks';
import { storeDraftPhoto } from '../../store/photosApi';
import { useAsyncAction } from '../../store/useAsyncAction';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { CameraControls } from './CameraControls';
import { FrameOverlay } from './FrameOverlay';
import { useIsInForeground } from './useIsInForeground';

/** One button cycles through these, because a pinch needs two dry hands. */
const ZOOM_FACTORS = [1, 2, 4];

function getNextZoomFactor(zoomFactor: number, maxZoomFactor: number): number {
  return (
    ZOOM_FACTORS.find(
      factor => factor > zoomFactor && factor <= maxZoomFactor,
    ) ?? 1
  );
}

interface CameraCaptureProps {
  hint: string;
  /** The frame that the photo is cropped to. `null` keeps the whole photo. */
  cropRegion: CropRegion | null;
  /** Receives a draft, which the caller passes to `useDraftCleanup`. */
  onCapture: (mediaId: string) => void;
}

/** The viewfinder and its controls. It requires the camera permission. */
export function CameraCapture({
  hint,
  cropRegion,
  onCapture,
}: CameraCaptureProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { camera, haptics } = useServices();
  const isInForeground = useIsInForeground();
  const isFocused = useIsFocused();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [capabilities, setCapabilities] = useState<CameraCapabilities>();
  const [hasCameraError, setHasCameraError] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoomFactor, setZoomFactor] = useState(1);
  const nextZoomFactor = getNextZoomFactor(
    zoomFactor,
    capabilities?.maxZoomFactor ?? 1,
  );

  const capture = useAsyncAction(async () => {
    haptics.triggerFeedback('keyPress');
    const uri = await viewfinderRef.current?.capturePhoto(cropRegion);
    if (uri) {
      onCapture(await dispatch(storeDraftPhoto(uri)).unwrap());
    }
  });

  function handleCameraError(): void {
    setCapabilities(undefined);
    setHasCameraError(true);
  }

  if (hasCameraError) {
    return (
      <EmptyState
        icon="camera-outline"
        title={t('photo.camera.unavailableTitle')}
        message={t('photo.camera.unavailableMessage')}
        action={{
          label: t('common.retry'),
          onPress: () => setHasCameraError(false),
        }}
      />
    );
  }
  return (
    <>
      <View style={styles.viewfinder}>
        <camera.Viewfinder
          ref={viewfinderRef}
          isActive={isInForeground && isFocused}
          isTorchOn={isTorchOn}
          zoomFactor={zoomFactor}
          onReady={setCapabilities}
          onError={handleCameraError}
        />
        {cropRegion && <FrameOverlay region={cropRegion} />}
        <View style={styles.messages}>
          <View style={styles.hint}>
            <Text
              variant="detailStrong"
              color="onPrimary"
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {hint}
            </Text>
          </View>
          {capture.failure && (
            <Banner tone="danger" message={t('photo.camera.captureFailed')} />
          )}
        </View>
      </View>
      <CameraControls
        isReady={capabilities !== undefined}
        isCapturing={capture.isPending}
        isTorchOn={isTorchOn}
        zoomFactor={zoomFactor}
        onCapture={capture.run}
        onToggleTorch={
          capabilities?.hasTorch ? () => setIsTorchOn(!isTorchOn) : undefined
        }
        onChangeZoom={
          nextZoomFactor === zoomFactor
            ? undefined
            : () => setZoomFactor(nextZoomFactor)
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden', backgroundColor: colors.text },
  messages: {
    flex: 1,
    justifyContent: 'space-between',
    padding: sizes.gutter,
    pointerEvents: 'none',
  },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
