import type { DoorSide, LayoutFamily, Region, Zone } from '@caravan/schema';
import { tongueShares } from '../load/assess';
import { foldText, matcherFor } from '../text/fold';
import { usualDrawbarMm } from './geometry';
import { type Maker, makers, type ModelLine } from './models';
import { standardZones } from './zones';

/** `published`: a maker's document or a trade database. `unverified`: second-hand. */
export type Provenance = 'published' | 'unverified' | 'estimated';

interface TemplateFigures {
  lengthMm: number;
  widthMm: number;
  emptyMassKg: number;
  gvmKg: number;
  emptyTongueKg: number;
  axleToCouplingMm: number;
  couplingMaxTongueKg: number;
  axles: 1 | 2;
}

export interface CaravanTemplate extends TemplateFigures {
  id: string;
  manufacturer: string;
  model: string;
  /** The nearest family, never the maker's own drawing. */
  layout: LayoutFamily;
  doorSide: DoorSide;
  zones: Zone[];
  provenance: Record<keyof TemplateFigures, Provenance>;
}

const roundTo = (step: number, value: number) => Math.round(value / step) * step;
const between = (min: number, max: number, value: number) => Math.min(Math.max(value, min), max);

export const usualCouplingLimitKg = 100;

/** A starting value for a caravan whose nose has not been weighed. */
export function estimateEmptyTongueKg(emptyMassKg: number, region: Region = 'europe'): number {
  const kg = roundTo(5, tongueShares[region].least * emptyMassKg);
  return between(25, region === 'europe' ? 80 : Infinity, kg);
}

/** A starting value that puts 55 % of the body ahead of the axle. */
export function estimateAxleToCouplingMm(lengthMm: number, drawbarMm = usualDrawbarMm): number {
  return between(2000, 6000, roundTo(50, drawbarMm + 0.55 * lengthMm));
}

function templateOf({ name: manufacturer, doorSide }: Maker, line: ModelLine): CaravanTemplate {
  const [model, grade, layout, totalMm, bodyMm, widthMm, emptyKg, gvmKg, axles, noseKg] = line;
  const sourceOf = (figure: number | null): Provenance => {
    if (figure === null) return 'estimated';
    return grade === 'A' ? 'published' : 'unverified';
  };
  const lengthMm = bodyMm ?? roundTo(10, totalMm - usualDrawbarMm);
  const emptyMassKg = emptyKg ?? roundTo(10, 0.85 * gvmKg);
  const shape = {
    layout,
    lengthMm,
    widthMm: widthMm ?? 2300,
    axleToCouplingMm: estimateAxleToCouplingMm(lengthMm, totalMm - lengthMm),
  };
  return {
    ...shape,
    id: foldText(`${manufacturer} ${model}`).replace(/ /g, '-'),
    manufacturer,
    model,
    doorSide,
    emptyMassKg,
    gvmKg,
    emptyTongueKg: estimateEmptyTongueKg(emptyMassKg),
    couplingMaxTongueKg: noseKg ?? usualCouplingLimitKg,
    axles: axles ?? (gvmKg > 2000 ? 2 : 1),
    zones: standardZones(shape),
    provenance: {
      lengthMm: sourceOf(bodyMm),
      widthMm: sourceOf(widthMm),
      emptyMassKg: sourceOf(emptyKg),
      gvmKg: sourceOf(gvmKg),
      emptyTongueKg: 'estimated',
      axleToCouplingMm: 'estimated',
      couplingMaxTongueKg: sourceOf(noseKg),
      axles: sourceOf(axles),
    },
  };
}

export const caravanTemplates: readonly CaravanTemplate[] = makers.flatMap((maker) =>
  maker.models.map((line) => templateOf(maker, line)),
);

export function findTemplate(id: string | null): CaravanTemplate | undefined {
  return caravanTemplates.find((template) => template.id === id);
}

/** Finds "Südwind 500 FU" by "sudwind", "suedwind" and "500fu" alike. */
export function searchTemplates(query: string): CaravanTemplate[] {
  const matches = matcherFor(query);
  return caravanTemplates.filter(({ id, manufacturer, model }) => {
    const spelledOut = foldText(`${manufacturer} ${model}`.replace(/ü/g, 'ue').replace('@', 'a'));
    return matches(`${id} ${spelledOut.replace(/ /g, '')} ${id.replace(/-/g, '')}`);
  });
}

export const templateName = ({ manufacturer, model }: CaravanTemplate): string =>
  `${manufacturer} ${model}`;
