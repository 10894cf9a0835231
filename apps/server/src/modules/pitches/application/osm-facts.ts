import { pitchFactsSchema, type FactName, type FactsChange } from '@caravan/schema';

export type Tags = Readonly<Partial<Record<string, string>>>;

/** The first of a tag's values, in lower case. */
export function valueOf(tags: Tags, key: string): string {
  return tags[key]?.split(/[;,]/)[0]?.trim().toLowerCase() ?? '';
}

const yes =
  /^(yes\b|y$|true$|designated|only|customers?$|public|permissive|permit|limited|[1-9]\d*$)/;
const no = /^(no|n|false|none|0)$/;

/** Anything that is not clearly one or the other stays unknown. */
function yesOrNo(tags: Tags, key: string, alsoYes?: RegExp): boolean | undefined {
  const value = valueOf(tags, key);
  if (no.test(value)) return false;
  return yes.test(value) || alsoYes?.test(value) ? true : undefined;
}

function caravansAllowed(tags: Tags): boolean | undefined {
  const stated = yesOrNo(tags, 'caravans') ?? yesOrNo(tags, 'caravan');
  const isRuledOut =
    ['tents', 'motorhome'].some((key) => valueOf(tags, key) === 'only') ||
    ['motor_vehicle', 'motorcar', 'trailer'].some((key) => valueOf(tags, key) === 'no');
  return stated ?? (isRuledOut ? false : undefined);
}

const metresPerFoot = 0.3048;

/** Metres unless marked as feet, such as `7,5`, `9 m`, `26 ft.` or `24'6"`. */
function lengthM(text = ''): number | undefined {
  const [, amount, feet, inches = '0'] =
    /^(\d+(?:[.,]\d+)?)[ -]*(?:m|met(?:er|re)s?|(ft|feet|foot|['’′])\.?(?: *(\d+) *(?:["”″]|''|in(?:ch(?:es)?)?)?)?)?\.?$/i.exec(
      text,
    ) ?? [];
  if (!amount) return undefined;
  const length = Number(amount.replace(',', '.'));
  return feet ? Math.round((length + Number(inches) / 12) * metresPerFoot * 10) / 10 : length;
}

const month = /\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/i;

/** Opening hours without a month are the reception's, and say nothing of the season. */
function season(tags: Tags): string | undefined {
  const { opening_hours: hours = '', seasonal = '' } = tags;
  if (month.test(hours)) return hours;
  if (/spring|summer|autumn|winter/i.test(seasonal)) return seasonal.replace(/ *[;,/:] */g, ', ');
  return hours === '24/7' || valueOf(tags, 'seasonal') === 'no' ? 'Jan-Dec' : undefined;
}

const firstOf = (tags: Tags, ...keys: string[]) => keys.map((key) => tags[key]).find(Boolean);

const nightsPer: Partial<Record<string, number>> = { h: 1 / 24, d: 1, n: 1, w: 7, m: 30 };

function maxStayNights(text = ''): number | undefined {
  const [, amount, unit = ''] =
    /^(\d+) *(h|hours?|days?|nights?|weeks?|months?)$/i.exec(text) ?? [];
  const nights = nightsPer[unit.charAt(0).toLowerCase()];
  return nights && Math.ceil(Number(amount) * nights - 1e-9);
}

/** The strongest of a list such as `6;10 A`. */
function amperes(text = ''): number | undefined {
  return /^[\d.,; a]+$/i.test(text) ? Math.max(...text.split(/[,;]/).map(parseFloat)) : undefined;
}

function reservation(tags: Tags): string | undefined {
  const value = valueOf(tags, 'reservation');
  return value === 'yes' ? 'possible' : value === 'only' ? 'required' : value;
}

/** The house number stands first where English or French is written. */
function address(tags: Tags, country: string | null): string | undefined {
  const street = firstOf(tags, 'addr:street', 'addr:place');
  if (!street) return tags['addr:full'];
  const isNumberFirst = /GB|IE|IM|FR|LU|US|CA|AU|NZ/.test(country ?? '');
  const house = [street, tags['addr:housenumber']];
  return [isNumberFirst ? house.reverse() : house, [tags['addr:postcode'], tags['addr:city']]]
    .map((words) => words.filter(Boolean).join(' '))
    .filter(Boolean)
    .join(', ');
}

export function factsOf(tags: Tags, country: string | null): FactsChange {
  const waterSources = [yesOrNo(tags, 'drinking_water'), yesOrNo(tags, 'water_point')];
  const read: Record<FactName, unknown> = {
    caravansAllowed: caravansAllowed(tags),
    maxLengthM: lengthM(tags.maxlength),
    power: yesOrNo(tags, 'power_supply', /^(cee|schuko|bs_?\d|sev|nema)/),
    water: waterSources.includes(true) || waterSources[0],
    toilets: yesOrNo(tags, 'toilets', /^separate$/),
    showers: yesOrNo(tags, 'shower', /^(hot|warm|cold|outdoor)$/),
    waste: yesOrNo(tags, 'sanitary_dump_station'),
    wifi: yesOrNo(tags, 'internet_access', /^(wlan|wifi)$/),
    dogs: yesOrNo(tags, 'dog', /^(un)?leashed$/),
    pool: yesOrNo(tags, 'swimming_pool', /^(outdoor|indoor|inground|covered|heated|natural)$/),
    // "Limited" is no promise to someone who depends on it.
    wheelchair: valueOf(tags, 'wheelchair') === 'limited' ? undefined : yesOrNo(tags, 'wheelchair'),
    stars: Number(/^([1-5]) ?(?:s|\.5|\*)?$/i.exec(tags.stars ?? '')?.[1]),
    capacity: Number(firstOf(tags, 'capacity', 'capacity:pitches', 'capacity:caravans')),
    reservation: reservation(tags),
    maxStayNights: maxStayNights(tags.maxstay),
    amperes: amperes(tags['power_supply:maxcurrent']),
    address: address(tags, country),
    phone: firstOf(tags, 'phone', 'contact:phone', 'mobile', 'contact:mobile')?.split(/[;,]/)[0],
    price: tags.charge ?? (/^\D{0,4}[1-9]/.test(tags.fee ?? '') ? tags.fee : undefined),
    season: season(tags),
    website: firstOf(tags, 'website', 'contact:website', 'url')?.split(';')[0],
  };
  // A value that a person could not enter either is dropped alone, and the place is kept.
  return Object.fromEntries(
    Object.entries(read).flatMap(([name, value]) => {
      const checked =
        (value === false || Boolean(value)) &&
        pitchFactsSchema.shape[name as FactName].safeParse(value);
      return checked && checked.success ? [[name, checked.data]] : [];
    }),
  );
}
