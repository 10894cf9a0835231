import { mayGo, type LoadAssessment, type Outfit, type Place } from '@caravan/rules';
import { useLoadWords } from '@/hooks/useLoadWords';
import type { PlanItem } from '@/hooks/useOutfit';
import { useTranslation } from '@/hooks/useTranslation';

/** What putting an item in a place gives, and in a word or two what speaks against it. */
export function usePreviewWords() {
  const { t } = useTranslation();
  const words = useLoadWords();
  return (caravan: Outfit, item: PlanItem, place: Place, after: LoadAssessment) => {
    const { status, key } = after.verdict;
    const figure = words.figures(caravan, after).tongue;
    const isSpot = place !== 'car' && place !== 'home';
    if (isSpot && after.overfull.includes(place)) {
      return { figure, status: 'red', objection: t('load.objections.overfull') } as const;
    }
    if (isSpot && status !== 'red' && !item.pinned && !mayGo(caravan, item, place)) {
      return { figure, status: 'amber', objection: t('load.objections.unsuited') } as const;
    }
    const objection = status === 'green' ? undefined : t(`load.objections.${key as Fault}`);
    return { figure, status, objection };
  };
}

type Fault = Exclude<LoadAssessment['verdict']['key'], 'green' | 'weighNose' | `check${string}`>;
