import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useOnline } from '@/hooks/useOnline';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppDispatch, useAppSelector } from '@/store';
import { discardPhoto, retryPhotos } from '@/store/photos/photoQueue';
import { selectUnsentPhotos } from '@/store/photos/photosSlice';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { confirm } from '../confirm';

/** What is still to be uploaded, of these photos or of all. Nothing shows once all have arrived. */
export function PhotoUploadStatus({ photoKeys }: { photoKeys?: readonly string[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const failures = useAppSelector((state) => state.photos.failures);
  const unsent = useAppSelector(selectUnsentPhotos).filter(
    ({ key }) => photoKeys?.includes(key) ?? true,
  );
  const refused = unsent.filter(({ refusal }) => refusal !== null);
  const waiting = unsent.filter(({ refusal }) => refusal === null);
  const isStuck = waiting.some(({ key }) => key in failures);
  const retry = { label: t('common.retry'), onPress: () => dispatch(retryPhotos()) };
  // A diary photo is removed in its entry. A pitch that refuses one may itself be gone.
  const unwanted = refused.filter(({ pitchId }) => pitchId !== null);

  async function giveUp() {
    const agreed = await confirm({
      title: t('photos.giveUp'),
      message: t('photos.giveUpEffect', { count: unwanted.length }),
      action: t('common.discard.action'),
    });
    if (agreed) for (const { key } of unwanted) dispatch(discardPhoto(key));
  }

  return (
    <>
      {refused[0] && (
        <Banner
          tone="bad"
          message={t('photos.refused', { count: refused.length, reason: refused[0].refusal })}
          action={retry}
        />
      )}
      {unwanted.length > 0 && (
        <Button compact kind="quiet" label={t('photos.giveUp')} onPress={() => void giveUp()} />
      )}
      {waiting.length > 0 && (
        <Banner
          icon={CloudUpload}
          message={t(online && !isStuck ? 'photos.uploading' : 'photos.waiting', {
            count: waiting.length,
          })}
          action={online && isStuck ? retry : undefined}
        />
      )}
    </>
  );
}
