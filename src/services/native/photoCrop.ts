import type { CropRegion } from '../Camera';

const MAX_PHOTO_WIDTH_PX = 1280;

export interface Size {
  width: number;
  height: number;
}

export interface PixelRectangle extends Size {
  x: number;
  y: number;
}

export interface ViewfinderGeometry {
  /** The upright photo, in pixels. */
  photoSize: Size;
  /** The preview stream, in either orientation. Its aspect ratio can differ from the photo's. */
  streamSize: Size;
  /** The view that the stream is scaled to cover, in any unit. */
  viewSize: Size;
}

/** Returns the largest size with the aspect ratio of `size` that fits in `bounds`. */
function scaleToFit(size: Size, bounds: Size): Size {
  const scale = Math.min(
    bounds.width / size.width,
    bounds.height / size.height,
  );
  return { width: size.width * scale, height: size.height * scale };
}

function isPortrait(size: Size): boolean {
  return size.height > size.width;
}

function matchOrientation(size: Size, reference: Size): Size {
  return isPortrait(size) === isPortrait(reference)
    ? size
    : { width: size.height, height: size.width };
}

/** Maps `cropRegion` to photo pixels. The stream is a centred crop of the photo, and the view a centred crop of the stream. */
export function mapRegionToPhoto(
  cropRegion: CropRegion,
  { photoSize, streamSize, viewSize }: ViewfinderGeometry,
): PixelRectangle {
  const streamedSize = scaleToFit(
    matchOrientation(streamSize, photoSize),
    photoSize,
  );
  const { width, height } = scaleToFit(viewSize, streamedSize);
  return {
    x: (photoSize.width - width) / 2 + cropRegion.x * width,
    y: (photoSize.height - height) / 2 + cropRegion.y * height,
    width: cropRegion.width * width,
    height: cropRegion.height * height,
  };
}

export interface CropPlan {
  resizedSize: Size;
  /** Whole pixels, within `resizedSize`. */
  rectangle: PixelRectangle;
}

/** Plans a resize of the whole photo, followed by a crop to `rectangle`, whose result is at most `MAX_PHOTO_WIDTH_PX` wide. */
export function planCrop(photoSize: Size, rectangle: PixelRectangle): CropPlan {
  const scale = Math.min(1, MAX_PHOTO_WIDTH_PX / rectangle.width);
  const scaleLength = (length: number): number => Math.round(length * scale);
  const resizedSize = {
    width: scaleLength(photoSize.width),
    height: scaleLength(photoSize.height),
  };
  const x = scaleLength(rectangle.x);
  const y = scaleLength(rectangle.y);
  // Rounding can push the far edges one pixel outside the photo, which throws on Android.
  const width = Math.min(scaleLength(rectangle.width), resizedSize.width - x);
  const height = Math.min(
    scaleLength(rectangle.height),
    resizedSize.height - y,
  );
  return { resizedSize, rectangle: { x, y, width, height } };
}
