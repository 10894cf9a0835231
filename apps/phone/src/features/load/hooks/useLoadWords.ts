import { checkTowing, isLimitAssumed, isTongueEstimated, zoneName } from '@caravan/rules';
import type { LoadAssessment, LoadStatus, TowingCheck } from '@caravan/rules';
import type { Caravan, LoadItem, ZoneCode } from '@caravan/schema';
import type { TFunction } from 'i18next';
import { useFormat } from '@/hooks/useFormat';
import { i18n } from '@/i18n';
import type { Formatter } from '@/services/formatter';

export interface Remark {
  status: LoadStatus;
  text: string;
}

function loadWords(t: TFunction, format: Formatter) {
  const mass = (kg: number, decimals?: number) => format.quantity(kg, 'mass', decimals);
  /** Rounded up, so that an excess never reads as nothing. */
  const excess = (kg: number) => {
    const { size } = format.unit('mass');
    const step = kg / size < 10 ? size / 10 : size;
    return mass(Math.ceil(kg / step - 1e-6) * step);
  };
  /** How far off a limit is, rounded like the figure beside it. */
  const gap = (kg: number) => (kg < 1 ? excess(kg) : mass(kg, 0));
  /** Whole units, but a decimal where rounding would show the wrong side of a boundary. */
  const near = (kg: number, ...boundaries: number[]) =>
    mass(kg, boundaries.some((boundary) => Math.abs(kg - boundary) < 1) ? 1 : 0);
  const tongue = ({ tongueKg, band }: LoadAssessment) =>
    near(tongueKg, 0, band.leastKg, band.nearKg, band.limitKg);

  function towing({ rule, status, valueKg, limitKg, needs, percent = 0 }: TowingCheck): Remark {
    const figures = { value: mass(valueKg, 0), limit: mass(limitKg, 0) };
    const text = t(`load.towing.${rule}`, { ...figures, percent: format.number(percent) });
    if (rule !== 'licence' || status === 'green') return { status, text };
    const remedy = needs
      ? t('load.towing.licenceNeeded', { licence: needs })
      : t('load.towing.noLicence');
    return { status, text: `${text} ${remedy}` };
  }

  /** The worst thing about a load in a few words, and the limit that it is held against. */
  function verdict(caravan: Caravan, load: LoadAssessment): Remark & { limit: string } {
    const { band, finding, tongueKg, tongueStatus } = load;
    const limit = t(`load.limits.${isLimitAssumed(caravan) ? 'assumed' : band.limitedBy}`, {
      mass: mass(band.limitKg),
    });
    if (load.massStatus === 'red') {
      const plated = caravan.estimates.includes('gvmKg') ? 'assumed' : 'gross';
      return {
        status: 'red',
        text: t('load.findings.overloaded', { mass: gap(-load.payloadLeftKg) }),
        limit: t(`load.limits.${load.massLimitedBy === 'car' ? 'towing' : plated}`, {
          mass: mass(load.massLimitKg),
        }),
      };
    }
    const isUnlawful = checkTowing(caravan, load.totalKg).some(({ status }) => status === 'red');
    if (isUnlawful && tongueStatus !== 'red') {
      return { status: 'red', text: t('load.findings.unlawful'), limit };
    }
    const offKg =
      finding === 'overLimit'
        ? tongueKg - band.limitKg
        : Math.min(band.leastKg, band.nearKg) - tongueKg;
    const text = t(`load.findings.${finding}`, { mass: gap(offKg) });
    return { status: tongueStatus, text, limit };
  }

  return {
    mass,
    /** Without the unit, and with a decimal only for what is light. */
    bareMass: (kg: number) => format.amount(kg, 'mass', kg < 10 ? 1 : 0),
    excess,
    gap,
    near,
    tongue,
    towing,
    verdict,
    tongueLabel: (caravan: Caravan) =>
      t(`load.panel.${isTongueEstimated(caravan) ? 'tongueEstimated' : 'tongue'}`),
    total: (caravan: Caravan, load: LoadAssessment) =>
      near(load.totalKg, caravan.gvmKg, load.massLimitKg),
    share: (load: LoadAssessment) => `${format.fixed(load.tonguePercent, 1)}\u00a0%`,
    live: (caravan: Caravan, load: LoadAssessment) =>
      t('load.item.live', { tongue: tongue(load), verdict: verdict(caravan, load).text }),
    item: ({ name, qty }: Pick<LoadItem, 'name' | 'qty'>) => (qty > 1 ? `${qty} × ${name}` : name),
    zone: (caravan: Caravan, code: ZoneCode) =>
      zoneName(caravan.zones.find((zone) => zone.code === code) ?? { code }, format.language),
  };
}

export type LoadWords = ReturnType<typeof loadWords>;

const made = new WeakMap<Formatter, LoadWords>();

/** A load's figures and findings in the user's language and units. */
export function useLoadWords(): LoadWords {
  const format = useFormat();
  const words = made.get(format) ?? loadWords(i18n.getFixedT(format.language), format);
  made.set(format, words);
  return words;
}
