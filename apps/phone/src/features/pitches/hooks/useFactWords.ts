import {
  facilities,
  type Facility,
  type FactName,
  type FactsChange,
  type Pitch,
} from '@caravan/schema';
import { useFormat } from '@/hooks/useFormat';
import { usePitchWords } from '@/hooks/usePitchWords';
import { useTranslation } from '@/hooks/useTranslation';

export const isFacility = (fact: FactName): fact is Facility =>
  (facilities as readonly FactName[]).includes(fact);

/** The name and the value of each fact, in words. */
export function useFactWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const words = usePitchWords();

  /** `open` is the season among these facts, as dates. */
  function value(
    fact: FactName,
    { facts, open }: { facts: FactsChange; open: Pitch['open'] },
  ): string {
    const given = facts[fact] ?? null;
    if (given === null) return t('pitch.facts.unknown');
    if (typeof given === 'boolean') return t(given ? 'pitch.facts.yes' : 'pitch.facts.no');
    if (typeof given === 'number') {
      if (fact === 'maxLengthM') return words.length(given);
      if (fact === 'stars') return t('pitch.stars', { count: given });
      if (fact === 'maxStayNights') return t('pitch.nights', { count: given });
      return fact === 'amperes' ? `${format.number(given, 1)}\u00a0A` : format.number(given);
    }
    if (fact === 'season') return words.season({ open }) ?? given;
    if (fact === 'website') return given.replace(/^https?:\/\/(www\.)?|\/$/g, '');
    return fact === 'reservation' && facts.reservation
      ? t(`pitch.facts.reservations.${facts.reservation}`)
      : given;
  }

  return {
    value,
    label: (fact: FactName) => (isFacility(fact) ? words.facility(fact) : t(`pitch.facts.${fact}`)),
  };
}
