import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { colors } from '../../theme/colors';
import {
  CHART_HEIGHT,
  type ChartLayout,
  type PlottedPoint,
} from './chartLayout';

interface ChartCursorProps {
  layout: ChartLayout;
  point: PlottedPoint;
}

/** Marks the selected point on its own layer, so that a drag does not redraw the plot. */
export function ChartCursor({
  layout: { width, plotArea },
  point: { reading, x, y },
}: ChartCursorProps): ReactElement {
  return (
    <Svg width={width} height={CHART_HEIGHT} style={StyleSheet.absoluteFill}>
      <Line
        x1={x}
        x2={x}
        y1={plotArea.top}
        y2={plotArea.bottom}
        stroke={colors.controlOutline}
      />
      <Circle
        cx={x}
        cy={y}
        r={6.5}
        fill={reading.inRange ? colors.accent : colors.danger}
        stroke={colors.surface}
        strokeWidth={2}
      />
    </Svg>
  );
}
