import { namedLakes, towns } from './places.mjs';

const firstZoom = 3;
const lastZoom = 12;
/** The room that a name keeps to itself, in points. */
const room = { width: 76, height: 38 };
const letterWidth = 6.5;

/** The people that a town needs to be named at each zoom; closer in, every town is. */
const leastPopulation = new Map([
  [3, 1_500_000],
  [4, 400_000],
  [5, 100_000],
  [6, 20_000],
  [7, 10_000],
  [8, 4_000],
]);

/** A lake is named as early as a town with so many people for each of its square kilometres. */
const peoplePerKm2 = 200;

/** Names on the Web Mercator unit square, each with the zoom from which it has room. */
export function placeLabels() {
  const labels = [
    ...towns.map((town) => ({ ...town, de: undefined })),
    ...namedLakes.map((lake) => ({
      ...lake,
      name: lake.en,
      weight: 5000 + lake.km2 * peoplePerKm2,
    })),
  ]
    .map(({ name, de, lat, lon, weight }) => ({
      name,
      de,
      weight,
      x: lon / 360 + 0.5,
      y: 0.5 - Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI),
      minZoom: Infinity,
    }))
    .sort((a, b) => b.weight - a.weight);

  for (let zoom = firstZoom; zoom <= lastZoom; zoom++) {
    const across = (256 * 2 ** zoom) / room.width;
    const down = (256 * 2 ** zoom) / room.height;
    /** @type {Map<string, typeof labels[number]>} */
    const cells = new Map();
    const cellOf = (/** @type {typeof labels[number]} */ { x, y }, dx = 0, dy = 0) =>
      `${Math.floor(x * across) + dx}/${Math.floor(y * down) + dy}`;
    for (const label of labels) if (label.minZoom < zoom) cells.set(cellOf(label), label);
    for (const label of labels) {
      if (label.minZoom < zoom || label.weight < (leastPopulation.get(zoom) ?? 0)) continue;
      const crowded = [-2, -1, 0, 1, 2]
        .flatMap((dx) => [-1, 0, 1].map((dy) => cells.get(cellOf(label, dx, dy))))
        .some((other) => {
          if (!other) return false;
          const names = ((label.name.length + other.name.length) / 2) * letterWidth;
          const apart = Math.abs(other.x - label.x) * across * room.width;
          return apart < Math.max(room.width, names) && Math.abs(other.y - label.y) * down < 1;
        });
      if (crowded) continue;
      label.minZoom = zoom;
      cells.set(cellOf(label), label);
    }
  }
  return labels.filter(({ minZoom }) => minZoom <= lastZoom);
}
