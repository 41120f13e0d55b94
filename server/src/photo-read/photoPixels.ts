import sharp from 'sharp';
import { getPhotoPoint, type RotatedBox } from './rotatedBox';

const MAX_SIDE_PX = 640;
/** With a longer step, a thin stroke could fall between two samples. */
const MAX_SAMPLE_STEP_PX = 1.4;
export const CHANNEL_COUNT = 3;

export interface Size {
  width: number;
  height: number;
}

export interface Photo extends Size {
  /** Red, green and blue for each pixel, row by row. */
  pixels: Uint8Array;
  meanColor: number[];
}

/** Returns the upright pixels of `image`, or `null` if it is truncated or not an image. */
export async function decodePhoto(image: Uint8Array): Promise<Photo | null> {
  let decoded;
  try {
    decoded = await sharp(image, { autoOrient: true })
      .resize(MAX_SIDE_PX, MAX_SIDE_PX, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten()
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
  } catch {
    return null;
  }
  const { data: pixels, info } = decoded;
  return {
    pixels,
    width: info.width,
    height: info.height,
    meanColor: computeMeanColor(pixels),
  };
}

function computeMeanColor(pixels: Uint8Array): number[] {
  return Array.from({ length: CHANNEL_COUNT }, (_, channel) => {
    let sum = 0;
    for (let index = channel; index < pixels.length; index += CHANNEL_COUNT) {
      sum += pixels[index]!;
    }
    return (sum * CHANNEL_COUNT) / pixels.length;
  });
}

/** Bilinear interpolation. Outside the photo it returns the mean colour, as in training. */
function interpolateChannel(
  { pixels, width, height, meanColor }: Photo,
  x: number,
  y: number,
  channel: number,
): number {
  const column = Math.floor(x - 0.5);
  const row = Math.floor(y - 0.5);
  if (column < 0 || row < 0 || column >= width - 1 || row >= height - 1) {
    return meanColor[channel]!;
  }
  const rightWeight = x - 0.5 - column;
  const bottomWeight = y - 0.5 - row;
  const topIndex = (row * width + column) * CHANNEL_COUNT + channel;
  const bottomIndex = topIndex + width * CHANNEL_COUNT;
  const top =
    pixels[topIndex]! * (1 - rightWeight) +
    pixels[topIndex + CHANNEL_COUNT]! * rightWeight;
  const bottom =
    pixels[bottomIndex]! * (1 - rightWeight) +
    pixels[bottomIndex + CHANNEL_COUNT]! * rightWeight;
  return top * (1 - bottomWeight) + bottom * bottomWeight;
}

async function shrinkPhoto(photo: Photo, scale: number): Promise<Photo> {
  const width = Math.ceil(photo.width * scale);
  const height = Math.ceil(photo.height * scale);
  const pixels = await sharp(photo.pixels, {
    raw: { width: photo.width, height: photo.height, channels: CHANNEL_COUNT },
  })
    .resize(width, height, { fit: 'fill', kernel: 'cubic' })
    .raw()
    .toBuffer();
  return { ...photo, pixels, width, height };
}

/** Resamples `view` to `size`. */
export async function cropView(
  photo: Photo,
  view: RotatedBox,
  size: Size,
): Promise<Float32Array> {
  const scale = (MAX_SAMPLE_STEP_PX * size.height) / view.height;
  const source = scale < 1 ? await shrinkPhoto(photo, scale) : photo;
  const crop = new Float32Array(size.width * size.height * CHANNEL_COUNT);
  for (let row = 0; row < size.height; row++) {
    const offsetY = ((row + 0.5) / size.height - 0.5) * view.height;
    const start = getPhotoPoint(view, -view.width / 2, offsetY);
    const end = getPhotoPoint(view, view.width / 2, offsetY);
    for (let column = 0; column < size.width; column++) {
      const fraction = (column + 0.5) / size.width;
      const x =
        ((start.x + (end.x - start.x) * fraction) * source.width) / photo.width;
      const y =
        ((start.y + (end.y - start.y) * fraction) * source.height) /
        photo.height;
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        crop[(row * size.width + column) * CHANNEL_COUNT + channel] =
          interpolateChannel(source, x, y, channel);
      }
    }
  }
  return crop;
}
