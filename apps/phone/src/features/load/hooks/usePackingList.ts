import { massOf, placeOf, sumMass } from '@caravan/rules';
import { useLoadWords } from '@/hooks/useLoadWords';
import { useTranslation } from '@/hooks/useTranslation';
import { shareText } from '@/services/device/shareText.service';
import { useAppDispatch } from '@/store';
import { showNotice } from '@/store/noticeSlice';
import type { Planner } from './usePlanner';

/** The plan's items by place, to show and to share as text. */
export function usePackingList({ caravan, plan, items, load }: Planner) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const words = useLoadWords();

  const spots = [...caravan.zones, ...caravan.racks].map(({ code }) => code);
  const sections = [...spots, ...(['car', 'home'] as const)].flatMap((place) => {
    const held = items.filter((item) => placeOf(caravan, item) === place);
    const heading = `${words.place(caravan, place)} · ${words.roundedUp(sumMass(held))}`;
    return held.length > 0 ? [{ heading, items: held.sort((a, b) => massOf(b) - massOf(a)) }] : [];
  });

  async function share() {
    const summary = [
      `${plan.name} · ${caravan.name}`,
      words.live(caravan, load),
      `${t('load.panel.total')} ${words.figures(caravan, load).total}`,
    ];
    const lists = sections.map((section) => [
      section.heading,
      ...section.items.map(
        (item) => `${item.packed ? '☑' : '☐'} ${words.item(item)}, ${words.mass(massOf(item))}`,
      ),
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
