// Turns one feature of an OpenStreetMap export into a place. docs/importing-pitches.md has the rules.
import { boundsCentre, boundsOf } from '@caravan/rules';
import { nearestTown } from '@caravan/rules/places';
import { pitchLimits, positionSchema, type PitchType, type Position } from '@caravan/schema';
import { v5 as uuidOf } from 'uuid';
import { z } from 'zod';
import type { Place } from '../infrastructure/place-columns';
import { readPrice } from '../infrastructure/read-price';
import { factsOf, valueOf, type Tags } from './osm-facts';

/** Reasons that are about the site itself: one that was imported earlier is taken off the list. */
const notPublic = {
  'private or members only': (tags) =>
    ['private', 'no', 'members'].includes(valueOf(tags, 'access')),
  backcountry: (tags) => valueOf(tags, 'backcountry') === 'yes',
  'for groups only': (tags) =>
    valueOf(tags, 'group_only') === 'yes' || ['yes', 'only'].includes(valueOf(tags, 'scout')),
  'no touring pitches': (tags) =>
    ['permanent_camping', 'static_caravans', 'cabins'].some((key) => valueOf(tags, key) === 'only'),
  'closed down': (tags) =>
    ['disused', 'abandoned'].some((key) => valueOf(tags, key) === 'yes') ||
    /^(24\/7 )?(closed|off)[, ]*(".*")?$/i.test(tags.opening_hours ?? ''),
  'not tagged tourism=camp_site or caravan_site': (tags) =>
    !['camp_site', 'caravan_site'].includes(valueOf(tags, 'tourism')),
} satisfies Record<string, (tags: Tags) => boolean>;

/** `key` is an OpenStreetMap id such as `way/12`, or for a GPX waypoint the pitch's own id. */
export type Reading =
  | { key: string; place: Place }
  | { skipped: string; /** Set if the site is not one to list. */ key?: string };

export const isOsmId = (key: string) => key.includes('/');

const featureSchema = z.object({
  id: z.unknown().optional(),
  isWaypoint: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()),
  geometry: z.unknown().optional(),
});
const geometrySchema = z.object({ coordinates: z.array(z.unknown()) });

function tagsOf(properties: Record<string, unknown>): Tags {
  // Some converters nest the tags.
  const all = { ...properties, ...(typeof properties.tags === 'object' && properties.tags) };
  return Object.fromEntries(
    Object.entries(all).flatMap(([key, value]) => {
      if (!['string', 'number', 'boolean'].includes(typeof value)) return [];
      const text = String(value)
        .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
        .trim()
        .normalize();
      return text ? [[key.trim().toLowerCase(), text]] : [];
    }),
  );
}

const kinds = ['node', 'way', 'relation'];

/** Overpass writes `way/12`. osmium writes `w12`, or `a24` for its area and `a25` for relation 12, and QuickOSM `w12`. */
function osmIdOf(featureId: unknown, tags: Tags): string | undefined {
  const candidates = [
    featureId,
    tags['@id'],
    tags.id,
    tags.full_id,
    `${tags['@type'] ?? ''}${tags['@id'] ?? ''}`,
    `${tags.osm_type ?? ''}${tags.osm_id ?? ''}`,
  ];
  for (const candidate of candidates) {
    const [, kind, digits] =
      /^(node|way|relation|[nwra])\/?(\d{1,15})$/.exec(
        typeof candidate === 'string' ? candidate.trim().toLowerCase() : '',
      ) ?? [];
    const number = Number(digits);
    if (kind === 'a') return `${number % 2 === 0 ? 'way' : 'relation'}/${Math.floor(number / 2)}`;
    if (kind) return `${kinds.find((name) => name.startsWith(kind)) ?? kind}/${number}`;
  }
  return undefined;
}

/** Converters from spreadsheets write numbers as text. */
const degreesOf = (value: unknown) =>
  typeof value === 'string' && value.trim() ? Number(value.replace(',', '.')) : value;

function verticesOf(coordinates: unknown[]): unknown[] {
  const [lon, lat] = coordinates;
  if (!Array.isArray(lon)) return [{ lat: degreesOf(lat), lon: degreesOf(lon) }];
  return coordinates.flatMap((part) => (Array.isArray(part) ? verticesOf(part) : [part]));
}

/** A point as it is, and any other shape by the middle of its box. */
function positionOf(geometry: unknown): Position | undefined {
  const coordinates = geometrySchema.safeParse(geometry).data?.coordinates ?? [];
  const vertices = verticesOf(coordinates);
  if (!vertices.every((vertex): vertex is Position => positionSchema.safeParse(vertex).success))
    return undefined;
  const bounds = vertices.length > 1 && boundsOf(vertices);
  const position = bounds ? boundsCentre(bounds) : vertices[0];
  // Devices write 0, 0 when they have no fix.
  return position?.lat === 0 && position.lon === 0 ? undefined : position;
}

/** "Camping" reads the same in English and German. */
export const unnamed = 'Camping · ';

const cut = (text: string, length: number) => text.slice(0, length).replace(/\p{Cs}$/u, '');

function nameOf(tags: Tags, { lat, lon }: Position): string {
  const given = ['name', 'name:en', 'official_name', 'alt_name', 'operator']
    .map((key) => tags[key])
    .find(Boolean);
  const address = [tags['addr:street'], tags['addr:city']].filter(Boolean).join(', ');
  const near = () => nearestTown({ lat, lon })?.name ?? `${lat.toFixed(3)}, ${lon.toFixed(3)}`;
  return given ?? unnamed + (address || near());
}

const nameKey = /^((alt|old|official|short|loc|int|nat|reg)_)?name(_\d)?(:[a-z]{2,3}([-_]\w+)?)?$/;
const mostOtherNames = 30;

function otherNamesOf(tags: Tags, name: string): string[] {
  const names = Object.entries(tags)
    .flatMap(([key, value = '']) => (nameKey.test(key) ? value.split(';') : []))
    .map((other) => cut(other.trim(), pitchLimits.nameLength));
  return [...new Set(names)]
    .filter((other) => other && other !== name)
    .sort()
    .slice(0, mostOtherNames);
}

function countryOf(tags: Tags): string | null {
  const codes = ['addr:country', '@country'].map((key) => valueOf(tags, key).toUpperCase());
  return codes.find((code) => /^[A-Z]{2}$/.test(code))?.replace('UK', 'GB') ?? null;
}

/** A charge for water or power leaves a site free. One for the night does not. */
function typeOf(tags: Tags, country: string | null): PitchType {
  const charge = tags.charge ?? '';
  const isCharged = readPrice(charge, country)?.amount ?? Number(charge);
  if (valueOf(tags, 'fee') === 'no' && !isCharged) return 'free';
  return valueOf(tags, 'tourism') === 'caravan_site' ? 'aire' : 'campsite';
}

/** A waypoint has no id, so the same name on the same spot is the same pitch. */
const waypointKey = (tags: Tags, { lat, lon }: Position) =>
  uuidOf(`geo:${lat.toFixed(5)},${lon.toFixed(5)}?q=${tags.name ?? ''}`, uuidOf.URL);

export function readPlace(input: unknown): Reading {
  const feature = featureSchema.safeParse(input).data;
  if (!feature) return { skipped: 'not a feature with properties' };
  const tags = tagsOf(feature.properties);
  const position = positionOf(feature.geometry);
  const noPosition = { skipped: 'no position as [longitude, latitude] in degrees' };
  const key = feature.isWaypoint
    ? position && waypointKey(tags, position)
    : osmIdOf(feature.id, tags);
  if (!key)
    return feature.isWaypoint ? noPosition : { skipped: 'no OpenStreetMap id such as way/123' };
  const [reason] = Object.entries(notPublic).find(([, applies]) => applies(tags)) ?? [];
  if (reason) return { skipped: reason, key };
  if (!feature.geometry) return { skipped: 'no position; end an Overpass query with "out center"' };
  if (!position) return noPosition;

  const name = cut(nameOf(tags, position), pitchLimits.nameLength);
  const town = tags['addr:city']?.split(/[,;]/)[0];
  const country = countryOf(tags);
  const place = {
    ...position,
    name,
    otherNames: otherNamesOf(tags, name),
    town: town ? cut(town, pitchLimits.nameLength) : null,
    country,
    type: typeOf(tags, country),
    description: cut(tags.description ?? '', pitchLimits.descriptionLength),
    facts: factsOf(tags, country),
  };
  return { key, place };
}
