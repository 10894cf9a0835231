import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet } from 'react-native';
import { useTranslation } from '@/hooks/useTranslation';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import type { Compass } from './compass';
import { usePaced } from './paced';

const STEP_DEG = 5;

interface Props {
  compass: Compass;
  onAlign: () => void;
  /** Offers to hold a heading and to turn it round, as for the two ways into a pitch. */
  reversible?: boolean;
}

export function CompassActions({ compass, reversible, onAlign }: Props) {
  const { t } = useTranslation();
  const sensor = usePaced(compass.reading, (reading) => reading.sensor);
  const held = usePaced(compass.reading, (reading) => reading.held);
  const shared = { compact: true, kind: 'outline', style: styles.button } as const;
  const reverse = reversible && (
    <Button
      {...shared}
      icon={ArrowUpDown}
      label={t('dial.reverse')}
      onPress={() => compass.turnBy(180)}
    />
  );

  if (sensor === 'missing') {
    return (
      <Row style={styles.centred}>
        <IconButton
          icon={RotateCcw}
          label={t('dial.stepLeft', { deg: STEP_DEG })}
          onPress={() => compass.turnBy(-STEP_DEG)}
        />
        {reverse}
        <IconButton
          icon={RotateCw}
          label={t('dial.stepRight', { deg: STEP_DEG })}
          onPress={() => compass.turnBy(STEP_DEG)}
        />
      </Row>
    );
  }
  const disabled = sensor === 'waiting';
  return (
    <Row style={styles.even}>
      {held ? (
        reverse
      ) : (
        <Button
          {...shared}
          disabled={disabled}
          icon={Crosshair}
          label={t('dial.align.open')}
          onPress={onAlign}
        />
      )}
      {reversible && (
        <Button
          {...shared}
          kind="primary"
          disabled={disabled}
          icon={held ? Play : Pause}
          label={t(held ? 'dial.release' : 'dial.hold')}
          onPress={() => compass.hold(!held)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
  even: { alignItems: 'stretch', flexWrap: 'wrap' },
  button: { flexGrow: 1, flexShrink: 1 },
});
