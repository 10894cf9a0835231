import Trash from 'lucide-react-native/icons/trash';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import type { KnownPitch } from '@/hooks/usePitchCache';
import { useRequest } from '@/hooks/useRequest';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppDispatch } from '@/store';
import { pitchApi } from '@/store/community/pitchApi';
import { showNotice } from '@/store/noticeSlice';
import { discardPhoto } from '@/store/photos/photoQueue';
import { usePitchPhotoKeys } from '../../hooks/usePhotoEdits';

interface Props {
  pitch: KnownPitch;
  onDeleted: () => void;
}

export function DeletePitchButton({ pitch, onDeleted }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [deletePitch] = pitchApi.useDeletePitchMutation();
  const photos = usePitchPhotoKeys(pitch);
  const { busy, failure, run } = useRequest();

  async function askAndDelete() {
    const agreed = await confirm({
      title: t('pitch.editor.deleteQuestion'),
      message: t('pitch.editor.deleteEffect'),
      action: t('common.delete'),
    });
    if (!agreed) return;
    await run(async () => {
      await deletePitch(pitch.id).unwrap();
      for (const key of photos.keys) dispatch(discardPhoto(key));
      dispatch(showNotice(t('pitch.editor.deleted')));
      onDeleted();
    });
  }

  return (
    <>
      {failure && <Banner tone="bad" message={failure.message} />}
      <Button
        compact
        kind="danger"
        icon={Trash}
        label={t('pitch.editor.delete')}
        busy={busy}
        onPress={() => void askAndDelete()}
      />
    </>
  );
}
