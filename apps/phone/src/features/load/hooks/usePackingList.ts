import { isAboard, massOf, sumMass } from '@caravan/rules';
import { zoneCodes } from '@caravan/schema';
import { useMemo } from 'react';
import { useTranslation } from '@/hooks/useTranslation';
import { shareText } from '@/services/device/shareText.service';
import { useAppDispatch } from '@/store';
import { showNotice } from '@/store/noticeSlice';
import { useLoadWords } from './useLoadWords';
import type { Planner } from './usePlanner';

/** The plan's items by zone, then those in the car and at home, to show and to share as text. */
export function usePackingList({ caravan, plan, items, load }: Planner) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const words = useLoadWords();

  const sections = useMemo(
    () =>
      [
        ...zoneCodes.map((zone) => ({
          name: `${zone} · ${words.zone(caravan, zone)}`,
          items: items.filter((item) => isAboard(item) && item.zone === zone),
        })),
        ...(['car', 'home'] as const).map((place) => ({
          name: t(`load.places.${place}`),
          items: items.filter((item) => item.place === place),
        })),
      ]
        .filter((section) => section.items.length > 0)
        .map((section) => ({
          heading: `${section.name} · ${words.mass(sumMass(section.items))}`,
          items: section.items.sort((a, b) => massOf(b) - massOf(a)),
        })),
    [caravan, items, t, words],
  );

  async function share() {
    const tongue = words.tongueLabel(caravan);
    const summary = [
      `${plan.name} · ${caravan.name}`,
      `${tongue}: ${words.tongue(load)} (${words.verdict(caravan, load).text})`,
      `${t('load.panel.total')}: ${words.total(caravan, load)}`,
    ];
    const lists = sections.map((section) => [
      section.heading,
      ...section.items.map((item) => `☐ ${words.item(item)}, ${words.mass(massOf(item))}`),
    ]);
    const text = [summary, ...lists].map((lines) => lines.join('\n')).join('\n\n');
    try {
      const outcome = await shareText(plan.name, text);
      if (outcome === 'copied') dispatch(showNotice(t('load.list.copied')));
    } catch {
      dispatch(showNotice(t('load.list.shareFailed')));
    }
  }

  return { sections, share };
}
