/** A rectangle in a photo, in pixels. */
export interface RotatedBox {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
  /** Clockwise, in radians. */
  angle: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Returns the photo coordinates of the point at an offset, along the box's own axes, from its centre. */
export function getPhotoPoint(
  box: RotatedBox,
  offsetX: number,
  offsetY: number,
): Point {
  const cos = Math.cos(box.angle);
  const sin = Math.sin(box.angle);
  return {
    x: box.centerX + offsetX * cos - offsetY * sin,
    y: box.centerY + offsetX * sin + offsetY * cos,
  };
}
