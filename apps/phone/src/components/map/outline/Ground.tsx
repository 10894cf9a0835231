import type { PlanePoint } from '@caravan/rules';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { fonts, themed, usePalette } from '@/theme';
import { mapColoursOf } from '@/theme/mapColours';
import { worldWidth } from './camera';
import { routePath } from './routePath';
import { type Patch, type Tile, tilesIn, townsIn, useTileSet } from './tiles';

interface Props extends Patch {
  zoom: number;
  /** The patch's corner on the layer. */
  at: PlanePoint;
  route: readonly PlanePoint[];
}

/** Close in there is little to draw, and a faint grid shows that the map moves. */
const grid = { fromZoom: 9, step: 64 };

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
  const { land, water, border } = mapColoursOf(usePalette());
  return (
    <>
      {tile.land && <Path d={tile.land} fill={land} fillRule="evenodd" />}
      {tile.rivers && <Path d={tile.rivers} fill="none" stroke={water} strokeWidth={1.8 / scale} />}
      {tile.lakes && <Path d={tile.lakes} fill={water} fillRule="evenodd" />}
      {tile.borders && (
        <Path d={tile.borders} fill="none" stroke={border} strokeWidth={1 / scale} />
      )}
    </>
  );
});

const nameWidth = 200;

/** Outside the drawing and placed on the layer, so that a drag lays out only the new names. */
const TownName = memo(function TownName({ name, x, y }: PlanePoint & { name: string }) {
  return (
    <Text
      allowFontScaling={false}
      selectable={false}
      style={[useNameStyles().name, { left: x - nameWidth / 2, top: y - 17 }]}
    >
      {name}
    </Text>
  );
});

/** Land, water, borders, towns and the route, for one patch of the world. */
export const Ground = memo(function Ground({ zoom, route, at, ...patch }: Props) {
  const palette = usePalette();
  const colours = mapColoursOf(palette);
  const tileSet = useTileSet(zoom);
  const world = worldWidth(zoom);
  const tiles = tileSet ? tilesIn(patch, tileSet, world) : [];
  const scale = tileSet ? world / 2 ** tileSet.depth / tileSet.extent : 1;
  const towns = townsIn(patch, tiles, scale, zoom);
  const line = routePath(route, patch, world);

  return (
    <View aria-hidden style={styles.placed}>
      <View style={[styles.placed, { left: at.x, top: at.y }]}>
        <Svg width={patch.width} height={patch.height}>
          {tileSet && <Rect width={patch.width} height={patch.height} fill={colours.water} />}
          {tiles.map(({ key, tile, left, top }) => (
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
      {towns.map(({ key, name, x, y }) => (
        <TownName key={key} name={name} x={x + at.x} y={y + at.y} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ placed: { position: 'absolute', pointerEvents: 'none' } });

const useNameStyles = themed((palette) => ({
  name: {
    position: 'absolute',
    width: nameWidth,
    textAlign: 'center',
    fontFamily: fonts.regular,
    fontSize: 11,
    lineHeight: 14,
    color: mapColoursOf(palette).name,
  },
}));
