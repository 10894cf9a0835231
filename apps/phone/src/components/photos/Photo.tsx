import type { PhotoSize } from '@caravan/schema';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useOnline } from '@/hooks/useOnline';
import { photoFiles, type OpenPhoto } from '@/services/device/photoFiles.service';
import { useAppSelector } from '@/store';
import { selectKeysInDiary } from '@/store/photos/photosSlice';
import { usePalette } from '@/theme';
import { Icon } from '../Icon';

// Another device may still be uploading the photo.
const retryAfterMs = [3000, 10_000, 30_000, 60_000];

interface Props {
  photoKey: string;
  size?: PhotoSize;
  /** What a screen reader says. Without it the photo is decoration. */
  label?: string;
  /** Shows the whole photo instead of filling the box. */
  whole?: boolean;
  style?: StyleProp<ViewStyle>;
}

function usePhotoSource(photoKey: string, size: PhotoSize) {
  const online = useOnline();
  const localOwner = useAppSelector(({ photos, session }) =>
    photoKey in photos.local ? session.user?.id : undefined,
  );
  const diaryOwner = useAppSelector((state) =>
    selectKeysInDiary(state).has(photoKey) ? state.session.user?.id : undefined,
  );
  const [source, setSource] = useState<OpenPhoto['source']>();
  const [hasFailed, setFailed] = useState(false);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const fromServer = () =>
      diaryOwner
        ? photoFiles.openPrivate(diaryOwner, photoKey, size)
        : photoFiles.openRemote(photoKey, size);
    // If the file on the device is damaged, the server may have the photo.
    const opening =
      localOwner && attempt % 2 === 0 ? photoFiles.openLocal(localOwner, photoKey) : fromServer();
    let isWanted = true;
    opening.then(
      (photo) => {
        if (!isWanted) return;
        setSource(photo.source);
        setFailed(false);
      },
      () => isWanted && setFailed(true),
    );
    return () => {
      isWanted = false;
      opening.then((photo) => photo.close?.()).catch(() => undefined);
    };
  }, [photoKey, size, localOwner, diaryOwner, attempt]);

  useEffect(() => {
    const delay = retryAfterMs[attempt];
    if (!hasFailed || !online || delay === undefined) return undefined;
    const timer = setTimeout(() => setAttempt(attempt + 1), delay);
    return () => clearTimeout(timer);
  }, [hasFailed, online, attempt]);

  return { source, hasFailed, onError: () => setFailed(true) };
}

function LoadedPhoto({ photoKey, size = 'thumbnail', label, whole, style }: Props) {
  const { raised } = usePalette();
  const { source, hasFailed, onError } = usePhotoSource(photoKey, size);
  const isShown = source !== undefined && !hasFailed;
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={[styles.frame, !whole && { backgroundColor: raised }, style]}
    >
      {isShown ? (
        <Image
          source={source}
          resizeMode={whole ? 'contain' : 'cover'}
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon glyph={hasFailed ? ImageOff : ImageIcon} tone="muted" size={24} />
      )}
    </View>
  );
}

/** A photo from this device if it is here, otherwise from the server. */
export function Photo(props: Props) {
  // A recycled list row must never show the previous row's photo.
  return <LoadedPhoto key={props.photoKey} {...props} />;
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
