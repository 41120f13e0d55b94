import { getPhotoPoint, type RotatedBox } from './rotatedBox';

/** In digit heights. The left margin is wide enough to show the end of a minus sign. */
const MIN_LEFT_MARGIN = 0.25;
const MIN_RIGHT_MARGIN = 0.08;

/** Text near a side of the photo may have lost a digit or its minus sign. */
export function isTextClipped(box: RotatedBox, photoWidth: number): boolean {
  const left = getPhotoPoint(
    box,
    -box.width / 2 - MIN_LEFT_MARGIN * box.height,
    0,
  );
  const right = getPhotoPoint(
    box,
    box.width / 2 + MIN_RIGHT_MARGIN * box.height,
    0,
  );
  return left.x < 0 || right.x > photoWidth;
}
