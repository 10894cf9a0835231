import type { Language, Position } from '@caravan/schema';
import { boundsAround, boundsCentre, type Bounds } from '../geo/bounds';
import { distanceKm } from '../geo/distance';
import { placeKey } from '../text/place-names';
import data from './places.json';
import { readTown, townLines, type Town } from './towns';

/** `country` is empty for a lake far from any town. */
export interface NamedPlace extends Town {
  kind: 'town' | 'lake';
  /** The area in which its pitches lie. */
  bounds: Bounds;
}

const townReachKm = 12;
const shoreDeg = 0.04;
/** Of each kind, only so many of the largest matches are ranked. */
const mostMatches = 200;

function townAt(index: number): NamedPlace {
  const town = readTown(townLines[index] ?? '');
  return { ...town, kind: 'town', bounds: boundsAround(town, townReachKm) };
}

const lakeLines = data.lakes.split('\n');

function lakeAt(index: number, language: Language): NamedPlace {
  const [en = '', de = '', country = '', ...edges] = (lakeLines[index] ?? '').split('|');
  const [south = 0, west = 0, north = 0, east = 0] = edges.map(Number);
  const bounds = {
    south: south - shoreDeg,
    west: west - shoreDeg,
    north: north + shoreDeg,
    east: east + shoreDeg,
  };
  return { kind: 'lake', name: { en, de }[language], country, bounds, ...boundsCentre(bounds) };
}

const [townKeys, lakeKeys] = [data.townKeys.split('\n'), data.lakeKeys.split('\n')];

/** 0 for the whole name, 1 for its start, 2 for the starts of its words in any order. */
function closeness(name: string, wanted: string, words: string[]): number {
  if (name.startsWith(wanted)) return name === wanted ? 0 : 1;
  return words.every((word) => ` ${name}`.includes(` ${word}`)) ? 2 : Infinity;
}

function matchesIn(keys: string[], wanted: string) {
  const words = wanted.split(' ');
  const longest = words.reduce((a, b) => (b.length > a.length ? b : a));
  const matches: { index: number; fit: number }[] = [];
  for (let index = 0; index < keys.length; index++) {
    const names = keys[index];
    if (!names?.includes(longest)) continue;
    const fit = Math.min(...names.split(',').map((name) => closeness(name, wanted, words)));
    if (fit === 0 || (fit < Infinity && matches.length < mostMatches)) matches.push({ index, fit });
  }
  return matches;
}

/**
 * Towns and lakes by name, best first: whole names lead, then the larger, and with `near` the nearer.
 * Lakes answer to their English, German and local names.
 */
export function findPlaces(
  text: string,
  { language, near, limit = 5 }: { language: Language; near?: Position | null; limit?: number },
): NamedPlace[] {
  const wanted = placeKey(text);
  if (wanted.length < 2) return [];
  const found = [
    // The list of lakes is led by distant giants, so all rank as a sizeable town.
    ...matchesIn(lakeKeys, wanted).map(({ index, fit }) => ({
      place: lakeAt(index, language),
      fit,
      rank: 1000 + index,
    })),
    ...matchesIn(townKeys, wanted).map(({ index, fit }) => ({
      place: townAt(index),
      fit,
      rank: 100 + index,
    })),
  ];
  return found
    .map(({ place, fit, rank }) => ({
      place,
      cost: (fit === 0 ? 1 : 30 * fit) * rank * (near ? 300 + distanceKm(near, place) : 1),
    }))
    .sort((a, b) => a.cost - b.cost)
    .slice(0, limit)
    .map(({ place }) => place);
}
