/** @typedef {{ lat: number, lon: number }} Position */

/** @param {Position} position */
export const isInEurope = ({ lat, lon }) => lat > 34 && lat < 72 && lon > -25 && lon < 34;

/** Where people tow caravans: these parts get the closest level and the smaller towns. */
const touringAreas = [
  { south: 27, north: 34, west: -19, east: -13 },
  { south: 36, north: 40, west: -32, east: -24 },
  { south: 24, north: 52, west: -128, east: -60 },
  { south: -48, north: -10, west: 112, east: 179 },
  { south: -35, north: -22, west: 16, east: 33 },
];

/** @param {Position} position */
export const isToured = (position) =>
  isInEurope(position) ||
  touringAreas.some(
    ({ south, north, west, east }) =>
      position.lat > south && position.lat < north && position.lon > west && position.lon < east,
  );
