import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../theme/colors';
import { contentColumn, shadows, sizes, spacing } from '../../theme/layout';

interface CameraControlsProps {
  isReady: boolean;
  isCapturing: boolean;
  isTorchOn: boolean;
  zoomFactor: number;
  onCapture: () => void;
  /** Absent when the camera has no torch. */
  onToggleTorch?: () => void;
  /** Absent when the camera cannot zoom. */
  onChangeZoom?: () => void;
}

export function CameraControls({
  isReady,
  isCapturing,
  isTorchOn,
  zoomFactor,
  onCapture,
  onToggleTorch,
  onChangeZoom,
}: CameraControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      <View style={styles.slot}>
        {onToggleTorch && (
          <Touchable
            aria-label={t(
              isTorchOn
                ? 'photo.camera.turnTorchOff'
                : 'photo.camera.turnTorchOn',
            )}
            onPress={() => onToggleTorch()}
            style={[styles.option, isTorchOn && styles.activeOption]}
          >
            <Icon
              name={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              color={isTorchOn ? 'primaryDark' : 'text'}
            />
          </Touchable>
        )}
      </View>
      <Touchable
        aria-label={t('photo.camera.capture')}
        aria-busy={isCapturing}
        disabled={!isReady || isCapturing}
        onPress={() => onCapture()}
        style={styles.shutter}
      >
        {isCapturing ? (
          <ActivityIndicator aria-hidden color={colors.onPrimary} />
        ) : (
          <Icon name="camera" size={32} color="onPrimary" />
        )}
      </Touchable>
      <View style={styles.slot}>
        {onChangeZoom && (
          <Touchable
            aria-label={t('photo.camera.zoom', { factor: zoomFactor })}
            onPress={() => onChangeZoom()}
            style={[styles.option, zoomFactor > 1 && styles.activeOption]}
          >
            <Text
              variant="section"
              color={zoomFactor > 1 ? 'primaryDark' : 'text'}
              maxFontSizeMultiplier={1.4}
            >
              {zoomFactor}×
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const SHUTTER_SIZE = 76;

const styles = StyleSheet.create({
  controls: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.lg,
  },
  slot: { flex: 1, alignItems: 'center' },
  shutter: {
    ...shadows.primary,
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    borderRadius: SHUTTER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  option: {
    width: sizes.primaryTouchTarget,
    height: sizes.primaryTouchTarget,
    borderRadius: sizes.primaryTouchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.divider,
  },
  activeOption: {
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.primaryTint,
  },
});
