import { pitchLimits } from '@caravan/schema';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { Button } from '@/components/Button';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { PhotoUploadStatus } from '@/components/photos/PhotoUploadStatus';
import type { KnownPitch } from '@/hooks/usePitchCache';
import { useTranslation } from '@/hooks/useTranslation';
import { usePitchPhotoKeys } from '../../hooks/usePhotoEdits';

export function PitchPhotos({ pitch, onEdit }: { pitch: KnownPitch; onEdit: () => void }) {
  const { t } = useTranslation();
  const { keys, othersKeys } = usePitchPhotoKeys(pitch);
  const hasOwn = keys.length > othersKeys.length;
  const withoutOwn = keys.length === 0 ? 'first' : 'add';
  return (
    <>
      <PhotoGallery large photoKeys={keys} />
      <PhotoUploadStatus photoKeys={keys} />
      {(hasOwn || keys.length < pitchLimits.photos) && (
        <Button
          compact
          kind={keys.length === 0 ? 'outline' : 'quiet'}
          icon={ImagePlus}
          label={t(`pitch.photos.${hasOwn ? 'change' : withoutOwn}`)}
          onPress={onEdit}
        />
      )}
    </>
  );
}
