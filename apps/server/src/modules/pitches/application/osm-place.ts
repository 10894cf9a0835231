// Turns one feature of an OpenStreetMap export into a place. docs/importing-pitches.md has the rules.
import { boundsCentre, boundsOf } from '@caravan/rules';
import { pitchLimits, positionSchema, type PitchType, type Position } from '@caravan/schema';
import { z } from 'zod';
import type { Place } from '../infrastructure/pitches.repository';
import { factsOf, valueOf, type Tags } from './osm-facts';

/** Reasons that are about the site itself: one that was imported earlier is taken off the list. */
const notPublic = {
  'private or members only': (tags) =>
    ['private', 'no', 'members'].includes(valueOf(tags, 'access')),
  backcountry: (tags) => valueOf(tags, 'backcountry') === 'yes',
  'for groups only': (tags) =>
    valueOf(tags, 'group_only') === 'yes' || valueOf(tags, 'scout') === 'only',
  'no touring pitches': (tags) =>
    ['permanent_camping', 'static_caravans', 'cabins'].some((key) => valueOf(tags, key) === 'only'),
  'closed down': (tags) => ['disused', 'abandoned'].some((key) => valueOf(tags, key) === 'yes'),
  'not tagged tourism=camp_site or caravan_site': (tags) =>
    !['camp_site', 'caravan_site'].includes(valueOf(tags, 'tourism')),
} satisfies Record<string, (tags: Tags) => boolean>;

export type Reading =
  | { osmId: string; place: Place }
  | { skipped: string; /** Set if the site is not one to list. */ osmId?: string };

const featureSchema = z.object({
  id: z.unknown().optional(),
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

/** Overpass writes `way/12`. osmium writes `w12`, or `a24` for its area and `a25` for relation 12. */
function osmIdOf(featureId: unknown, tags: Tags): string | undefined {
  const candidates = [
    featureId,
    tags['@id'],
    tags.id,
    `${tags['@type'] ?? ''}${tags['@id'] ?? ''}`,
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
  typeof value === 'string' && value.trim() ? Number(value) : value;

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
  return bounds ? boundsCentre(bounds) : vertices[0];
}

function nameOf(tags: Tags, { lat, lon }: Position): string {
  const given = ['name', 'name:en', 'official_name', 'alt_name', 'operator']
    .map((key) => tags[key])
    .find(Boolean);
  const address = [tags['addr:street'], tags['addr:city']].filter(Boolean).join(', ');
  // "Camping" reads the same in English and German.
  return given ?? `Camping · ${address || `${lat.toFixed(3)}, ${lon.toFixed(3)}`}`;
}

function typeOf(tags: Tags): PitchType {
  if (valueOf(tags, 'fee') === 'no') return 'free';
  return valueOf(tags, 'tourism') === 'caravan_site' ? 'aire' : 'campsite';
}

const cut = (text: string, length: number) => text.slice(0, length).replace(/\p{Cs}$/u, '');

export function readPlace(input: unknown): Reading {
  const feature = featureSchema.safeParse(input).data;
  if (!feature) return { skipped: 'not a feature with properties' };
  const tags = tagsOf(feature.properties);
  const osmId = osmIdOf(feature.id, tags);
  if (!osmId) return { skipped: 'no OpenStreetMap id such as way/123' };
  const [reason] = Object.entries(notPublic).find(([, applies]) => applies(tags)) ?? [];
  if (reason) return { skipped: reason, osmId };
  const position = positionOf(feature.geometry);
  if (!position) return { skipped: 'no position as [longitude, latitude] in degrees' };

  const place = {
    ...position,
    name: cut(nameOf(tags, position), pitchLimits.nameLength),
    type: typeOf(tags),
    description: cut(tags.description ?? '', pitchLimits.descriptionLength),
    facts: factsOf(tags),
  };
  return { osmId, place };
}
