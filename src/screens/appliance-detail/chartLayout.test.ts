import type { SafeRange } from '@frimas/domain/readings/safeRange';
import { HOUR_MS } from '@frimas/domain/time/calendar';
import { computeChartLayout } from './chartLayout';
import { findTouchedPoint } from './findTouchedPoint';

const START_MS = Date.parse('2027-01-01T00:00-05:00');
const FRIDGE_RANGE = { minC: null, maxC: 4 };

/** Lays out hourly `valuesC` on a 90-day chart. */
function computeLayout(valuesC: number[], safeRange: SafeRange = FRIDGE_RANGE) {
  const series = {
    range: { startDate: '2027-01-01', endDate: '2027-03-31' },
    timezone: 'America/Toronto',
    points: valuesC.map((valueC, index) => ({
      id: String(index),
      timeMs: START_MS + index * HOUR_MS,
      valueC,
      inRange: valueC <= 4,
    })),
  };
  return computeChartLayout(series, safeRange, 300);
}

test.each([[[3.5]], [[4, 4]], [[-40, 300]], [Array(2500).fill(3)]])(
  'series %# lies inside the plot area',
  valuesC => {
    const { points, plotArea } = computeLayout(valuesC);

    const visiblePoints = points.filter(
      ({ x, y }) =>
        x >= plotArea.left &&
        x <= plotArea.right &&
        y > plotArea.top &&
        y < plotArea.bottom,
    );
    expect(visiblePoints).toHaveLength(valuesC.length);
  },
);

test('the safe band of a maximum runs from the limit to the bottom', () => {
  const { safeBand, points, plotArea } = computeLayout([4]);

  expect(safeBand).toEqual({ top: points[0].y, bottom: plotArea.bottom });
});

test('the safe band of a minimum runs from the top to the limit', () => {
  const { safeBand, points, plotArea } = computeLayout([60], {
    minC: 60,
    maxC: null,
  });

  expect(safeBand).toEqual({ top: plotArea.top, bottom: points[0].y });
});

test('an appliance with no limit has no safe band', () => {
  expect(computeLayout([20], { minC: null, maxC: null }).safeBand).toBeNull();
});

test('a touch beside the one out-of-range point of a dense chart selects it', () => {
  const { points } = computeLayout(Array(2000).fill(3).with(1000, 7));
  const { x, y } = points[1000];

  expect(findTouchedPoint(points, { x: x + 8, y })?.reading.valueC).toBe(7);
});
