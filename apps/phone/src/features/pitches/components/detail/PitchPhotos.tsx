import { pitchLimits, type PitchDetail } from '@caravan/schema';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { PhotoGallery } from '../../../../components/photos/PhotoGallery';
import { PhotoStrip } from '../../../../components/photos/PhotoStrip';
import { PhotoUploadStatus } from '../../../../components/photos/PhotoUploadStatus';
import { Sheet } from '../../../../components/sheet/Sheet';
import { useRequest } from '../../../../hooks/useRequest';
import { usePhotoEdits, usePitchPhotoKeys } from '../editor/usePhotoEdits';

function PhotosSheet({ pitch, onClose }: { pitch: PitchDetail; onClose: () => void }) {
  const { t } = useTranslation();
  const photos = usePhotoEdits(pitch);
  const { busy, failure, run } = useRequest();
  return (
    <Sheet
      title={t('pitch.photos.title')}
      subtitle={t('pitch.photos.public')}
      dirty={photos.isDirty}
      onClose={onClose}
      footer={
        <>
          {failure && <Banner tone="bad" message={failure.message} />}
          <Button
            label={t('pitch.photos.save')}
            disabled={!photos.isDirty}
            busy={busy}
            onPress={() => void run(() => photos.saveTo(pitch.id).then(onClose))}
          />
        </>
      }
    >
      <PhotoStrip {...photos.field} />
    </Sheet>
  );
}

export function PitchPhotos({ pitch }: { pitch: PitchDetail }) {
  const { t } = useTranslation();
  const [isEditing, setEditing] = useState(false);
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
          onPress={() => setEditing(true)}
        />
      )}
      {isEditing && <PhotosSheet pitch={pitch} onClose={() => setEditing(false)} />}
    </>
  );
}
