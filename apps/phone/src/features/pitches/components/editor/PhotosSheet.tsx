import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Sheet } from '@/components/sheet/Sheet';
import type { KnownPitch } from '@/hooks/usePitchCache';
import { useRequest } from '@/hooks/useRequest';
import { useTranslation } from '@/hooks/useTranslation';
import { usePhotoEdits } from '../../hooks/usePhotoEdits';

export function PhotosSheet({ pitch, onClose }: { pitch: KnownPitch; onClose: () => void }) {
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
