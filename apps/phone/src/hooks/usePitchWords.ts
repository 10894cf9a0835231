import { caravanFit, outfitLengthM } from '@caravan/rules';
import type { Facility, Pitch, PitchType } from '@caravan/schema';
import { useMemo } from 'react';
import type { Tone } from '@/theme';
import { useActiveCaravan } from './useActiveCaravan';
import { useFormat } from './useFormat';
import { useTranslation } from './useTranslation';

/** How every screen words a pitch's type, rating, facilities and fit. */
export function usePitchWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const { caravan } = useActiveCaravan();
  const outfitM = caravan && outfitLengthM(caravan);

  return useMemo(() => {
    const length = (metres: number) => format.quantity(metres * 1000, 'span');

    /** What is known about getting in with the active caravan. Unknown is never shown as yes. */
    function fit(pitch: Pitch): {
      text: string;
      tone: Tone;
    } {
      const verdict = caravanFit(pitch, outfitM ?? 0);
      const limit = length(Math.max(pitch.facts.maxLengthM ?? 0, pitch.confirmedLengthM ?? 0));
      const tones = {
        fits: outfitM === undefined ? 'muted' : 'good',
        lengthUnknown: 'muted',
        unknown: 'muted',
        tooLong: 'bad',
        noCaravans: 'bad',
      } as const;
      return { text: t(`pitches.fit.${verdict}`, { limit }), tone: tones[verdict] };
    }

    return {
      /** The estimated length of car and active caravan, if there is one. */
      outfitM,
      length,
      fit,
      type: (type: PitchType) => t(`pitches.types.${type}`),
      facility: (facility: Facility) => t(`pitches.facilities.${facility}`),
      rating: (average: number) => format.fixed(average, 1),
      reviews: (count: number) =>
        count === 0
          ? t('pitches.noReviews')
          : t('pitches.reviews', { count, shown: format.number(count) }),
      distance: (km: number) => format.quantity(km, 'distance', km < 10 ? 1 : 0),
    };
  }, [t, format, outfitM]);
}

export type PitchWords = ReturnType<typeof usePitchWords>;
