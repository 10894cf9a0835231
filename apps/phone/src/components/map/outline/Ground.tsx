import type { PlanePoint } from '@caravan/rules';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useFormat } from '@/hooks/useFormat';
import { fonts, themed, usePalette } from '@/theme';
import { mapColoursOf } from '@/theme/mapColours';
import { worldWidth } from './camera';
import { labelsIn } from './labels';
import { routePath, type RouteCorner } from './routePath';
import { type Patch, type Tile, useTiles } from './tiles';

interface Props extends Patch {
  zoom: number;
  /** The patch's corner on the layer. */
  at: PlanePoint;
  route: readonly RouteCorner[];
}

/** Close in there is little to draw, and a faint grid shows that the map moves. */
const grid = { fromZoom: 11, step: 64 };

function gridPath({ left, top, width, height }: Patch): string {
  const lines = (from: number, length: number) =>
    Array.from(
      { length: Math.ceil(length / grid.step) },
      (_, line) => (Math.ceil(from / grid.step) + line) * grid.step - from,
    );
  return [
    ...lines(left, width).map((x) => `M${x} 0v${height}`),
    ...lines(top, height).map((y) => `M0 ${y}h${width}`),
  ].join('');
}

const Shapes = memo(function Shapes({ tile, scale }: { tile: Tile; scale: number }) {
  const colours = mapColoursOf(usePalette());
  const area = (path: string | undefined, fill: string) =>
    path && <Path d={path} fill={fill} fillRule="evenodd" />;
  const line = (path: string | undefined, stroke: string, points: number) =>
    path && <Path d={path} fill="none" stroke={stroke} strokeWidth={points / scale} />;
  return (
    <>
      {area(tile.land, colours.land)}
      {area(tile.builtUp, colours.builtUp)}
      {line(tile.rivers, colours.water, 1.8)}
      {area(tile.lakes, colours.water)}
      {line(tile.borders, colours.border, 1)}
      {line(tile.roads, colours.road, 1)}
      {line(tile.motorways, colours.motorway, 1.8)}
    </>
  );
});

const nameWidth = 200;

/** Outside the drawing and placed on the layer, so that a drag lays out only the new names. */
const Label = memo(function Label({
  name,
  isLake,
  x,
  y,
}: PlanePoint & { name: string; isLake: boolean }) {
  const { label, lake } = useLabelStyles();
  return (
    <Text
      allowFontScaling={false}
      selectable={false}
      style={[label, isLake && lake, { left: x - nameWidth / 2, top: y - (isLake ? 7 : 17) }]}
    >
      {name}
    </Text>
  );
});

/** Land, water, roads, names and the route, for one patch of the world. */
export function Ground({ zoom, route, at, ...patch }: Props) {
  const palette = usePalette();
  const colours = mapColoursOf(palette);
  const { language } = useFormat();
  const tiles = useTiles(patch, zoom);
  const labels = labelsIn(patch, tiles ?? [], zoom, language);
  const towns = labels.filter(({ isLake }) => !isLake);
  const line = routePath(route, patch, worldWidth(zoom));

  return (
    <View aria-hidden style={styles.placed}>
      <View style={[styles.placed, { left: at.x, top: at.y }]}>
        <Svg width={patch.width} height={patch.height}>
          {tiles && <Rect width={patch.width} height={patch.height} fill={colours.water} />}
          {tiles?.map(({ key, tile, left, top, scale }) => (
            <G key={key} transform={`translate(${left} ${top}) scale(${scale})`}>
              <Shapes tile={tile} scale={scale} />
            </G>
          ))}
          {zoom >= grid.fromZoom && <Path d={gridPath(patch)} stroke={colours.grid} />}
          {line !== '' && (
            <Path
              testID="route-line"
              d={line}
              fill="none"
              stroke={palette.accent}
              strokeWidth={4}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          )}
          {towns.length > 0 && (
            <Path
              d={towns.map(({ x, y }) => `M${x - 2} ${y}a2 2 0 1 0 0-.1z`).join('')}
              fill={colours.name}
            />
          )}
        </Svg>
      </View>
      {labels.map(({ key, x, y, ...label }) => (
        <Label key={key} {...label} x={x + at.x} y={y + at.y} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ placed: { position: 'absolute', pointerEvents: 'none' } });

const useLabelStyles = themed((palette) => ({
  lake: { color: mapColoursOf(palette).lakeName },
  label: {
    position: 'absolute',
    width: nameWidth,
    textAlign: 'center',
    fontFamily: fonts.regular,
    fontSize: 11,
    lineHeight: 14,
    color: mapColoursOf(palette).name,
  },
}));
