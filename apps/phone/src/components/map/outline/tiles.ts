import { useEffect, useState } from 'react';
import { worldWidth } from './camera';
import { blockLoaders, extent, levels } from './data';

type Layer = 'land' | 'builtUp' | 'lakes' | 'rivers' | 'borders' | 'roads' | 'motorways';

/** SVG paths in the tile's own units, and its names: see `labels.ts`. */
export type Tile = Partial<Record<Layer | 'labels', string>>;

/** One file: the closer tiles that replace one tile of the level before, by `x/y`. Open sea has none. */
type Block = Partial<Record<string, Tile>>;
type Blocks = Partial<Record<string, Block>>;

/** A part of the world, in points at some zoom. */
export interface Patch {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** A tile with its corner's place in a patch, and the points in each of its units. */
export interface PlacedTile {
  key: string;
  tile: Tile;
  left: number;
  top: number;
  scale: number;
}

/** The cells of one depth that a patch touches. `x` is on the world's first copy. */
function cellsIn(patch: Patch, zoom: number, depth: number) {
  const count = 2 ** depth;
  const size = worldWidth(zoom) / count;
  const cells = [];
  for (
    let column = Math.floor(patch.left / size);
    column * size < patch.left + patch.width;
    column++
  ) {
    for (let y = Math.floor(patch.top / size); y * size < patch.top + patch.height; y++) {
      const x = ((column % count) + count) % count;
      cells.push({
        key: `${depth}/${column}/${y}`,
        name: `${x}/${y}`,
        block: `${depth}-${x >> 2}-${y >> 2}`,
        closerBlock: `${depth + 2}-${x}-${y}`,
        left: column * size - patch.left,
        top: y * size - patch.top,
        scale: size / extent,
      });
    }
  }
  return cells;
}

const cellsShown = (patch: Patch, zoom: number) =>
  levels
    .filter(({ fromZoom }) => zoom >= fromZoom)
    .flatMap(({ depth }) => cellsIn(patch, zoom, depth));

let blocksRead: Blocks = {};

async function readBlock(name: string): Promise<void> {
  const block = await blockLoaders[name]?.();
  blocksRead = { ...blocksRead, [name]: block?.default };
}

/** The closest tiles for a patch. Only its own files are read, and coarser tiles stand in until then. */
export function useTiles(patch: Patch, zoom: number): PlacedTile[] | undefined {
  const [blocks, setBlocks] = useState(blocksRead);
  const cells = cellsShown(patch, zoom);
  const needed = new Set(cells.map(({ block }) => block).filter((name) => name in blockLoaders));
  const missing = [...needed].filter((name) => !blocks[name]).join();
  useEffect(() => {
    if (!missing) return;
    // A browser fetches them, and may be offline.
    void Promise.allSettled(missing.split(',').map(readBlock)).then(() => setBlocks(blocksRead));
  }, [missing]);

  if (Object.keys(blocks).length === 0) return undefined;
  return cells.flatMap(({ name, block, closerBlock, ...place }) => {
    const tile = blocks[block]?.[name];
    const isReplaced = needed.has(closerBlock) && blocks[closerBlock];
    return tile && !isReplaced ? [{ tile, ...place }] : [];
  });
}
