import type { CaravanShape } from '../caravans/geometry';
import { placesOf } from '../caravans/places';
import type { LoadCaravan, ZonePosition } from './model';

type Zoned = Pick<LoadCaravan, 'zones'>;

const isAsStored = (caravan: Zoned): caravan is Zoned & CaravanShape =>
  'layout' in caravan && !caravan.zones.some((zone) => 'room' in zone);

const known = new WeakMap<Zoned, readonly ZonePosition[]>();

/** The zones with their rooms. An outfit names them; a caravan as it is stored has only its layout. */
export function zonesWithRooms(caravan: Zoned): readonly ZonePosition[] {
  if (!isAsStored(caravan)) return caravan.zones;
  const zones = known.get(caravan) ?? placesOf(caravan);
  known.set(caravan, zones);
  return zones;
}
