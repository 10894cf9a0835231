import { boundsCentre, kmPerViewPoint, roundLengthWithin } from '@caravan/rules';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { usePalette } from '@/theme';
import { AppText } from '../AppText';
import type { MapView } from './map.types';

const longestBar = 96;

export function ScaleBar({ bounds, zoom }: MapView) {
  const { muted } = usePalette();
  const format = useFormat();
  const unit = format.unit('distance');
  const unitsPerPoint = kmPerViewPoint({ ...boundsCentre(bounds), zoom }) / unit.size;
  const length = roundLengthWithin(longestBar * unitsPerPoint);
  return (
    <View aria-hidden style={styles.scale}>
      <AppText variant="note" tone="muted" maxFontSizeMultiplier={1.2}>
        {`${format.number(length, 3)} ${unit.symbol}`}
      </AppText>
      <View style={[styles.bar, { width: length / unitsPerPoint, borderColor: muted }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { pointerEvents: 'none' },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
