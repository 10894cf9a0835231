import type { Position } from '@caravan/schema';
import { wrapLongitude } from './distance';
import { toMercator, type ViewSize, worldWidthAt } from './projection';

/**
 * Groups the places whose markers would overlap at a zoom. Each group is led by its earliest
 * member, and no two leaders overlap, so give the most important places first.
 */
export function groupCrowded<Place extends Position>(
  places: readonly Place[],
  zoom: number,
  marker: ViewSize,
): [Place, ...Place[]][] {
  const world = worldWidthAt(zoom);
  const groups: { y: number; members: [Place, ...Place[]] }[] = [];
  for (const place of places) {
    const y = toMercator(place).y * world;
    const overlapping = groups.find(
      (group) =>
        Math.abs(group.y - y) < marker.height &&
        (Math.abs(wrapLongitude(group.members[0].lon - place.lon)) / 360) * world < marker.width,
    );
    if (overlapping) overlapping.members.push(place);
    else groups.push({ y, members: [place] });
  }
  return groups.map(({ members }) => members);
}
