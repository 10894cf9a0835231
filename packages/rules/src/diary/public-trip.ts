import {
  sharingLimits,
  type DiaryEntry,
  type Position,
  type PublicEntry,
  type TripContent,
  type TripTeaser,
} from '@caravan/schema';
import { isOutside } from './hidden-circles';
import { keepPoints, thinRoute } from './route';

/** Only the named fields pass, so that nothing added to an entry later is public by accident. */
export function publicEntries(entries: readonly PublicEntry[], centres: readonly Position[]) {
  const cleared = entries.map(({ id, date, text, photoKeys, pitch, route }) => ({
    ...{ id, date, text, photoKeys },
    pitch:
      pitch && isOutside(centres, pitch)
        ? { id: pitch.id, name: pitch.name, lat: pitch.lat, lon: pitch.lon }
        : null,
    route: keepPoints(route, (point) => isOutside(centres, point)),
  }));
  const points = (list: readonly PublicEntry[]) => list.reduce((sum, e) => sum + e.route.length, 0);
  const pitches = (list: readonly PublicEntry[]) => list.filter(({ pitch }) => pitch).length;
  const share = sharingLimits.publicPoints / Math.max(1, points(cleared));
  return {
    entries: cleared.filter(showsAnything).map((entry) => ({
      ...entry,
      route: thinRoute(entry.route, Math.floor(entry.route.length * share)).map(
        ({ lat, lon, afterBreak }) => ({
          lat,
          lon,
          ...(afterBreak && { afterBreak }),
        }),
      ),
    })),
    hiddenPoints: points(entries) - points(cleared),
    hiddenPitches: pitches(entries) - pitches(cleared),
  };
}

export function showsAnything({ text, photoKeys, pitch, route }: PublicEntry): boolean {
  return text !== '' || photoKeys.length > 0 || pitch !== null || route.length > 0;
}

const wordsOf = (text: string): string[] => text.match(/\S+/g) ?? [];
const sentencesOf = (text: string) => text.match(/[^]+?(?:[.!?…]\s+|\n\s*|$)/g) ?? [];
const spaced = (text: string) => wordsOf(text).join(' ');

/** The public sentences that the entry still has. One that was changed goes whole. */
function sentencesLeft(shown: string, now: string): string {
  const kept = new Set(sentencesOf(now).map(spaced));
  // The last one may have had no end, and have been continued.
  const isContinued = (sentence: string) => ` ${spaced(now)} `.includes(` ${spaced(sentence)} `);
  return sentencesOf(shown)
    .filter(
      (sentence, nth, all) =>
        kept.has(spaced(sentence)) || (nth === all.length - 1 && isContinued(sentence)),
    )
    .join('')
    .trimEnd();
}

/** The words of a public title that the trip's title still has. */
export function titleLeft(shown: string, now: string): string {
  const left = wordsOf(shown).filter((word) => wordsOf(now).includes(word));
  return left.length === wordsOf(shown).length ? shown : left.join(' ') || '…';
}

/** What stays public of an entry that its owner has changed: removals count, additions do not. */
export function afterRemovals(
  shown: PublicEntry,
  now: Pick<DiaryEntry, 'pitchId' | 'photoKeys' | 'text'>,
): PublicEntry {
  return {
    ...shown,
    text: sentencesLeft(shown.text, now.text),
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
