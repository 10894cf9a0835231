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
    ['motor_vehicle', 'trailer'].some((key) => valueOf(tags, key) === 'no');
  return stated ?? (isRuledOut ? false : undefined);
}

const metresPerFoot = 0.3048;

/** Metres unless marked as feet, such as `7,5`, `9 m`, `26 ft` or `24'6"`. */
function lengthM(text = ''): number | undefined {
  const [, amount, feet, inches = '0'] =
    /^(\d+(?:[.,]\d+)?) *(?:m|met(?:er|re)s?|(ft|feet|')(?: *(\d+)")?)?$/i.exec(text) ?? [];
  if (!amount) return undefined;
  const length = Number(amount.replace(',', '.'));
  return feet ? Math.floor((length + Number(inches) / 12) * metresPerFoot * 10) / 10 : length;
}

const month = /\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/i;

/** Opening hours without a month are the reception's, and say nothing of the season. */
function season(tags: Tags): string | undefined {
  const { opening_hours: hours = '', seasonal = '' } = tags;
  if (month.test(hours)) return hours;
  if (/spring|summer|autumn|winter/i.test(seasonal)) return seasonal.replace(/ *[;,/:] */g, ', ');
  return hours === '24/7' || valueOf(tags, 'seasonal') === 'no' ? 'Jan-Dec' : undefined;
}

export function factsOf(tags: Tags): FactsChange {
  const waterSources = [yesOrNo(tags, 'drinking_water'), yesOrNo(tags, 'water_point')];
  const read: Partial<Record<FactName, unknown>> = {
    caravansAllowed: caravansAllowed(tags),
    maxLengthM: lengthM(tags.maxlength),
    power: yesOrNo(tags, 'power_supply', /^(cee|schuko|bs_?\d|sev|nema)/),
    water: waterSources.includes(true) || waterSources[0],
    toilets: yesOrNo(tags, 'toilets', /^separate$/),
    showers: yesOrNo(tags, 'shower', /^(hot|warm|cold|outdoor)$/),
    waste: yesOrNo(tags, 'sanitary_dump_station'),
    wifi: yesOrNo(tags, 'internet_access', /^(wlan|wifi)$/),
    dogs: yesOrNo(tags, 'dog', /^(un)?leashed$/),
    price: tags.charge ?? (/^[1-9]/.test(tags.fee ?? '') ? tags.fee : undefined),
    season: season(tags),
    website: (tags.website ?? tags['contact:website'] ?? tags.url)?.split(';')[0],
  };
  // A value that a person could not enter either is dropped alone, and the place is kept.
  return Object.fromEntries(
    Object.entries(read).flatMap(([name, value]) => {
      const checked =
        value !== undefined && pitchFactsSchema.shape[name as FactName].safeParse(value);
      return checked && checked.success ? [[name, checked.data]] : [];
    }),
  );
}
