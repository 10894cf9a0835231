import { type Bounds, boundsCentre, boundsContain, fromMercator, toMercator } from '@caravan/rules';
import { useEffect, useState } from 'react';

/** SVG paths in the tile's own units, and one `name|x|y|minZoom` line a town. */
export type Tile = Partial<Record<'land' | 'lakes' | 'rivers' | 'borders' | 'towns', string>>;

/** The world cut into 2^depth tiles each way, by `scripts/outline-map/build.mjs`. */
export interface TileSet {
  depth: number;
  extent: number;
  /** By `x/y`. Open sea has none. */
  tiles: Partial<Record<string, Tile>>;
}

export interface Town {
  name: string;
  x: number;
  y: number;
  minZoom: number;
}

/** A part of the world, in points at some zoom. */
export interface Patch {
  left: number;
  top: number;
  width: number;
  height: number;
}

const loaders = {
  world: () => import('./data/world.json'),
  countries: () => import('./data/countries.json'),
  regions: () => import('./data/regions.json'),
};
type Detail = keyof typeof loaders;

const loaded: Partial<Record<Detail, TileSet>> = {};

const load = async (detail: Detail): Promise<TileSet> =>
  (loaded[detail] ??= (await loaders[detail]()).default);

function detailAt(zoom: number): Detail {
  if (zoom < 3.5) return 'world';
  return zoom < 6 ? 'countries' : 'regions';
}

/** The tiles for a zoom, read on first use. Until they are there, any others stand in. */
export function useTileSet(zoom: number): TileSet | undefined {
  const detail = detailAt(zoom);
  const [latest, setLatest] = useState<TileSet>();
  useEffect(() => {
    // A browser fetches these, so it takes the rest along while it still has a connection.
    const others = (Object.keys(loaders) as Detail[]).filter((name) => name !== detail);
    load(detail)
      .then(setLatest)
      .then(() => Promise.all(others.map(load)))
      // Markers still show on bare ground.
      .catch(() => undefined);
  }, [detail]);
  return loaded[detail] ?? latest;
}

/** The tiles that a patch touches, each with its corner's place in the patch. */
export function tilesIn(patch: Patch, { depth, tiles }: TileSet, world: number) {
  const count = 2 ** depth;
  const size = world / count;
  const found: { key: string; tile: Tile; left: number; top: number }[] = [];
  for (let x = Math.floor(patch.left / size); x * size < patch.left + patch.width; x++) {
    for (let y = Math.floor(patch.top / size); y * size < patch.top + patch.height; y++) {
      const tile = tiles[`${((x % count) + count) % count}/${y}`];
      const corner = { left: x * size - patch.left, top: y * size - patch.top };
      if (tile) found.push({ key: `${depth}/${x}/${y}`, tile, ...corner });
    }
  }
  return found;
}

const townsByTile = new WeakMap<Tile, Town[]>();

function townsOf(tile: Tile): Town[] {
  const towns =
    townsByTile.get(tile) ??
    (tile.towns?.split('\n') ?? []).map((line) => {
      const [name = '', x, y, minZoom] = line.split('|');
      return { name, x: Number(x), y: Number(y), minZoom: Number(minZoom) };
    });
  townsByTile.set(tile, towns);
  return towns;
}

const isWithin = (at: number, length: number) => at > 0 && at < length;

/** The towns to name at this zoom, each at a whole point of the patch. */
export function townsIn(
  patch: Patch,
  tiles: ReturnType<typeof tilesIn>,
  scale: number,
  zoom: number,
) {
  return tiles.flatMap(({ key, tile, left, top }) =>
    townsOf(tile)
      .filter(
        ({ x, y, minZoom }) =>
          minZoom <= zoom + 0.2 &&
          isWithin(left + x * scale, patch.width) &&
          isWithin(top + y * scale, patch.height),
      )
      .map(({ name, x, y }) => ({
        key: `${key}/${x}/${y}`,
        name,
        x: Math.round(left + x * scale),
        y: Math.round(top + y * scale),
      })),
  );
}

/** The most prominent town within a box, or undefined. It looks in the tile at the box's middle. */
export async function mainTownIn(bounds: Bounds): Promise<string | undefined> {
  const { depth, extent, tiles } = await load('regions');
  const count = 2 ** depth;
  const middle = toMercator(boundsCentre(bounds));
  const [column, row] = [Math.floor(middle.x * count), Math.floor(middle.y * count)];
  // A tile lists its towns largest first.
  return townsOf(tiles[`${column}/${row}`] ?? {}).find(({ x, y }) =>
    boundsContain(
      bounds,
      fromMercator({ x: (column + x / extent) / count, y: (row + y / extent) / count }),
    ),
  )?.name;
}
