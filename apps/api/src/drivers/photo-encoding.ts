import { ApiError, MAX_PHOTO_BYTES, MAX_PHOTO_PIXEL_COUNT } from '@tipahiya/shared';
import sharp from 'sharp';

const PHOTO_SIZE_PX = 480;

// Uploads are untrusted, so only the decoders of camera formats are enabled. That excludes SVG.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
sharp.cache(false);

/** Returns an upright square JPEG. sharp writes no metadata by default, so the camera's GPS position is dropped. */
export async function encodePhoto(imageBase64: string): Promise<Buffer> {
  const image = Buffer.from(imageBase64, 'base64');
  if (image.length > MAX_PHOTO_BYTES) {
    throw new ApiError(
      'PAYLOAD_TOO_LARGE',
      `the photo is ${image.length} bytes, expected at most ${MAX_PHOTO_BYTES}`,
    );
  }

  try {
    return await sharp(image, { limitInputPixels: MAX_PHOTO_PIXEL_COUNT, autoOrient: true })
      .resize(PHOTO_SIZE_PX, PHOTO_SIZE_PX)
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch {
    throw new ApiError(
      'INVALID_PHOTO',
      `imageBase64 is not a complete JPEG, PNG or WebP image of at most ${MAX_PHOTO_PIXEL_COUNT} pixels`,
    );
  }
}
