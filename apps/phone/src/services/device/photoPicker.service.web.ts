import { photoLimits } from '@caravan/schema';
import { chooseFiles } from './fileInput.web';
import type { PhotoOrigin, PickedPhoto, PickResult } from './photoPicking';

function choosePhotos(origin: PhotoOrigin, limit: number): Promise<File[]> {
  return chooseFiles({
    accept: 'image/*',
    ...(origin === 'camera' ? { capture: 'environment' } : limit > 1 && { multiple: '' }),
  });
}

async function scaledDown(file: File): Promise<PickedPhoto> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, photoLimits.maxSidePx / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.max(1, Math.round(image.width * scale)),
    Math.max(1, Math.round(image.height * scale)),
  );
  const context = canvas.getContext('2d');
  if (!context) throw new Error('No canvas');
  // JPEG would turn what is transparent black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return { uri: URL.createObjectURL(jpeg), bytes: jpeg.size };
}

export async function pickPhotos(origin: PhotoOrigin, limit: number): Promise<PickResult> {
  if (origin === 'camera') {
    // Some browsers do not know this permission, and ask when the camera opens.
    const permission = await navigator.permissions.query({ name: 'camera' }).catch(() => null);
    if (permission?.state === 'denied') return { photos: [], problem: 'denied' };
  }
  const result: PickResult = { photos: [] };
  for (const file of await choosePhotos(origin, limit)) {
    try {
      result.photos.push(await scaledDown(file));
    } catch {
      result.problem = 'unreadable';
    }
  }
  return result;
}
