import { boundsCentre, kmPerViewPoint, roundLengthWithin } from '@caravan/rules';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { usePalette } from '@/theme';
import { AppText } from '../AppText';
import type { MapView } from './map.types';

const longestBar = 96;

export function ScaleBar({ bounds, zoom, style }: MapView & { style: ViewStyle }) {
  const { muted } = usePalette();
  const format = useFormat();
  const unit = format.unit('distance');
  const unitsPerPoint = kmPerViewPoint({ ...boundsCentre(bounds), zoom }) / unit.size;
  const length = roundLengthWithin(longestBar * unitsPerPoint);
  return (
    <View aria-hidden style={[styles.scale, style]}>
      <AppText variant="note" tone="muted" maxFontSizeMultiplier={1.2}>
        {`${format.number(length, 3)} ${unit.symbol}`}
      </AppText>
      <View style={[styles.bar, { width: length / unitsPerPoint, borderColor: muted }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { alignSelf: 'flex-start', pointerEvents: 'none' },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
