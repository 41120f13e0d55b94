import sharp from 'sharp';
import {
  generateDisplayPhoto,
  type DisplayPhotoOptions,
} from '../../training/generator/generateDisplayPhoto';

const PICTURE_SIZE = { width: 1200, height: 1600 };
/** Small enough to stay inside Photo Read's frame on a tall phone, whose viewfinder crops the picture's sides. */
const DISPLAY_WIDTH_PX = 840;

/** Returns a portrait JPEG for the preview's viewfinder, with a generated display at its centre. */
export async function generateCameraPicture(
  options: DisplayPhotoOptions,
): Promise<Buffer> {
  const { jpeg } = await generateDisplayPhoto({
    ...options,
    widthPx: DISPLAY_WIDTH_PX,
  });
  const { dominant } = await sharp(jpeg).stats();
  return sharp({
    create: { ...PICTURE_SIZE, channels: 3, background: dominant },
  })
    .composite([{ input: jpeg }])
    .jpeg()
    .toBuffer();
}
