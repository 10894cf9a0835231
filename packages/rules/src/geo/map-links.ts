import { decode } from 'pluscodes';

const degrees = String.raw`[-+]?\d{1,3}(?:\.\d+)?`;
const lat = `(?<lat>${degrees})`;
const lon = `(?<lon>${degrees})`;
/** A third number or further letters would make the two something else. */
const pair = String.raw`${lat}[,~][ +]?${lon}(?![\d.])`;

/** Best first: a link's marker comes before the middle of its view. */
const layouts = [
  `!3d${lat}!4d${lon}`,
  `[?&]mlat=${lat}&mlon=${lon}`,
  `(?:yandex|2gis)\\..*?[?&](?:pt|ll|m)=${lon},${lat}`,
  `[?&](?:q|query|destination|daddr|coordinate|to)=(?:loc:|ll\\.)?${pair}`,
  `/(?:place|search|dir/[^/]*)/${pair}`,
  `[?&](?:ll|sll|center|cp|map|pin)=${pair}`,
  `[?&]lat(?:itude)?=${lat}&(?:lon|lng|longitude)=${lon}`,
  `mapy\\..*?[?&]x=${lon}&y=${lat}`,
  `(?:^geo:|/@|here\\.com/[lp]/)${pair}`,
  `#(?:map=)?[\\d.]+/${lat}/${lon}`,
].map((layout) => new RegExp(layout, 'i'));

export const linkPattern = /\b(?:https?:\/\/|www\.|geo:)\S+/i;

/** The numbers that a map app's link holds, as text. No request is made, so a short link has none. */
export function coordinatesInLink(link: string): string | undefined {
  const text = link.replace(/%2C/gi, ',').replace(/%20/g, ' ').replace(/%3A/gi, ':');
  const found = layouts.map((layout) => layout.exec(text)?.groups).find(Boolean);
  return found && `${found.lat}; ${found.lon}`;
}

/** Only a full plus code: a short one needs the town beside it. */
export function coordinatesInPlusCode(text: string): string | undefined {
  const [code] =
    /\b[2-9C][2-9CFGHJMPQRV][2-9CFGHJMPQRVWX]{6}\+[2-9CFGHJMPQRVWX]{2,3}\b/i.exec(text) ?? [];
  const place = code && decode(code.toUpperCase());
  return place ? `${place.latitude.toFixed(6)}; ${place.longitude.toFixed(6)}` : undefined;
}
