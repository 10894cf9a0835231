const zones = [
  ['Z1', 3000, 0],
  ['Z2', 1000, 600],
  ['Z3', 1000, -600],
  ['Z4', 0, 600],
  ['Z5', 0, -600],
  ['Z6', -2000, 600],
  ['Z7', -2000, -600],
].map(([code, xMm, yMm]) => ({ code, xMm, yMm }));

/** The zones with an outside front locker, and more fields by code. */
export const zonesWith = (fields = {}) =>
  zones.map((zone) => ({ ...zone, outside: zone.code === 'Z1', ...fields[zone.code] }));

export const caravanWith = (figures = {}) => ({
  zones,
  widthMm: 2400,
  axleToCouplingMm: 4000,
  emptyMassKg: 1200,
  gvmKg: 1500,
  emptyTongueKg: 60,
  carMaxTongueKg: 100,
  couplingMaxTongueKg: 100,
  ...figures,
});

let count = 0;
export const item = (zone, massKg, rest = {}) => ({
  id: `item-${++count}`,
  zone,
  massKg,
  qty: 1,
  ...rest,
});
