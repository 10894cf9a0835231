import type { Position } from '@caravan/schema';
import Sun from 'lucide-react-native/icons/sun';
import CompassIcon from 'lucide-react-native/icons/compass';
import Navigation from 'lucide-react-native/icons/navigation-2';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet } from 'react-native';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from '../AppText';
import { Icon, type Glyph } from '../Icon';
import { Tappable, type TappableProps } from '../Tappable';
import { isTurnedByHand, type Compass } from './compass';
import { usePaced } from './paced';
import { useHeadingUp } from './useHeadingUp';
import { useSunCorrection } from './useSunCorrection';

interface CornerProps extends TappableProps {
  icon: Glyph;
  words: string;
  isOn?: boolean;
}

function Corner({ icon, words, isOn, style, ...props }: CornerProps) {
  const tone = isOn ? 'accent' : 'muted';
  return (
    <Tappable style={[styles.corner, style]} {...props}>
      <Icon glyph={icon} tone={tone} />
      <AppText variant="tab" tone={tone} maxFontSizeMultiplier={1}>
        {words}
      </AppText>
    </Tappable>
  );
}

export interface DialCornersProps {
  compass: Compass;
  position: Position;
  /** How far a button turns a heading that is set by hand. Without it there are no such buttons. */
  stepDeg?: number;
  onTurned?: () => void;
}

/** The dial's own controls, in the room that a circle leaves. */
export function DialCorners(props: DialCornersProps & { onAlign: () => void }) {
  const { compass, position, stepDeg, onTurned, onAlign } = props;
  const { t } = useTranslation();
  const [isHeadingUp, setHeadingUp] = useHeadingUp();
  const { correctionDeg } = useSunCorrection(position);
  const isLive = usePaced(compass.reading, ({ sensor }) => sensor === 'live');
  const isByHand = usePaced(compass.reading, isTurnedByHand);
  const step = (deg: number) => ({
    repeatable: true,
    words: `${Math.abs(deg)}°`,
    'aria-label': t(deg < 0 ? 'dial.stepLeft' : 'dial.stepRight', { deg: Math.abs(deg) }),
    onPress: () => {
      compass.turnBy(deg);
      onTurned?.();
    },
  });
  return (
    <>
      {isLive && (
        <Corner
          icon={Sun}
          words={t('dial.align.short')}
          aria-label={t('dial.align.open')}
          isOn={correctionDeg !== null}
          onPress={onAlign}
          style={styles.topLeft}
        />
      )}
      <Corner
        icon={isHeadingUp ? Navigation : CompassIcon}
        words={t(isHeadingUp ? 'dial.headingUp' : 'dial.northUp')}
        aria-label={t(isHeadingUp ? 'dial.toNorthUp' : 'dial.toHeadingUp')}
        isOn={isHeadingUp}
        onPress={() => setHeadingUp(!isHeadingUp)}
        style={styles.topRight}
      />
      {isByHand && stepDeg !== undefined && (
        <>
          <Corner icon={RotateCcw} {...step(-stepDeg)} style={styles.bottomLeft} />
          <Corner icon={RotateCw} {...step(stepDeg)} style={styles.bottomRight} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0 },
  bottomLeft: { bottom: 0, left: 0 },
  bottomRight: { bottom: 0, right: 0 },
});
