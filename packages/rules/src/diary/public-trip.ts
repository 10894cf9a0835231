import {
  sharingLimits,
  type DiaryEntry,
  type Position,
  type PublicEntry,
  type TripContent,
  type TripTeaser,
} from '@caravan/schema';
import { isOutside } from './hidden-circles';
import { thinRoute } from './route';

/** Only the named fields pass, so that nothing added to an entry later is public by accident. */
export function publicEntries(entries: readonly PublicEntry[], centres: readonly Position[]) {
  const cleared = entries.map(({ id, date, text, photoKeys, pitch, route }) => ({
    ...{ id, date, text, photoKeys },
    pitch:
      pitch && isOutside(centres, pitch)
        ? { id: pitch.id, name: pitch.name, lat: pitch.lat, lon: pitch.lon }
        : null,
    route: route.filter((point) => isOutside(centres, point)),
  }));
  const points = (list: readonly PublicEntry[]) => list.reduce((sum, e) => sum + e.route.length, 0);
  const pitches = (list: readonly PublicEntry[]) => list.filter(({ pitch }) => pitch).length;
  const share = sharingLimits.publicPoints / Math.max(1, points(cleared));
  return {
    entries: cleared.filter(showsAnything).map((entry) => ({
      ...entry,
      route: thinRoute(entry.route, Math.floor(entry.route.length * share)).map(({ lat, lon }) => ({
        lat,
        lon,
      })),
    })),
    hiddenPoints: points(entries) - points(cleared),
    hiddenPitches: pitches(entries) - pitches(cleared),
  };
}

export function showsAnything({ text, photoKeys, pitch, route }: PublicEntry): boolean {
  return text !== '' || photoKeys.length > 0 || pitch !== null || route.length > 0;
}

/** What stays public of an entry that its owner has changed: removals count, additions do not. */
export function afterRemovals(
  shown: PublicEntry,
  now: Pick<DiaryEntry, 'pitchId' | 'photoKeys' | 'text'>,
): PublicEntry {
  return {
    ...shown,
    text: now.text === '' ? '' : shown.text,
    photoKeys: shown.photoKeys.filter((key) => now.photoKeys.includes(key)),
    pitch: shown.pitch?.id === now.pitchId ? shown.pitch : null,
  };
}

export const photoKeysOf = ({ entries }: TripContent) => entries.flatMap((e) => e.photoKeys);

export function teaserOf(content: TripContent): TripTeaser {
  const { title, startDate, endDate, entries } = content;
  const opening = entries.find(({ text }) => text !== '')?.text ?? '';
  return {
    ...{ title, startDate, endDate },
    entryCount: entries.length,
    excerpt: Array.from(opening).slice(0, 200).join(''),
    photoKey: photoKeysOf(content)[0] ?? null,
  };
}
