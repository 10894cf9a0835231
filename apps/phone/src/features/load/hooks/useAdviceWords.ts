import type { Changes, Recommendation, Removal } from '@caravan/rules';
import { useTranslation } from '@/hooks/useTranslation';
import { useLoadWords } from './useLoadWords';
import type { Planner } from './usePlanner';

const mostSteps = 100;

/** Advice about the open plan, in words. */
export function useAdviceWords({ caravan, items }: Planner) {
  const { t } = useTranslation();
  const words = useLoadWords();

  function part({ itemId, qty }: Removal): string {
    const item = items.find(({ id }) => id === itemId);
    if (!item) return '';
    return item.qty > 1 ? `${qty} × ${item.name}` : item.name;
  }

  return {
    title(advice: Recommendation): string {
      if (advice.kind === 'reduce')
        return t('load.advice.reduce', { mass: words.excess(advice.kg) });
      const mass = words.mass(advice.kg);
      return advice.kind === 'move'
        ? t('load.advice.move', { mass, from: advice.moves[0]?.from, to: advice.moves[0]?.to })
        : t('load.advice.addAtFront', { mass, zone: advice.zone });
    },
    /** What the advice is about, in one line. */
    subject(advice: Recommendation): string {
      if (advice.kind === 'addAtFront') return t('load.advice.addAtFrontDetail');
      const parts = [...advice.removals.slice(0, 3), ...advice.moves].map(part);
      return parts.join(', ') || t('load.advice.onlyPinned');
    },
    steps({ removals, moves }: Changes): string[] {
      const unlisted = removals.length - mostSteps;
      return [
        ...removals
          .slice(0, mostSteps)
          .map((removal) => t('load.advice.takeOut', { item: part(removal) })),
        ...(unlisted > 0 ? [t('load.advice.moreSteps', { count: unlisted })] : []),
        ...moves.map(({ from, to, ...move }) =>
          t('load.advice.step', { item: part(move), from, to, name: words.zone(caravan, to) }),
        ),
      ];
    },
  };
}
