import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { PhotoUploadStatus } from '@/components/photos/PhotoUploadStatus';
import type { KnownPitch } from '@/hooks/usePitchCache';
import { usePitchPhotoKeys } from '../../hooks/usePhotoEdits';

export function PitchPhotos({ pitch }: { pitch: KnownPitch }) {
  const { keys } = usePitchPhotoKeys(pitch);
  if (keys.length === 0) return null;
  return (
    <>
      <PhotoGallery large photoKeys={keys} />
      <PhotoUploadStatus photoKeys={keys} />
    </>
  );
}
