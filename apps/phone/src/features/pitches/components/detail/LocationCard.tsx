import { distanceKm, formatCoordinates, plainCoordinates } from '@caravan/rules';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import type { KnownPitch } from '@/hooks/usePitchCache';
import { usePitchWords } from '@/hooks/usePitchWords';
import { usePosition } from '@/hooks/usePosition';
import { useTranslation } from '@/hooks/useTranslation';
import { copyText } from '@/services/device/clipboard.service';
import { shareText } from '@/services/device/shareText.service';
import { useAppDispatch } from '@/store';
import { showNotice } from '@/store/noticeSlice';
import { size } from '@/theme';
import { PinMap, pinMapHeight } from './PinMap';
import { Section } from './Section';

export function LocationCard({ pitch, hasScrolled }: { pitch: KnownPitch; hasScrolled: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { language } = useFormat();
  const words = usePitchWords();
  const { position } = usePosition({ ask: false });
  // The map is costly to draw, and mostly starts below the edge of the screen.
  const [startsInView, setStartsInView] = useState(false);
  const { height } = useWindowDimensions();
  const frame = useRef<View>(null);
  const checkFrame = () =>
    frame.current?.measureInWindow((_x, y, width) => {
      // A screen that is out of sight reports no size.
      if (width > 0 && y < height - size.control) setStartsInView(true);
    });
  const coordinates = plainCoordinates(pitch);

  const tell = (handing: Promise<'offered' | 'copied'>) =>
    void handing.then(
      (outcome) => outcome === 'copied' && dispatch(showNotice(t('pitch.location.copied'))),
      () => dispatch(showNotice(t('pitch.location.failed'))),
    );

  return (
    <Section title={t('pitch.location.title')}>
      <Card>
        <View ref={frame} onLayout={checkFrame} style={styles.map}>
          {(hasScrolled || startsInView) && <PinMap lat={pitch.lat} lon={pitch.lon} />}
        </View>
        <View>
          {pitch.facts.address !== null && <AppText selectable>{pitch.facts.address}</AppText>}
          <AppText variant="strong" selectable>
            {formatCoordinates(pitch, language, 5)}
          </AppText>
          {position && (
            <AppText variant="caption" tone="muted">
              {t('pitch.location.away', { distance: words.distance(distanceKm(position, pitch)) })}
            </AppText>
          )}
        </View>
        <Row wrap>
          <Button
            compact
            kind="outline"
            icon={Copy}
            label={t('pitch.location.copy')}
            aria-label={t('pitch.location.copyLabel')}
            onPress={() => tell(copyText(coordinates).then(() => 'copied'))}
            style={styles.action}
          />
          <Button
            compact
            kind="outline"
            icon={Share2}
            label={t('pitch.location.share')}
            aria-label={t('pitch.location.shareLabel')}
            onPress={() => tell(shareText(pitch.name, `${pitch.name}\n${coordinates}`))}
            style={styles.action}
          />
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  map: { height: pinMapHeight },
  action: { flexGrow: 1, flexShrink: 1 },
});
