import path from 'node:path';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../docs/screenshots');
const GAP_PX = 36;
const CORNER_RADIUS_PX = 30;
const BACKGROUND_COLOR = '#F3D9C6';

/** Writes `screenshots`, which all have one size, side by side with rounded corners. */
export async function writeMontage(fileName: string, screenshots: Buffer[]) {
  const { width, height } = await sharp(screenshots[0]).metadata();
  const mask = Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER_RADIUS_PX}"/></svg>`,
  );
  const tiles = await Promise.all(
    screenshots.map(async (screenshot, index) => ({
      input: await sharp(screenshot)
        .composite([{ input: mask, blend: 'dest-in' }])
        .toBuffer(),
      left: GAP_PX + index * (width + GAP_PX),
      top: GAP_PX,
    })),
  );
  await sharp({
    create: {
      width: GAP_PX + tiles.length * (width + GAP_PX),
      height: height + 2 * GAP_PX,
      channels: 3,
      background: BACKGROUND_COLOR,
    },
  })
    .composite(tiles)
    .png({ palette: true })
    .toFile(path.join(OUTPUT_DIRECTORY, fileName));
}
