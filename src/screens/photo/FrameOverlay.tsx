import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CropRegion } from '../../services/Camera';
import { colors } from '../../theme/colors';

const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;

/** Dims the viewfinder outside `region`. Touches pass through, for tap to focus. */
export function FrameOverlay({
  region: { x, y, width, height },
}: {
  region: CropRegion;
}): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[styles.mask, { flex: y }]} />
      <View style={[styles.row, { flex: height }]}>
        <View style={[styles.mask, { flex: x }]} />
        <View style={{ flex: width }}>
          {CORNERS.map(corner => (
            <View key={corner} style={[styles.corner, styles[corner]]} />
          ))}
        </View>
        <View style={[styles.mask, { flex: 1 - x - width }]} />
      </View>
      <View style={[styles.mask, { flex: 1 - y - height }]} />
    </View>
  );
}

const STROKE = 4;

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  row: { flexDirection: 'row' },
  mask: { backgroundColor: colors.backdrop },
  corner: {
    position: 'absolute',
    width: 28,
    height: 28,
    borderColor: colors.accent,
  },
  topLeft: { top: 0, left: 0, borderTopWidth: STROKE, borderLeftWidth: STROKE },
  topRight: {
    top: 0,
    right: 0,
    borderTopWidth: STROKE,
    borderRightWidth: STROKE,
  },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: STROKE,
    borderLeftWidth: STROKE,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: STROKE,
    borderRightWidth: STROKE,
  },
});
