import {
  MAX_PHOTO_PIXEL_COUNT,
  MAX_STORED_PHOTO_SIDE_PX,
} from '@frimas/domain/limits';
import sharp from 'sharp';
import { ApiError } from '../http/ApiError';

const JPEG_QUALITY_PERCENT = 90;

/** The first bytes of each accepted format, in hexadecimal. */
const SIGNATURE_PATTERNS = {
  jpeg: /^ffd8ff/,
  png: /^89504e470d0a1a0a/,
  webp: /^52494646.{8}57454250/,
};
const SIGNATURE_BYTES = 12;

function hasAcceptedSignature(file: Buffer): boolean {
  const signature = file.toString('hex', 0, SIGNATURE_BYTES);
  return Object.values(SIGNATURE_PATTERNS).some(pattern =>
    pattern.test(signature),
  );
}

function throwImageInvalid(): never {
  throw new ApiError('image_invalid', 'file is a truncated or corrupt image');
}

/** Re-encodes `file` as an upright JPEG with no metadata. Throws `ApiError` unless it is a complete image within the limits. */
export async function normalizeImage(file: Buffer): Promise<Buffer> {
  // Checked before sharp opens the file, because sharp would also parse SVG, TIFF and HEIF.
  if (!hasAcceptedSignature(file)) {
    throw new ApiError(
      'unsupported_media_type',
      'file must be a JPEG, PNG or WebP image',
    );
  }
  const { width, height } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(throwImageInvalid);
  if (width * height > MAX_PHOTO_PIXEL_COUNT) {
    throw new ApiError(
      'payload_too_large',
      `file must have at most ${MAX_PHOTO_PIXEL_COUNT} pixels, received ${width} x ${height}`,
    );
  }
  // The default, `warning`, also refuses the harmless irregularities that some phone cameras write.
  return sharp(file, { failOn: 'error', autoOrient: true })
    .resize(MAX_STORED_PHOTO_SIDE_PX, MAX_STORED_PHOTO_SIDE_PX, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY_PERCENT })
    .toBuffer()
    .catch(throwImageInvalid);
}
