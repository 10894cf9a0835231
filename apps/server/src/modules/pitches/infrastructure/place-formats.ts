// The formats that the importer reads. Each turns its entries into GeoJSON features with OSM's tags.
import { JSONParser, TokenizerError, TokenParserError, TokenType } from '@streamparser/json';
import { Parser } from 'htmlparser2';
import { z } from 'zod';

const mostDepth = 32;
const tooDeep = () => new Error(`It is nested more than ${mostDepth} levels deep`);

export interface FeatureParser {
  write(text: string): void;
  isInsideEntry(): boolean;
}

type OnFeature = (feature: unknown) => void;

const point = z
  .object({ lat: z.number(), lon: z.number() })
  .transform(({ lat, lon }) => [lon, lat]);
const overpassElement = z.looseObject({
  type: z.string(),
  id: z.union([z.number(), z.string()]),
  center: point.optional(),
  bounds: z
    .object({ minlat: z.number(), minlon: z.number(), maxlat: z.number(), maxlon: z.number() })
    .transform(({ minlat, minlon, maxlat, maxlon }) => [
      [minlon, minlat],
      [maxlon, maxlat],
    ])
    .optional(),
});

function featureOfElement(value: unknown): unknown {
  const element = overpassElement.safeParse(value).data;
  if (!element) return null;
  const coordinates = element.center ?? element.bounds ?? [element.lon, element.lat];
  return {
    id: `${element.type}/${element.id}`,
    properties: element.tags,
    geometry: coordinates[0] === undefined ? null : { coordinates },
  };
}

const opens: unknown[] = [TokenType.LEFT_BRACE, TokenType.LEFT_BRACKET];
const closes: unknown[] = [TokenType.RIGHT_BRACE, TokenType.RIGHT_BRACKET];
const recordSeparator = '\u001e';

function jsonParser(paths: string[], onFeature: OnFeature): FeatureParser {
  const parser = new JSONParser({ paths, keepStack: false, separator: '' });
  let depth = 0;
  parser.onValue = ({ value, key, stack }) => {
    if (key !== 'remark') onFeature(stack[1]?.key === 'elements' ? featureOfElement(value) : value);
    // A query that ran out of time or memory still gives a well-formed file.
    else if (typeof value === 'string' && value.startsWith('runtime error'))
      throw new Error(`It is incomplete, so ask for a smaller area. Overpass says "${value}"`);
  };
  parser.onError = (error) => {
    if (!(error instanceof TokenizerError || error instanceof TokenParserError)) throw error;
    throw new Error(
      `It is not valid JSON: ${error.message.replace(/ (at chunk|in state) .*/, '')}`,
    );
  };
  parser.onToken = ({ token }) => {
    if (closes.includes(token)) depth -= 1;
    if (opens.includes(token) && ++depth > mostDepth) throw tooDeep();
  };
  return {
    write: (text) => parser.write(text.replaceAll(recordSeparator, '')),
    isInsideEntry: () => depth > 0,
  };
}

/** Its attributes, and the text of the first element of each name in it. */
type Waypoint = Partial<Record<string, string>>;

/** Overpass Turbo writes the object's address as the link, and its tags as the description. */
function featureOfWaypoint({
  lat,
  lon,
  name,
  desc,
  cmt,
  url = '',
  href = url,
  type,
  sym,
  phonenumber,
}: Waypoint): unknown {
  const geometry = { coordinates: [lon, lat] };
  const [, id] = /(?:osm|openstreetmap)\.org\/(?:browse\/)?(\w+\/\d+)/.exec(href) ?? [];
  const tags = [...(desc ?? '').matchAll(/^([\w:]+)=(.*)$/gm)].map(
    ([, key = '', value]) => [key, value] as const,
  );
  if (id && tags.length > 0) return { id, geometry, properties: Object.fromEntries(tags) };
  const isAire = /\b(rv|aire|motorhome|caravan_site)\b|stellpl[aä]tz/i.test(
    `${type ?? ''} ${sym ?? ''}`,
  );
  const tourism = isAire ? 'caravan_site' : 'camp_site';
  const properties = { tourism, name, description: desc ?? cmt, website: href, phone: phonenumber };
  return { isWaypoint: true, geometry, properties };
}

function gpxParser(onFeature: OnFeature): FeatureParser {
  const open: { tag: string; text: string }[] = [];
  let waypoint: Waypoint | undefined;
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        const tag = name.replace(/^.*:/, '');
        if (open.push({ tag, text: '' }) > mostDepth) throw tooDeep();
        if (tag === 'wpt') waypoint = {};
        if (waypoint) waypoint = { ...attributes, ...waypoint };
      },
      ontext(text) {
        const element = open.at(-1);
        if (waypoint && element) element.text += text;
      },
      onclosetag() {
        const { tag = '', text = '' } = open.pop() ?? {};
        if (!waypoint) return;
        // The type of a link is that of its file.
        if (open.at(-1)?.tag !== 'link' && text.trim()) waypoint[tag] ??= text;
        if (tag !== 'wpt') return;
        onFeature(featureOfWaypoint(waypoint));
        waypoint = undefined;
      },
    },
    { xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true },
  );
  return { write: (text) => parser.write(text), isInsideEntry: () => open.length > 0 };
}

/** By their first bytes, read as Latin-1. */
const otherFormats: [RegExp, string][] = [
  [/^.{6}OSMHeader/s, 'an OSM PBF file, which osmium can export'],
  [/^[^{]*<osm\b/, 'OSM XML, which osmium can export'],
  [/^[^{]*<kml\b/, 'KML'],
  [/^[^{]*<html\b/i, 'a web page'],
  [/^PK/, 'a ZIP archive'],
  [/^BZh/, 'a bzip2 archive'],
  [/^SQLite/, 'a GeoPackage or another SQLite file'],
  [/^\0\0'\n/, 'a shapefile'],
  [/^(\xff\xfe|\xfe\xff)/, 'UTF-16 text'],
  [/^(?!\/[/*])[^{[<\n]*[,;\t]/, 'a CSV table'],
];

export function parserFor(firstBytes: Buffer, onFeature: OnFeature): FeatureParser {
  const head = firstBytes.toString('latin1');
  if (/^[^{]*<(\w+:)?gpx\b/i.test(head)) return gpxParser(onFeature);
  const [, format] = otherFormats.find(([start]) => start.test(head)) ?? [];
  if (format) throw new Error(`It is ${format}`);
  if (/^[^{]*\[/.test(head)) return jsonParser(['$.*'], onFeature);
  const isSequence = head.includes('"Feature"') && !/"(features|elements)"\s*:/.test(head);
  return jsonParser(isSequence ? ['$'] : ['$.features.*', '$.elements.*', '$.remark'], onFeature);
}
