import type { PhotoSize } from '@caravan/schema';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useOnline } from '@/hooks/useOnline';
import { photoFiles, type OpenPhoto } from '@/services/device/photoFiles.service';
import { useAppSelector } from '@/store';
import { keptFileOf, selectKeptPhotos } from '@/store/community/keptAreas';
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
  const userId = useAppSelector((state) => state.session.user?.id);
  const isOwn = useAppSelector((state) => photoKey in state.photos.local);
  const isKept = useAppSelector((state) => selectKeptPhotos(state).has(photoKey));
  const diaryOwner = useAppSelector((state) =>
    selectKeysInDiary(state).has(photoKey) ? userId : undefined,
  );
  const [source, setSource] = useState<OpenPhoto['source']>();
  const [hasFailed, setFailed] = useState(false);
  const [attempt, setAttempt] = useState(0);
  // Device and server take turns, since either's file may be missing. A kept copy is only small.
  const deviceTurn = isOwn || size === 'thumbnail' ? 0 : 1;
  const held = isOwn ? photoKey : isKept && keptFileOf(photoKey);
  const file = held && (!online || attempt % 2 === deviceTurn) && held;

  useEffect(() => {
    const fromServer = () =>
      diaryOwner
        ? photoFiles.openPrivate(diaryOwner, photoKey, size)
        : photoFiles.openRemote(photoKey, size);
    const opening = file && userId ? photoFiles.openLocal(userId, file) : fromServer();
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
  }, [photoKey, size, file, userId, diaryOwner, attempt]);

  useEffect(() => {
    const delay = isKept && attempt === 0 ? 0 : retryAfterMs[attempt];
    if (!hasFailed || !online || delay === undefined) return undefined;
    const timer = setTimeout(() => setAttempt(attempt + 1), delay);
    return () => clearTimeout(timer);
  }, [hasFailed, online, isKept, attempt]);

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
