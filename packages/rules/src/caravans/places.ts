import type { Language, Localized, Zone, ZoneCode } from '@caravan/schema';
import type { Room } from '../load/model';
import { foldText } from '../text/fold';
import { type Area, type CaravanShape, furnitureOf } from './geometry';
import type { FurnitureKind } from './layouts';

/** A zone as an owner speaks of it: "Under the bed", "left", and the two joined as its name. */
export interface ZonePlace {
  title: Localized;
  where: Localized;
  name: Localized;
  outside: boolean;
  room?: Room;
}

type ZoneFacts = Pick<Zone, 'code' | 'xMm' | 'yMm'> & Partial<Pick<Zone, 'label' | 'outside'>>;

const titles = {
  locker: { en: 'Front locker', de: 'Deichselkasten' },
  bed: { en: 'Under the bed', de: 'Unterm Bett' },
  bunk: { en: 'Under the bunks', de: 'Etagenbett' },
  frontSeats: { en: 'Front seats', de: 'Sitze vorn' },
  seats: { en: 'Dinette', de: 'Sitzgruppe' },
  rearSeats: { en: 'Rear seats', de: 'Sitze hinten' },
  kitchen: { en: 'Kitchen', de: 'Küche' },
  washroom: { en: 'Washroom', de: 'Bad' },
  wardrobe: { en: 'Wardrobe', de: 'Schrank' },
  front: { en: 'Front', de: 'Vorn' },
  axle: { en: 'Over the axle', de: 'Über der Achse' },
  rear: { en: 'Rear', de: 'Hinten' },
} satisfies Record<string, Localized>;
type Title = keyof typeof titles;

const sides = {
  left: { en: 'left', de: 'links' },
  right: { en: 'right', de: 'rechts' },
  outside: { en: 'outside', de: 'außen' },
  inside: { en: 'inside', de: 'innen' },
} satisfies Record<string, Localized>;

const washroomWords =
  /\b(washroom|bathroom|shower|toilet|en ?suite|dusch|badezimmer|waschraum|nasszelle)|\b(wc|loo|klo|(heck)?bad)\b/;

/** An owner's name for a zone overrules the layout, which is only the nearest family. */
function roomCalled(label: string): Room | undefined {
  const words = foldText(label);
  if (washroomWords.test(words)) return 'washroom';
  return /kitchen|galley|kuche/.test(words) ? 'kitchen' : undefined;
}

/** Further than this from any furniture, a zone is named for its part of the floor. */
const reachMm = 500;
const overAxleMm = 800;

function byRow<Value>(xMm: number, [front, middle, rear]: readonly [Value, Value, Value]): Value {
  if (Math.abs(xMm) <= overAxleMm) return middle;
  return xMm > 0 ? front : rear;
}

function titleOf(kind: FurnitureKind, xMm: number): Title | undefined {
  if (kind === 'table') return undefined;
  if (kind === 'double' || kind === 'single') return 'bed';
  return kind === 'seat' ? byRow(xMm, ['frontSeats', 'seats', 'rearSeats']) : kind;
}

const distanceTo = (area: Area, { xMm, yMm }: ZoneFacts) =>
  Math.hypot(
    Math.max(area.rearMm - xMm, xMm - area.frontMm, 0),
    Math.max(area.rightMm - yMm, yMm - area.leftMm, 0),
  );

const localized = (words: (language: Language) => string): Localized => ({
  en: words('en'),
  de: words('de'),
});

/** The zones with the names of the furniture that they lie in. No two share a name. */
export function placesOf<Facts extends ZoneFacts>(
  caravan: CaravanShape & { zones: readonly Facts[] },
): (Facts & ZonePlace)[] {
  const furniture = furnitureOf(caravan);
  const taken = new Set<string>();

  function placeOf(zone: Facts): ZonePlace {
    const outside = zone.outside ?? zone.code === 'Z1';
    const side = zone.yMm === 0 ? undefined : zone.yMm > 0 ? 'left' : 'right';
    const where = sides[side ?? (outside ? 'outside' : 'inside')];
    const { label } = zone;
    if (label) {
      const name = localized(() => label);
      return { title: name, name, where, outside, room: roomCalled(label) };
    }

    const nearby = furniture
      .filter((piece) => piece.kind !== 'locker' && distanceTo(piece, zone) <= reachMm)
      .sort((a, b) => distanceTo(a, zone) - distanceTo(b, zone))
      .flatMap(({ kind }) => titleOf(kind, zone.xMm) ?? []);
    const row = byRow<Title>(zone.xMm, ['front', 'axle', 'rear']);
    const choices: Title[] = outside && row === 'front' ? ['locker', row] : [...nearby, row];
    const chosen = choices.find((choice) => !taken.has(`${choice} ${side}`));
    taken.add(`${chosen} ${side}`);
    const title = chosen
      ? titles[chosen]
      : localized((language) => `${titles[row][language]} ${zone.code}`);
    const name = side ? localized((language) => `${title[language]}, ${where[language]}`) : title;
    const room = chosen === 'kitchen' || chosen === 'washroom' ? chosen : undefined;
    return { title, where, name, outside, room };
  }

  // The ends choose first: a bed that reaches the axle is still the rear zone's.
  const endsFirst = [...caravan.zones].sort((a, b) => Math.abs(b.xMm) - Math.abs(a.xMm));
  return endsFirst
    .map((zone) => ({ index: caravan.zones.indexOf(zone), place: { ...zone, ...placeOf(zone) } }))
    .sort((a, b) => a.index - b.index)
    .map(({ place }) => place);
}

/** The owner's name for a zone, the name of its place, or else its code. */
export function zoneName(
  zone: { code: ZoneCode; label?: string; name?: Localized },
  language: Language,
): string {
  return zone.label || (zone.name?.[language] ?? zone.code);
}
