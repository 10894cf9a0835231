import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from '@/hooks/useTranslation';
import { radius, space } from '@/theme';
import { Tappable } from '../Tappable';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';
import { UploadMark } from './UploadMark';

interface Props {
  photoKeys: readonly string[];
  /** A screen's lead pictures: tall, and sharp enough for that. */
  large?: boolean;
}

/** A row of photos. A tap opens one on the whole screen. */
export function PhotoGallery({ photoKeys, large = false }: Props) {
  const { t } = useTranslation();
  const [openAt, setOpenAt] = useState<number>();
  if (photoKeys.length === 0) return null;

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.row}
      >
        {photoKeys.map((key, index) => (
          <Tappable
            key={key}
            aria-label={t('photos.position', { number: index + 1, total: photoKeys.length })}
            onPress={() => setOpenAt(index)}
            style={large ? styles.large : styles.small}
          >
            <Photo
              photoKey={key}
              size={large && index === 0 ? 'full' : 'thumbnail'}
              style={[styles.photo, { borderRadius: large ? radius.card : radius.chip }]}
            />
            <UploadMark photoKey={key} />
          </Tappable>
        ))}
      </ScrollView>
      {openAt !== undefined && (
        <PhotoViewer photoKeys={photoKeys} startAt={openAt} onClose={() => setOpenAt(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexGrow: 1, gap: space.sm },
  small: { width: 104, height: 104 },
  large: { flexGrow: 1, width: 250, height: 200 },
  photo: { flex: 1 },
});
