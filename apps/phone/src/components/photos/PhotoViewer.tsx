import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/hooks/useTranslation';
import { darkPalette, PaletteContext, space } from '@/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { TapShield } from '../TapShield';
import { Photo } from './Photo';

const SWIPE_POINTS = 48;

interface Props {
  photoKeys: readonly string[];
  startAt: number;
  onClose: () => void;
}

/** One photo at a time on the whole screen, always on a dark ground. */
export function PhotoViewer({ photoKeys, startAt, onClose }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [wanted, setWanted] = useState(startAt);
  const swipeStartX = useRef(0);
  const total = photoKeys.length;
  const index = Math.min(wanted, total - 1);
  const photoKey = photoKeys[index];
  const position = t('photos.position', { number: index + 1, total });
  const step = (by: number) => setWanted((index + by + total) % total);

  return (
    <Modal
      aria-label={t('photos.title')}
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
    >
      <PaletteContext value={darkPalette}>
        <View
          style={[
            styles.viewer,
            {
              paddingTop: insets.top,
              paddingBottom: insets.bottom,
              paddingLeft: insets.left,
              paddingRight: insets.right,
            },
          ]}
        >
          <View
            style={styles.fill}
            onStartShouldSetResponder={() => true}
            onResponderGrant={({ nativeEvent }) => void (swipeStartX.current = nativeEvent.pageX)}
            onResponderRelease={({ nativeEvent }) => {
              const swiped = swipeStartX.current - nativeEvent.pageX;
              if (Math.abs(swiped) > SWIPE_POINTS) step(Math.sign(swiped));
            }}
          >
            {photoKey && (
              <Photo whole photoKey={photoKey} size="full" label={position} style={styles.fill} />
            )}
          </View>
          <Row style={styles.controls}>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            <AppText variant="strong" aria-live="polite" style={styles.position}>
              {position}
            </AppText>
            {total > 1 && (
              <>
                <IconButton
                  icon={ChevronLeft}
                  repeatable
                  label={t('photos.previous')}
                  onPress={() => step(-1)}
                />
                <IconButton
                  icon={ChevronRight}
                  repeatable
                  label={t('photos.next')}
                  onPress={() => step(1)}
                />
              </>
            )}
          </Row>
        </View>
      </PaletteContext>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: darkPalette.background },
  fill: { flex: 1 },
  controls: { padding: space.lg },
  position: { flex: 1, paddingHorizontal: space.sm },
});
