import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../Tappable';
import type { MapMarker } from '../map.types';
import { markerBox, MarkerFace } from '../MarkerFace';

interface Place {
  x: number;
  y: number;
}

/** Centres its child on a point of the layer. */
export function At({ x, y, raised, children }: Place & { raised?: boolean; children: ReactNode }) {
  const corner = { left: x - markerBox.width / 2, top: y - markerBox.height / 2 };
  return <View style={[styles.box, corner, raised && styles.raised]}>{children}</View>;
}

interface Props extends Omit<MapMarker, 'position'>, Place {
  onPress: ((id: string) => void) | undefined;
}

export const OutlineMarker = memo(function OutlineMarker({
  id,
  label,
  x,
  y,
  onPress,
  ...face
}: Props) {
  return (
    <At x={x} y={y} raised={face.selected}>
      {onPress ? (
        <Tappable aria-label={label} onPress={() => onPress(id)} style={styles.target}>
          <MarkerFace {...face} />
        </Tappable>
      ) : (
        <View accessible role="img" aria-label={label} style={styles.inert}>
          <MarkerFace {...face} />
        </View>
      )}
    </At>
  );
});

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    ...markerBox,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  raised: { zIndex: 1 },
  target: { alignItems: 'center', justifyContent: 'center' },
  inert: { pointerEvents: 'none' },
});
