import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { IconButton } from '../../components/IconButton';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;
const BUTTON_SCALE_STEP = 1.6;

interface ZoomableImageProps {
  uri: string;
  label: string;
}

/** Zooms with a pinch, a double tap or two buttons, and pans with a drag. */
export function ZoomableImage({
  uri,
  label,
}: ZoomableImageProps): ReactElement {
  const { t } = useTranslation();
  const [{ width, height }, setViewportSize] = useState({
    width: 0,
    height: 0,
  });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function setOffset(x: number, y: number, atScale: number): void {
    'worklet';
    const maxX = (width * (atScale - 1)) / 2;
    const maxY = (height * (atScale - 1)) / 2;
    offsetX.set(clamp(x, -maxX, maxX));
    offsetY.set(clamp(y, -maxY, maxY));
  }

  /** Keeps the image point under (`focalX`, `focalY`), in viewport pixels, in place. */
  function multiplyScale(factor: number, focalX: number, focalY: number): void {
    'worklet';
    const newScale = clamp(scale.get() * factor, 1, MAX_SCALE);
    const ratio = newScale / scale.get();
    setOffset(
      offsetX.get() * ratio + (focalX - width / 2) * (1 - ratio),
      offsetY.get() * ratio + (focalY - height / 2) * (1 - ratio),
      newScale,
    );
    scale.set(newScale);
  }

  const pinchGesture = usePinchGesture({
    onUpdate: event => {
      'worklet';
      multiplyScale(event.scaleChange, event.focalX, event.focalY);
    },
  });
  const panGesture = usePanGesture({
    averageTouches: true,
    onUpdate: event => {
      'worklet';
      setOffset(
        offsetX.get() + event.changeX,
        offsetY.get() + event.changeY,
        scale.get(),
      );
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: spacing.xxl,
    onActivate: event => {
      'worklet';
      multiplyScale(
        scale.get() > 1 ? 1 / MAX_SCALE : DOUBLE_TAP_SCALE,
        event.x,
        event.y,
      );
    },
  });
  const gesture = useSimultaneousGestures(
    pinchGesture,
    panGesture,
    doubleTapGesture,
  );
  const imageStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={event => setViewportSize(event.nativeEvent.layout)}
          style={styles.viewport}
        >
          <Animated.Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            // Android would otherwise decode the file at the size of the view, which blurs it when zoomed.
            resizeMethod="none"
            style={[styles.image, imageStyle]}
          />
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <IconButton
          icon="remove"
          label={t('photo.zoomOut')}
          backgroundColor="divider"
          onPress={() =>
            multiplyScale(1 / BUTTON_SCALE_STEP, width / 2, height / 2)
          }
        />
        <IconButton
          icon="add"
          label={t('photo.zoomIn')}
          backgroundColor="divider"
          onPress={() =>
            multiplyScale(BUTTON_SCALE_STEP, width / 2, height / 2)
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.text },
  image: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.md,
  },
});
