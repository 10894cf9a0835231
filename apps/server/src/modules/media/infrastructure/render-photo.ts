import { photoLimits, type PhotoSize } from '@caravan/schema';
import pLimit from 'p-limit';
import sharp, { type FailOnOptions } from 'sharp';

/** Progressive JPEG, interlaced PNG and WebP are unpacked whole; the others line by line. */
export const pictureLimits = { megapixels: 64, megapixelsUnpackedWhole: 25, sidePx: 20_000 };

// Node has four worker threads, which sign-in and file access need too. A file of a few kilobytes
// can unpack to 200 MB, so pictures larger than the app sends go one at a time.
const usualPictures = pLimit(2);
const largePictures = pLimit(1);

// libvips picks its decoder from the bytes. Every other decoder, SVG's above all, stays off.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`),
});
sharp.cache(false);

const jpegEndMarker = Buffer.from([0xff, 0xd9]);

function toJpeg(
  image: Buffer,
  sidePx: number,
  quality: number,
  failOn: FailOnOptions = 'error',
): Promise<Buffer> {
  return sharp(image, { limitInputPixels: pictureLimits.megapixels * 1e6, failOn })
    .timeout({ seconds: 15 })
    .rotate()
    .resize(sidePx, sidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality, progressive: true })
    .toBuffer();
}

/** Upright JPEGs made from the pixels alone, so that no metadata survives. Rejects a non-photo. */
export async function renderPhoto(upload: Buffer): Promise<Record<PhotoSize, Buffer>> {
  const { width, height, format, isProgressive } = await sharp(upload).metadata();
  const isUnpackedWhole = isProgressive || format === 'webp';
  const longerSide = Math.max(width, height);
  if (
    longerSide > pictureLimits.sidePx ||
    (isUnpackedWhole && width * height > pictureLimits.megapixelsUnpackedWhole * 1e6)
  )
    throw new RangeError('The picture is too large');

  const inTurn = longerSide > photoLimits.maxSidePx ? largePictures : usualPictures;
  return inTurn(async () => {
    const toFull = (image: Buffer, failOn?: FailOnOptions) =>
      toJpeg(image, photoLimits.maxSidePx, 82, failOn);
    const full = await toFull(upload).catch((error: unknown) => {
      if (format !== 'jpeg') throw error;
      // Some cameras leave out the end marker. If pixels are missing too, the decoder warns.
      return toFull(Buffer.concat([upload, jpegEndMarker]), 'warning');
    });
    return { full, thumbnail: await toJpeg(full, photoLimits.thumbnailSidePx, 72) };
  });
}
