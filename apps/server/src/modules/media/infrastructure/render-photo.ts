import { photoLimits, type PhotoSize } from '@caravan/schema';
import sharp from 'sharp';

export const MAX_MEGAPIXELS = 64;

// libvips picks its decoder from the bytes. Every other decoder, SVG's above all, stays off.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`),
});
sharp.cache(false);

function toJpeg(image: Buffer, sidePx: number, quality: number): Promise<Buffer> {
  return sharp(image, { limitInputPixels: MAX_MEGAPIXELS * 1e6, failOn: 'error' })
    .rotate()
    .resize(sidePx, sidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality, progressive: true })
    .toBuffer();
}

/** Upright JPEGs made from the pixels alone, so that no metadata survives. Rejects a non-photo. */
export async function renderPhoto(upload: Buffer): Promise<Record<PhotoSize, Buffer>> {
  const full = await toJpeg(upload, photoLimits.maxSidePx, 82);
  return { full, thumbnail: await toJpeg(full, photoLimits.thumbnailSidePx, 72) };
}
