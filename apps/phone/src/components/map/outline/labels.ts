import type { Language } from '@caravan/schema';
import type { Patch, PlacedTile, Tile } from './tiles';

/** One `name|x|y|minZoom` line a town. A lake adds its German name. */
function readLabels(tile: Tile) {
  return (tile.labels?.split('\n') ?? []).map((line) => {
    const [en = '', x, y, minZoom, de] = line.split('|');
    const names = { en, de: de ?? en };
    return {
      names,
      isLake: de !== undefined,
      x: Number(x),
      y: Number(y),
      minZoom: Number(minZoom),
    };
  });
}

const labelsByTile = new WeakMap<Tile, ReturnType<typeof readLabels>>();

function labelsOf(tile: Tile) {
  const labels = labelsByTile.get(tile) ?? readLabels(tile);
  labelsByTile.set(tile, labels);
  return labels;
}

const isWithin = (at: number, length: number) => at > 0 && at < length;

/** The towns and lakes to name at this zoom, each at a whole point of the patch. */
export function labelsIn(patch: Patch, tiles: PlacedTile[], zoom: number, language: Language) {
  return tiles.flatMap(({ key, tile, left, top, scale }) =>
    labelsOf(tile)
      .filter(
        ({ x, y, minZoom }) =>
          minZoom <= zoom + 0.2 &&
          isWithin(left + x * scale, patch.width) &&
          isWithin(top + y * scale, patch.height),
      )
      .map(({ names, isLake, x, y }) => ({
        key: `${key}/${x}/${y}`,
        name: names[language],
        isLake,
        x: Math.round(left + x * scale),
        y: Math.round(top + y * scale),
      })),
  );
}
