import { caravanFit, nightlyPriceOf, outfitLengthM, type CaravanFit } from '@caravan/rules';
import type { Facility, OpenSpan, Pitch, PitchType } from '@caravan/schema';
import type { Tone } from '@/theme';
import { useActiveCaravan } from './useActiveCaravan';
import { useFormat } from './useFormat';
import { useTranslation } from './useTranslation';

const leapYear = 2028;
const fitTones = {
  fits: 'good',
  lengthUnknown: 'muted',
  unknown: 'muted',
  tooLong: 'bad',
  noCaravans: 'bad',
} as const;

const isLastOfMonth = (monthDay: string) => /^(02-2[89]|(04|06|09|11)-30|..-31)$/.test(monthDay);

/** How every screen words a pitch. */
export function usePitchWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const { caravan } = useActiveCaravan();
  const outfitM = caravan && outfitLengthM(caravan);

  // Also in feet to a tenth, or a limit of 40 ft would be too short for "40 ft".
  const length = (metres: number) => format.quantity(metres * 1000, 'span', 1);

  /** What is known about getting in with the active caravan. Unknown is never shown as yes. */
  function fit(pitch: Pitch): { verdict: CaravanFit; text: string; tone: Tone } {
    const verdict = caravanFit(pitch, outfitM ?? 0);
    const stated = caravanFit({ ...pitch, confirmedLengthM: null }, outfitM ?? 0);
    const limit = length(pitch.facts.maxLengthM ?? 0);
    const tone = verdict === 'fits' && outfitM === undefined ? 'muted' : fitTones[verdict];
    if (verdict === stated) return { verdict, tone, text: t(`pitches.fit.${verdict}`, { limit }) };
    const lengths = { length: length(pitch.confirmedLengthM ?? 0), limit };
    return stated === 'tooLong'
      ? { verdict, tone: 'warning', text: t('pitch.words.overLimit', lengths) }
      : { verdict, tone, text: t('pitch.words.gotIn', lengths) };
  }

  function span({ from, to }: OpenSpan): string {
    if (from === '01-01' && to === '12-31') return t('pitch.words.allYear');
    const style = from.endsWith('-01') && isLastOfMonth(to) ? 'month' : 'dayAndMonth';
    const ends = [from, to].map((day) => format.date(`${leapYear}-${day}`, style));
    return [...new Set(ends)].join('–');
  }

  function price(pitch: Pitch): string | null {
    const nightly = nightlyPriceOf(pitch);
    if (!nightly) return null;
    if (nightly.amount === 0) return t('pitch.words.noCharge');
    const rounded = { ...nightly, amount: Math.max(1, Math.round(nightly.amount)) };
    return t('pitch.words.about', { price: format.money(rounded) });
  }

  return {
    /** The estimated length of car and active caravan, if there is one. */
    outfitM,
    length,
    fit,
    /** "about €48", for a night. */
    price,
    /** "Apr–Oct", "15 Apr–10 Oct" or "all year". */
    season: ({ open }: Pick<Pitch, 'open'>) => (open?.length ? open.map(span).join(', ') : null),
    /** "Lazise, Italy". */
    place: ({ town, country }: Pick<Pitch, 'town' | 'country'>) =>
      [town, country && format.country(country)].filter(Boolean).join(', '),
    /** "4-star campsite". */
    kind: ({ type, facts: { stars } }: Pitch) =>
      stars === null ? t(`pitches.types.${type}`) : t(`pitch.words.starred.${type}`, { stars }),
    type: (type: PitchType) => t(`pitches.types.${type}`),
    facility: (facility: Facility) => t(`pitches.facilities.${facility}`),
    rating: (average: number) => format.fixed(average, 1),
    reviews: (count: number) =>
      count === 0
        ? t('pitches.noReviews')
        : t('pitches.reviews', { count, shown: format.number(count) }),
    distance: (km: number) => format.quantity(km, 'distance', km < 10 ? 1 : 0),
  };
}

export type PitchWords = ReturnType<typeof usePitchWords>;
