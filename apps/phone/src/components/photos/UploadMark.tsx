import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useAppSelector } from '@/store';
import { selectUnsentPhotos } from '@/store/photos/photosSlice';
import { radius, space, usePalette } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** Lies over a photo that the server does not have yet. `PhotoUploadStatus` says it in words. */
export function UploadMark({ photoKey }: { photoKey: string }) {
  const { surface } = usePalette();
  const format = useFormat();
  const unsent = useAppSelector((state) =>
    selectUnsentPhotos(state).find(({ key }) => key === photoKey),
  );
  const share = useAppSelector(({ photos: { sending } }) =>
    sending?.key === photoKey ? sending.share : undefined,
  );
  if (!unsent) return null;
  return (
    <View aria-hidden style={[styles.mark, { backgroundColor: surface }]}>
      {unsent.refusal ? (
        <Icon glyph={TriangleAlert} tone="bad" size={16} />
      ) : (
        <Icon glyph={CloudUpload} tone="accent" size={16} />
      )}
      {share !== undefined && (
        <AppText variant="captionStrong" maxFontSizeMultiplier={1.2}>
          {`${format.number(share * 100)}\u00a0%`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.badge,
  },
});
