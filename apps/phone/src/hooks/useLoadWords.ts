import { shownFigures, shownLimit, shownUp, zoneName } from '@caravan/rules';
import type { LoadAssessment, LoadStatus, Outfit, Place } from '@caravan/rules';
import type { LoadItem } from '@caravan/schema';
import type { TFunction } from 'i18next';
import { i18n } from '@/i18n';
import type { Formatter } from '@/services/formatter';
import { useFormat } from './useFormat';

export interface Remark {
  status: LoadStatus;
  text: string;
  /** It rests on a guess, so it may not be shown with a tick. */
  guessed?: boolean;
}

function loadWords(t: TFunction, format: Formatter) {
  const { size: unitKg, symbol } = format.unit('mass');
  /** A figure that is already rounded, in the user's unit. */
  const whole = (units: number) => `${format.number(units)}\u00a0${symbol}`;
  const spare = (units: number) =>
    t(`load.panel.${units < 0 ? 'over' : 'left'}`, { amount: format.number(Math.abs(units)) });
  const tongueTerm = ({ region }: Outfit) => t(`caravans.terms.${region}.tongue`);

  function placeParts(caravan: Outfit, place: Place) {
    const zone = caravan.zones.find(({ code }) => code === place);
    const { language } = format;
    if (zone) {
      const [title, where] = [zone.title[language], zone.where[language]];
      return { title, where, name: zoneName(zone, language), code: zone.code };
    }
    const name = t(`load.places.${place as Exclude<Place, LoadItem['zone']>}`);
    return { title: name, where: '', name, code: undefined };
  }

  function figures({ doubts }: Outfit, load: LoadAssessment) {
    const shown = shownFigures(load, unitKg);
    return {
      about: doubts.tongueKg ? t('load.panel.about') : undefined,
      tongue: whole(shown.tongue),
      limit: t(`load.panel.${doubts.limit ? 'assumedLimit' : 'limit'}`, {
        mass: whole(shown.limit),
      }),
      share: `${format.fixed(shown.percent, 1)}\u00a0%`,
      total: whole(shown.total),
      /** What is left or, where the verdict says how much is over, the limit. */
      left: shown.left < 0 ? `/\u00a0${format.number(shown.massLimit)}` : spare(shown.left),
      side: whole(shown.side),
    };
  }

  function tongue(caravan: Outfit, load: LoadAssessment) {
    const shown = figures(caravan, load);
    return shown.about ? `${shown.about} ${shown.tongue}` : shown.tongue;
  }

  function verdict(caravan: Outfit, load: LoadAssessment): Remark {
    const { status, key, spot, guessed } = load.verdict;
    const mass = whole(shownFigures(load, unitKg).amount);
    const place = spot && placeParts(caravan, spot).name;
    return { status, guessed, text: t(`load.verdicts.${key}`, { mass, place }) };
  }

  return {
    whole,
    figures,
    tongue,
    tongueTerm,
    verdict,
    placeParts,
    mass: (kg: number, decimals?: number) => format.quantity(kg, 'mass', decimals),
    /** So that an excess never reads as less than it is. */
    roundedUp: (kg: number) => whole(shownUp(kg, unitKg)),
    place: (caravan: Outfit, place: Place) => placeParts(caravan, place).name,
    item: ({ name, qty }: Pick<LoadItem, 'name' | 'qty'>) => (qty > 1 ? `${qty} × ${name}` : name),
    live: (caravan: Outfit, load: LoadAssessment) =>
      `${tongueTerm(caravan)} ${tongue(caravan, load)} · ${verdict(caravan, load).text}`,
    /** The outfit's limit with the least left, apart from the caravan's own. */
    tightest(load: LoadAssessment): { label: string; text: string; status?: LoadStatus } {
      const { tightest } = load;
      const shown = tightest && shownLimit(load, tightest.rule, unitKg);
      if (!shown) return { label: t('load.limits.car'), text: t('load.panel.notChecked') };
      const status = tightest.status === 'red' ? 'red' : 'green';
      return { label: t(`load.limits.${tightest.rule}`), text: spare(shown.left), status };
    },
  };
}

const made = new WeakMap<Formatter, ReturnType<typeof loadWords>>();

/** A load's figures and its verdict in the user's language and units. */
export function useLoadWords() {
  const format = useFormat();
  const words = made.get(format) ?? loadWords(i18n.getFixedT(format.language), format);
  made.set(format, words);
  return words;
}
