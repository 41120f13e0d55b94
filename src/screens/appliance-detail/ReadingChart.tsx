import { formatTemperature } from '@frimas/domain/format/temperature';
import {
  summarizeSeries,
  type ReadingSeries,
} from '@frimas/domain/readings/readingSeries';
import type { SafeRange } from '@frimas/domain/readings/safeRange';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n/useLocale';
import { ChartAxes } from './ChartAxes';
import { ChartCursor } from './ChartCursor';
import { CHART_HEIGHT, computeChartLayout } from './chartLayout';
import { ChartPlot } from './ChartPlot';
import { findTouchedPoint } from './findTouchedPoint';
import { SelectedReading } from './SelectedReading';
import { SeriesStatistics } from './SeriesStatistics';

const MIN_WIDTH = 200;
const DRAG_THRESHOLD = 10;

interface ReadingChartProps {
  /** Has at least one point. */
  series: ReadingSeries;
  safeRange: SafeRange;
}

export function ReadingChart({
  series,
  safeRange,
}: ReadingChartProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [width, setWidth] = useState(MIN_WIDTH);
  const [selectedId, setSelectedId] = useState<string>();
  const layout = useMemo(
    () => computeChartLayout(series, safeRange, width),
    [series, safeRange, width],
  );
  const summary = useMemo(() => summarizeSeries(series), [series]);
  const { points } = layout;
  const selectedPoint =
    points.find(({ reading }) => reading.id === selectedId) ??
    points[points.length - 1];

  function selectPoint(touch: { x: number; y: number }): void {
    setSelectedId(findTouchedPoint(points, touch)?.reading.id);
  }

  // A vertical drag fails both gestures, which leaves it to the scroll view.
  const gesture = useCompetingGestures(
    usePanGesture({
      runOnJS: true,
      activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      onUpdate: selectPoint,
    }),
    useTapGesture({
      runOnJS: true,
      maxDistance: DRAG_THRESHOLD,
      onActivate: selectPoint,
    }),
  );

  return (
    <>
      {selectedPoint && (
        <SelectedReading
          reading={selectedPoint.reading}
          timezone={series.timezone}
        />
      )}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('applianceDetail.chart.summary', {
            readingCount: points.length,
            minimum: formatTemperature(summary.lowestC, locale),
            maximum: formatTemperature(summary.highestC, locale),
            outOfRangeCount: summary.outOfRangeCount,
          })}
          onLayout={event =>
            setWidth(Math.max(MIN_WIDTH, event.nativeEvent.layout.width))
          }
          style={styles.chart}
        >
          <ChartPlot layout={layout} />
          <ChartAxes layout={layout} />
          {selectedPoint && (
            <ChartCursor layout={layout} point={selectedPoint} />
          )}
        </View>
      </GestureDetector>
      <Text variant="caption" color="textSecondary" align="center">
        {t('applianceDetail.chart.hint')}
      </Text>
      <SeriesStatistics summary={summary} />
    </>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
});
