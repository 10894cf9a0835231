import { photoLimits } from '@caravan/schema';
import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';
import type { PhotoOrigin, PickResult } from './photoPicking';

const options: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: photoLimits.maxSidePx,
  maxHeight: photoLimits.maxSidePx,
  // Below 1 forces a re-encode, which drops the position. Our patch makes it JPEG for PNG and GIF too.
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

const problems = {
  permission: 'denied',
  camera_unavailable: 'noCamera',
  others: 'unreadable',
} as const;

export async function pickPhotos(origin: PhotoOrigin, limit: number): Promise<PickResult> {
  const { assets = [], errorCode } = await (origin === 'camera'
    ? launchCamera(options)
    : launchImageLibrary({ ...options, selectionLimit: limit }));
  if (errorCode) return { photos: [], problem: problems[errorCode] };

  // What the system cannot decode comes back with no width, and not as an error.
  const photos = assets.flatMap(({ uri, fileSize = 0, width = 1 }) =>
    uri && width > 0 ? [{ uri, bytes: fileSize }] : [],
  );
  return { photos, problem: photos.length < assets.length ? 'unreadable' : undefined };
}
