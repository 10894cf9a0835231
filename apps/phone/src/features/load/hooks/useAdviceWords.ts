import {
  stepsOf,
  type Obstacle,
  type Outfit,
  type Recommendation,
  type Step,
} from '@caravan/rules';
import { useFormat } from '@/hooks/useFormat';
import { useLoadWords } from '@/hooks/useLoadWords';
import type { PlanItem } from '@/hooks/useOutfit';
import { useTranslation } from '@/hooks/useTranslation';

/** Advice in words. */
export function useAdviceWords(caravan: Outfit) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useLoadWords();

  function step(one: Step) {
    if (one.kind === 'drain') {
      const volume = format.quantity(one.kg, 'volume');
      const detail = caravan.fittings.find(({ id }) => id === one.fittingId)?.name ?? '';
      return { title: t('load.advice.drain', { volume }), detail };
    }
    const item = words.item(one);
    const [from, to] = [one.from, one.to].map((place) => words.place(caravan, place));
    return {
      title: one.to === 'home' ? t('load.advice.leave', { item }) : `${item} → ${to}`,
      detail: t('load.advice.from', { mass: words.mass(one.massKg * one.qty), from }),
    };
  }

  const obstacle = ({ obstacle: kind, kg }: Obstacle) => {
    const mass = words.roundedUp(kg);
    return {
      title: t(`load.obstacles.${kind}.title`, { mass }),
      detail: t(`load.obstacles.${kind}.help`, { mass }),
    };
  };

  function advice(one: Recommendation, items: readonly PlanItem[]) {
    const steps = 'moves' in one ? stepsOf(caravan, items, one) : [];
    const [first] = steps;
    const count = steps.length;
    switch (one.kind) {
      case 'explain':
        return obstacle(one);
      case 'addAtFront': {
        const title = t('load.advice.addAtFront', { mass: words.roundedUp(one.kg) });
        return { title, detail: words.place(caravan, one.zone) };
      }
      case 'move':
        return first ? step(first) : { title: '', detail: '' };
      case 'plan':
        return { title: t('load.advice.plan', { count }), detail: t('load.advice.planDetail') };
      case 'steady':
        return { title: t('load.advice.steady', { count }), detail: t('load.advice.steadyDetail') };
      case 'reduce': {
        const title = t('load.advice.reduce', { mass: words.roundedUp(one.kg) });
        const detail = first ? step(first).title : '';
        return {
          title,
          detail: count > 1 ? t('load.steps.andMore', { step: detail, count: count - 1 }) : detail,
        };
      }
    }
  }

  return { step, obstacle, advice };
}
