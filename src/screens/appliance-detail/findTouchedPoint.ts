import type { PlottedPoint } from './chartLayout';

const MARKER_HIT_RADIUS = 16;

/** Returns the point horizontally nearest to `touch`. An out-of-range marker under it has priority, since a dense chart has several points per pixel. */
export function findTouchedPoint(
  points: readonly PlottedPoint[],
  touch: { x: number; y: number },
): PlottedPoint | undefined {
  const touchedMarkers = points.filter(
    ({ reading, x, y }) =>
      !reading.inRange &&
      Math.hypot(x - touch.x, y - touch.y) <= MARKER_HIT_RADIUS,
  );
  const candidates = touchedMarkers.length > 0 ? touchedMarkers : [...points];
  return candidates.sort(
    (first, second) =>
      Math.abs(first.x - touch.x) - Math.abs(second.x - touch.x),
  )[0];
}
