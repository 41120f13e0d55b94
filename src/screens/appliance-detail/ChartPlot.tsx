import { symbol, symbolTriangle } from 'd3-shape';
import { memo, type ReactElement } from 'react';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme/colors';
import { CHART_HEIGHT, type ChartLayout } from './chartLayout';

// Above this count the dots of in-range readings would merge, so the line alone shows them.
const MAX_DOT_COUNT = 45;
const MARKER_AREA = 64;
const MARKER_PATH = symbol(symbolTriangle, MARKER_AREA)() ?? '';

/** The part of the chart that does not depend on the selection. */
export const ChartPlot = memo(function ChartPlotContent({
  layout,
}: {
  layout: ChartLayout;
}): ReactElement {
  const { plotArea, points, safeBand } = layout;
  const horizontalSpan = { x1: plotArea.left, x2: plotArea.right };
  const dots =
    points.length > MAX_DOT_COUNT
      ? []
      : points.filter(({ reading }) => reading.inRange);
  const markers = points.filter(({ reading }) => !reading.inRange);

  return (
    <Svg width={layout.width} height={CHART_HEIGHT}>
      {safeBand && (
        <Rect
          x={plotArea.left}
          y={safeBand.top}
          width={plotArea.right - plotArea.left}
          height={safeBand.bottom - safeBand.top}
          fill={colors.successTint}
        />
      )}
      {layout.valueTicks.map(({ valueC, y }) => (
        <Line
          key={valueC}
          {...horizontalSpan}
          y1={y}
          y2={y}
          stroke={colors.border}
          strokeWidth={0.5}
        />
      ))}
      {layout.limitLines.map(({ valueC, y }) => (
        <Line
          key={valueC}
          {...horizontalSpan}
          y1={y}
          y2={y}
          stroke={colors.success}
          strokeDasharray="4 4"
        />
      ))}
      <Path
        d={layout.linePath}
        fill="none"
        stroke={colors.accent}
        strokeWidth={1.75}
        strokeLinejoin="round"
      />
      {dots.map(({ reading, x, y }) => (
        <Circle key={reading.id} cx={x} cy={y} r={2.75} fill={colors.accent} />
      ))}
      {markers.map(({ reading, x, y }) => (
        <Path
          key={reading.id}
          d={MARKER_PATH}
          transform={`translate(${x} ${y})`}
          fill={colors.danger}
        />
      ))}
    </Svg>
  );
});
