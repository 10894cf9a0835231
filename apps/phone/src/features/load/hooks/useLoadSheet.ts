import { massOf, shownFigures } from '@caravan/rules';
import { useFormat } from '@/hooks/useFormat';
import { useLoadWords } from '@/hooks/useLoadWords';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { exportFile } from '@/services/device/exportFile.service';
import { useAppDispatch } from '@/store';
import { showNotice } from '@/store/noticeSlice';
import { usePackingList } from './usePackingList';
import type { Planner } from './usePlanner';
import { loadSheetPage } from '../components/outfit/loadSheetPage';
import type { OutfitWords } from './useOutfitWords';

/** Hands the plan's load sheet to the share sheet. */
export function useLoadSheet(planner: Planner, { summary, limits, law, lawNotes }: OutfitWords) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const format = useFormat();
  const words = useLoadWords();
  const today = useToday();
  const { sections } = usePackingList(planner);
  const { caravan, plan, load } = planner;

  /** What each figure rests on. */
  function sources() {
    const { doubts, weighedOn, massWeighedOn } = caravan;
    return [
      weighedOn && t('outfit.sheet.noseWeighed', { date: format.date(weighedOn) }),
      doubts.tongueKg > 0
        ? t('outfit.sheet.noseEstimated', { mass: words.roundedUp(doubts.tongueKg) })
        : !weighedOn && t('outfit.sheet.noseEntered'),
      doubts.limit && t('outfit.sheet.limitAssumed'),
      massWeighedOn && t('outfit.sheet.massWeighed', { date: format.date(massWeighedOn) }),
      doubts.mass
        ? t('outfit.sheet.massEstimated')
        : !massWeighedOn && t('outfit.sheet.massEntered'),
      t('outfit.sheet.itemsEstimated'),
    ].filter((note) => typeof note === 'string');
  }

  function figures() {
    const nose = shownFigures(load, format.unit('mass').size);
    const noseLabel = `${words.tongueTerm(caravan)} (${words.figures(caravan, load).share})`;
    return [
      [
        noseLabel,
        words.tongue(caravan, load),
        words.whole(nose.limit),
        words.whole(nose.limit - nose.tongue),
      ],
      ...limits.map(({ label, text, shown, mass = '–' }) =>
        shown
          ? [label, mass, words.whole(shown.limit), words.whole(shown.left)]
          : [label, mass, '–', text],
      ),
    ];
  }

  function lists() {
    const fittings = caravan.fittings.map(({ name, kind, amount, kg }) => [
      words.item({ name, qty: kind === 'tank' ? 1 : amount }),
      words.mass(kg),
    ]);
    return [
      ...(fittings.length > 0 ? [{ heading: t('load.onBoard.title'), rows: fittings }] : []),
      ...sections.map(({ heading, items }) => ({
        heading,
        rows: items.map((item) => [
          `${item.packed ? '☑' : '☐'} ${words.item(item)}`,
          words.mass(massOf(item)),
        ]),
      })),
    ];
  }

  return async function share() {
    const page = loadSheetPage({
      language: format.language,
      title: `${t('outfit.sheet.title')}: ${plan.name}`,
      intro: [`${caravan.name} · ${format.date(today)}`, summary],
      verdict: words.verdict(caravan, load).text,
      columns: (['figure', 'value', 'limit', 'left'] as const).map((column) =>
        t(`outfit.sheet.columns.${column}`),
      ),
      figures: figures(),
      notes: [...sources(), ...law.map(({ label, text }) => `${label}: ${text}.`), lawNotes],
      lists: lists(),
      disclaimer: t('outfit.sheet.noCertificate'),
    });
    await exportFile
      .sharePage(`${t('outfit.sheet.title')} ${today}`.replace(/ /g, '-'), page)
      .catch(() => dispatch(showNotice(t('outfit.sheet.failed'))));
  };
}
