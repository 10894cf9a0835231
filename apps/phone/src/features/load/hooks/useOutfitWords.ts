import { occupantsOf, shownLimit, shownMass, sumMass, towingLaw } from '@caravan/rules';
import type { LawCheck, Limit, LoadAssessment, LoadStatus, Outfit } from '@caravan/rules';
import { useFormat } from '@/hooks/useFormat';
import { useLoadWords } from '@/hooks/useLoadWords';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';

/** A limit or a rule of law, and how the outfit stands with it. */
export interface Reading {
  label: string;
  text: string;
  status: LoadStatus | 'unchecked';
  note?: string;
}

/** The outfit's limits, its law and its crew in words, for the screen and the load sheet alike. */
export function useOutfitWords(caravan: Outfit, load: LoadAssessment) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useLoadWords();
  const year = Number(useToday().slice(0, 4));
  const unitKg = format.unit('mass').size;
  const notChecked = t('outfit.notChecked');

  function limitReading(limit: Limit) {
    const label = t(`outfit.limits.${caravan.region}.${limit.rule}`);
    const shown = shownLimit(load, limit.rule, unitKg);
    const value = shown?.value ?? shownMass(load, limit.rule, unitKg);
    const isOfCar = limit.rule === 'car' || limit.rule === 'rearAxle';
    const about = caravan.doubts.mass && !isOfCar ? `${t('load.panel.about')} ` : '';
    const text = shown
      ? t(shown.left < 0 ? 'outfit.overBy' : 'outfit.leftOf', {
          mass: about + words.whole(Math.abs(shown.left)),
          limit: format.number(shown.limit),
        })
      : notChecked;
    return { ...limit, label, text, shown, mass: value === null ? undefined : words.whole(value) };
  }

  function lawReading(check: LawCheck): Reading {
    const { status } = check;
    if (check.rule === 'licence') {
      const { needs } = check;
      const licence = caravan.towCar.licence ?? (status === 'green' ? needs : undefined);
      const lacking = needs ? t('outfit.law.needs', { licence: needs }) : t('outfit.law.beyond');
      return {
        status,
        label: licence ? t('outfit.law.licenceClass', { licence }) : t('outfit.law.licence'),
        text:
          status === 'green' ? t('outfit.law.enough') : needs === undefined ? notChecked : lacking,
        note: caravan.country === 'GB' ? t('outfit.law.british') : undefined,
      };
    }
    if (check.rule === 'massRatio') {
      const percent = check.percent && Math.ceil(check.percent - 1e-9);
      const text = percent ? t('outfit.law.percent', { percent }) : notChecked;
      return { status, text, label: t('outfit.law.massRatio'), note: t('outfit.law.guide') };
    }
    const mass = words.whole(Math.floor((check.limitKg ?? 0) / unitKg));
    const fine = status === 'green' ? t('outfit.law.qualifies') : notChecked;
    return {
      status,
      label: t(caravan.stabiliser ? 'outfit.law.tempo100Stabilised' : 'outfit.law.tempo100'),
      text: check.problem ? t(`outfit.law.problems.${check.problem}`, { mass }) : fine,
      note: status === 'green' ? t('outfit.law.tempo100Unseen') : undefined,
    };
  }

  const occupants = occupantsOf(caravan.towCar.occupants);
  const pets = occupants.filter(({ kind }) => kind === 'pet').length;
  const crew = [
    t('outfit.people', { count: occupants.length - pets }),
    ...(pets > 0 ? [t('outfit.pets', { count: pets })] : []),
  ];
  const crewKg = sumMass(occupants.map(({ massKg }) => ({ massKg, qty: 1 })));
  const boot =
    load.placeKg.car > 0 ? [t('outfit.inBoot', { mass: words.roundedUp(load.placeKg.car) })] : [];
  const law = towingLaw(caravan, year).map(lawReading);
  const notes = law.flatMap(({ label, note }) => (note ? [`${label}: ${note}`] : []));
  return {
    summary: [caravan.car?.name ?? t('outfit.noCar'), ...crew, ...boot].join(' · '),
    crew: [...crew, words.roundedUp(crewKg)].join(' · '),
    limits: load.limits.map(limitReading),
    law,
    lawNotes: law.length > 0 ? [...notes, t('outfit.law.dated')].join(' ') : '',
  };
}

export type OutfitWords = ReturnType<typeof useOutfitWords>;
