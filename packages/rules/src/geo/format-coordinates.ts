import type { Language, Position } from '@caravan/schema';

const decimalPoints: Record<Language, string> = { en: '.', de: ',' };

/** For people to read: "45.50° N 10.72° E". Two decimals are about a kilometre, five a metre. */
export function formatCoordinates(
  { lat, lon }: Position,
  language: Language,
  decimals = 2,
): string {
  const half = (degrees: number, positive: string, negative: string) => {
    const digits = Math.abs(degrees).toFixed(decimals);
    const side = degrees < 0 && Number(digits) > 0 ? negative : positive;
    return `${digits.replace('.', decimalPoints[language])}° ${side}`;
  };
  // E in German too: pasted elsewhere, an O may be read as the French west.
  return `${half(lat, 'N', 'S')} ${half(lon, 'E', 'W')}`;
}

/** For pasting into a satnav or another map, in any language: "45.50000, -10.72000". */
export function plainCoordinates({ lat, lon }: Position): string {
  return [lat, lon].map((degrees) => Number(degrees.toFixed(5)).toFixed(5)).join(', ');
}
