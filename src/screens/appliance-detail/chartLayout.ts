/** The chart's geometry, in pixels from its top left corner. Every point is drawn: none is averaged or sampled out. */

import type {
  ReadingPoint,
  ReadingSeries,
} from '@frimas/domain/readings/readingSeries';
import type { SafeRange } from '@frimas/domain/readings/safeRange';
import { listDates } from '@frimas/domain/time/calendar';
import { getTimeMs, getTimeRange } from '@frimas/domain/time/zonedTime';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

export const CHART_HEIGHT = 176;
const MARGINS = { top: 8, right: 8, bottom: 24, left: 32 };
const VALUE_PADDING_C = 1;
const VALUE_TICK_COUNT = 4;
const DATE_TICK_COUNT = 4;

export interface PlottedPoint {
  reading: ReadingPoint;
  x: number;
  y: number;
}

export interface ChartLayout {
  width: number;
  plotArea: { left: number; right: number; top: number; bottom: number };
  points: PlottedPoint[];
  linePath: string;
  /** `null` for an appliance with no limit. */
  safeBand: { top: number; bottom: number } | null;
  limitLines: { valueC: number; y: number }[];
  valueTicks: { valueC: number; y: number }[];
  dateTicks: { date: string; x: number }[];
}

/** Returns evenly spaced dates, of which the last is the series' `endDate`. */
function listTickDates({ range }: ReadingSeries): string[] {
  const dates = listDates(range);
  const step = Math.ceil(dates.length / DATE_TICK_COUNT);
  return dates.filter((_, index) => (dates.length - 1 - index) % step === 0);
}

/** `series` must have at least one point. */
export function computeChartLayout(
  series: ReadingSeries,
  { minC, maxC }: SafeRange,
  width: number,
): ChartLayout {
  const plotArea = {
    left: MARGINS.left,
    right: width - MARGINS.right,
    top: MARGINS.top,
    bottom: CHART_HEIGHT - MARGINS.bottom,
  };
  const limitsC = [...new Set([minC, maxC])].filter(limitC => limitC !== null);
  const valuesC = [...series.points.map(({ valueC }) => valueC), ...limitsC];
  const { startMs, endMs } = getTimeRange(series.range, series.timezone);

  // Clamping keeps a reading from a fast clock at the right edge.
  const getX = scaleLinear(
    [startMs, endMs],
    [plotArea.left, plotArea.right],
  ).clamp(true);
  const getY = scaleLinear(
    [
      Math.min(...valuesC) - VALUE_PADDING_C,
      Math.max(...valuesC) + VALUE_PADDING_C,
    ],
    [plotArea.bottom, plotArea.top],
  ).nice(VALUE_TICK_COUNT);
  const points = series.points.map(reading => ({
    reading,
    x: getX(reading.timeMs),
    y: getY(reading.valueC),
  }));

  return {
    width,
    plotArea,
    points,
    linePath:
      line<PlottedPoint>(
        ({ x }) => x,
        ({ y }) => y,
      ).digits(1)(points) ?? '',
    safeBand:
      limitsC.length === 0
        ? null
        : {
            top: maxC === null ? plotArea.top : getY(maxC),
            bottom: minC === null ? plotArea.bottom : getY(minC),
          },
    limitLines: limitsC.map(valueC => ({ valueC, y: getY(valueC) })),
    valueTicks: getY
      .ticks(VALUE_TICK_COUNT)
      .map(valueC => ({ valueC, y: getY(valueC) })),
    dateTicks: listTickDates(series).map(date => ({
      date,
      x: getX(getTimeMs(date, '12:00', series.timezone)),
    })),
  };
}
