import type { CropRegion } from '../../../src/services/Camera';

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Size {
  x: number;
  y: number;
}

/** Returns the pixels of `picture` under `cropRegion` when it is centered, scaled to cover `viewfinder`, then magnified by `zoomFactor`. */
export function getCropRectangle(
  picture: Size,
  viewfinder: Size,
  zoomFactor: number,
  cropRegion: CropRegion,
): Rectangle {
  const scale =
    Math.max(
      viewfinder.width / picture.width,
      viewfinder.height / picture.height,
    ) * zoomFactor;
  const visibleWidth = viewfinder.width / scale;
  const visibleHeight = viewfinder.height / scale;
  return {
    x: (picture.width - visibleWidth) / 2 + cropRegion.x * visibleWidth,
    y: (picture.height - visibleHeight) / 2 + cropRegion.y * visibleHeight,
    width: cropRegion.width * visibleWidth,
    height: cropRegion.height * visibleHeight,
  };
}
