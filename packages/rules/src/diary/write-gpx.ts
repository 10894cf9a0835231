import { toRoutePoint, type TrackPoint } from './route';

/** XML 1.0 has no way to write most control characters. */
const asXmlText = (text: string) =>
  text
    .replace(/[\p{Cc}\ufffe\uffff]/gu, ' ')
    .replace(/[<>&]/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** GPX takes plain decimals, where JavaScript would write 1e-7. */
const asDecimal = (degrees: number) => degrees.toFixed(7).replace(/\.?0+$/, '');

function trackPoint(point: TrackPoint, isFirst: boolean): string {
  const { t } = toRoutePoint(point);
  const time = t === null ? '' : `<time>${t}</time>`;
  const gap = point.afterBreak && !isFirst ? '</trkseg><trkseg>' : '';
  return `${gap}<trkpt lat="${asDecimal(point.lat)}" lon="${asDecimal(point.lon)}">${time}</trkpt>\n`;
}

/** One route as GPX 1.1, a part of its points at a time, so that it is never held whole. */
export function* writeGpx(name: string, parts: Iterable<readonly TrackPoint[]>): Generator<string> {
  yield `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Caravan Load" xmlns="http://www.topografix.com/GPX/1/1">
<trk><name>${asXmlText(name)}</name><trkseg>\n`;
  let written = 0;
  for (const points of parts)
    yield points.map((point) => trackPoint(point, written++ === 0)).join('');
  yield '</trkseg></trk>\n</gpx>\n';
}
