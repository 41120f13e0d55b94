import type { Image } from 'react-native-nitro-image';
import type { CameraPhotoOutput } from 'react-native-vision-camera';
import { getFileUri } from './fileStore';
import { planCrop, type PixelRectangle } from './photoCrop';

const JPEG_QUALITY_PERCENT = 85;

/** Returns an image whose `width` and `height` are those of the upright photo. */
export async function captureImage(
  photoOutput: CameraPhotoOutput,
): Promise<Image> {
  const photo = await photoOutput.capturePhoto({ flashMode: 'off' }, {});
  try {
    return await photo.toImageAsync();
  } finally {
    photo.dispose();
  }
}

/** Saves `rectangle` of `image` as a temporary JPEG and returns its URI. */
export async function saveCroppedImage(
  image: Image,
  rectangle: PixelRectangle,
): Promise<string> {
  const plan = planCrop(image, rectangle);
  // On iOS, crop ignores the image's orientation flag. Resizing first applies it, even at an unchanged size.
  const resizedImage = await image.resizeAsync(
    plan.resizedSize.width,
    plan.resizedSize.height,
  );
  const { x, y, width, height } = plan.rectangle;
  const croppedImage = await resizedImage.cropAsync(
    x,
    y,
    x + width,
    y + height,
  );
  return getFileUri(
    await croppedImage.saveToTemporaryFileAsync('jpg', JPEG_QUALITY_PERCENT),
  );
}
