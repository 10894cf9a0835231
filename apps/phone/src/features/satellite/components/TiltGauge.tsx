import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { usePaced } from '@/components/dial/paced';
import { useElevation } from '@/components/dial/useElevation';
import { useTranslation } from '@/hooks/useTranslation';
import { space, usePalette } from '@/theme';

const BAND_DEG = 1;
/** The gauge shows this much each side of the target. */
const REACH_DEG = 20;
const NEEDLE = 6;

/** How far the phone's top edge is raised, against the satellite's elevation. */
export function TiltGauge({ elevationDeg }: { elevationDeg: number }) {
  const { t } = useTranslation();
  const { raised, goodFill, text } = usePalette();
  const tiltDeg = usePaced(useElevation(), (deg) => deg);
  if (tiltDeg === null) return null;
  const offDeg = tiltDeg - Math.round(elevationDeg);
  const state = Math.abs(offDeg) <= BAND_DEG ? 'right' : offDeg < 0 ? 'raise' : 'lower';
  const left = `${50 + 49 * Math.max(-1, Math.min(1, offDeg / REACH_DEG))}%` as const;
  return (
    <View accessible testID="tilt-gauge" style={styles.gauge}>
      <AppText variant="captionStrong" tone={state === 'right' ? 'good' : 'text'}>
        {t(`satellite.tilt.${state}`, { tilt: tiltDeg, deg: Math.abs(offDeg) })}
      </AppText>
      <View style={[styles.track, { backgroundColor: raised }]}>
        <View style={[styles.band, { backgroundColor: goodFill }]} />
        <View style={[styles.needle, { left, backgroundColor: text }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { gap: space.sm, paddingBottom: space.xs },
  track: { height: 10, borderRadius: 5, alignItems: 'center' },
  band: { height: '100%', width: `${(100 * (BAND_DEG + 0.5)) / REACH_DEG}%` },
  needle: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: NEEDLE,
    marginLeft: -NEEDLE / 2,
    borderRadius: NEEDLE / 2,
  },
});
