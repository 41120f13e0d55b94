import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  type CameraController,
  type CameraRef,
} from 'react-native-vision-camera';
import type { CropRegion, ViewfinderProps } from '../Camera';
import { captureImage, saveCroppedImage } from './photoCapture';
import { mapRegionToPhoto, type Size } from './photoCrop';

/** Android rejects a zoom or torch request when a newer one replaces it or the camera stops. Capture is unaffected. */
function ignoreCancellation(): void {}

export function Viewfinder({
  ref,
  isActive,
  isTorchOn,
  zoomFactor,
  onReady,
  onError,
}: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [viewSize, setViewSize] = useState<Size>();
  const [runningController, setRunningController] =
    useState<CameraController>();
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });

  // Camera's `zoom` and `torchMode` props apply before the camera runs, which Android reports through `onError`.
  useEffect(() => {
    runningController?.setZoom(zoomFactor).catch(ignoreCancellation);
  }, [runningController, zoomFactor]);

  useEffect(() => {
    if (runningController?.device.hasTorch) {
      runningController
        .setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(ignoreCancellation);
    }
  }, [runningController, isTorchOn]);

  async function capturePhoto(cropRegion: CropRegion | null): Promise<string> {
    const streamSize =
      cameraRef.current?.preview?.previewOutput?.currentResolution;
    const image = await captureImage(photoOutput);
    const photoSize = { width: image.width, height: image.height };
    const rectangle = cropRegion
      ? mapRegionToPhoto(cropRegion, {
          photoSize,
          streamSize: streamSize ?? photoSize,
          viewSize: viewSize ?? photoSize,
        })
      : { x: 0, y: 0, ...photoSize };
    return saveCroppedImage(image, rectangle);
  }

  useImperativeHandle(ref, () => ({ capturePhoto }));

  function handleStarted(): void {
    const controller = cameraRef.current?.controller;
    if (controller) {
      setRunningController(controller);
      onReady({
        hasTorch: controller.device.hasTorch,
        maxZoomFactor: controller.maxZoom,
      });
    }
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={event => setViewSize(event.nativeEvent.layout)}
    >
      <Camera
        ref={cameraRef}
        style={StyleSheet.absoluteFill}
        device="back"
        isActive={isActive}
        outputs={[photoOutput]}
        resizeMode="cover"
        // The default follows the accelerometer, which would rotate the photo relative to `cropRegion`.
        orientationSource="interface"
        // Android's default SurfaceView ignores its parent's clipping and screen transitions.
        implementationMode="compatible"
        enableNativeTapToFocusGesture
        onStarted={handleStarted}
        onStopped={() => setRunningController(undefined)}
        onError={onError}
      />
    </View>
  );
}
