import { toRoutePoint, type TrackPoint } from './route';

/** XML 1.0 has no way to write most control characters. */
const asXmlText = (text: string) =>
  text
    .replace(/[\p{Cc}\ufffe\uffff]/gu, ' ')
    .replace(/[<>&]/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** GPX takes plain decimals, where JavaScript would write 1e-7. */
const asDecimal = (degrees: number) => degrees.toFixed(7).replace(/\.?0+$/, '');

function trackPoint(point: TrackPoint): string {
  const { t } = toRoutePoint(point);
  const time = t === null ? '' : `<time>${t}</time>`;
  return `<trkpt lat="${asDecimal(point.lat)}" lon="${asDecimal(point.lon)}">${time}</trkpt>\n`;
}

/** One route as GPX 1.1, a stretch of its points at a time, so that it is never held whole. */
export function* writeGpx(
  name: string,
  stretches: Iterable<readonly TrackPoint[]>,
): Generator<string> {
  yield `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Caravan Load" xmlns="http://www.topografix.com/GPX/1/1">
<trk><name>${asXmlText(name)}</name><trkseg>\n`;
  for (const points of stretches) yield points.map(trackPoint).join('');
  yield '</trkseg></trk>\n</gpx>\n';
}
