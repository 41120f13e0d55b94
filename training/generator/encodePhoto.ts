import sharp, { type Kernel } from 'sharp';
import type { Random } from './random';
import type { Scene } from './scene';

const CHANNEL_COUNT = 3;
/** The least that sharp accepts. */
const MIN_BLUR_SIGMA_PX = 0.3;
const NOISE_SAMPLE_COUNT = 509;

/** A line of `lengthPx` in a random direction: the camera moved during the exposure. */
function createMotionKernel(random: Random, lengthPx: number): Kernel {
  const radius = Math.max(1, Math.round(lengthPx / 2));
  const size = 2 * radius + 1;
  const angle = random.getFloat(0, Math.PI);
  const kernel = Array.from({ length: size * size }, (_, index) => {
    const [x, y] = [(index % size) - radius, Math.floor(index / size) - radius];
    const distanceFromLine = Math.abs(
      x * Math.sin(angle) - y * Math.cos(angle),
    );
    return Math.hypot(x, y) > radius + 0.5
      ? 0
      : Math.max(0, 1 - distanceFromLine);
  });
  return {
    width: size,
    height: size,
    kernel,
    scale: kernel.reduce((sum, weight) => sum + weight),
  };
}

/** Applies exposure, white balance and noise to RGB `pixels`, in place. */
function applySensorResponse(
  { random, difficulty, framing }: Scene,
  pixels: Uint8ClampedArray,
): void {
  const exposure = random.getLogFloat(
    1 - 0.6 * difficulty,
    1 + 0.5 * difficulty,
  );
  const gains = Array.from(
    { length: CHANNEL_COUNT },
    () => exposure * (1 + random.getGaussian(0.05)),
  );
  const noiseLevel =
    random.getLogFloat(0.6, 2 + 8 * difficulty) * Math.min(1, exposure);
  // A random number for every pixel would double the time that a photo takes, so each row samples one table.
  const noise = Array.from({ length: NOISE_SAMPLE_COUNT }, () =>
    random.getGaussian(noiseLevel),
  );
  const rowLength = framing.widthPx * CHANNEL_COUNT;
  for (let rowStart = 0; rowStart < pixels.length; rowStart += rowLength) {
    const stride = random.getInteger(1, NOISE_SAMPLE_COUNT - 1);
    for (let index = rowStart; index < rowStart + rowLength; index++) {
      pixels[index] =
        pixels[index]! * gains[index % CHANNEL_COUNT]! +
        noise[(index * stride) % NOISE_SAMPLE_COUNT]!;
    }
  }
}

/** Returns the scene as a phone camera would save it: blurred, noisy, sharpened and compressed. */
export async function encodePhoto(scene: Scene): Promise<Buffer> {
  const { context, random, difficulty } = scene;
  const { widthPx: width, heightPx: height, digitHeightPx } = scene.framing;

  const optics = sharp(context.canvas.data(), {
    raw: { width, height, channels: 4, premultiplied: true },
  }).removeAlpha();
  if (random.getBoolean(0.15 * difficulty)) {
    optics.convolve(
      createMotionKernel(random, digitHeightPx * random.getFloat(0.04, 0.12)),
    );
  } else {
    const sigma =
      digitHeightPx * random.getLogFloat(0.007, 0.012 + 0.04 * difficulty);
    optics.blur({
      sigma: Math.max(MIN_BLUR_SIGMA_PX, sigma),
      minAmplitude: 0.05,
    });
  }
  const pixels = new Uint8ClampedArray(await optics.raw().toBuffer());
  applySensorResponse(scene, pixels);

  const photo = sharp(pixels, {
    raw: { width, height, channels: CHANNEL_COUNT },
  });
  if (random.getBoolean(0.25)) {
    photo.sharpen();
  }
  return photo
    .jpeg({
      quality: random.getInteger(Math.round(80 - 50 * difficulty), 92),
      optimiseCoding: false,
    })
    .toBuffer();
}
