import {
  type DoorSide,
  type Language,
  type LayoutFamily,
  type Region,
  regions,
  type Zone,
} from '@caravan/schema';
import { foldText, matcherFor } from '../text/fold';
import { usualDrawbarMm } from './geometry';
import {
  estimateAxleToCouplingMm,
  estimateEmptyTongueKg,
  estimateLimits,
  roundTo,
} from './guesses';
import { layouts } from './layouts';
import { type Maker, makers, type ModelLine } from './models';
import { type PlainLine, plainModels } from './plain-models';
import { markets } from './regions';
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
  /** Set for a plain template, which stands for any caravan of this size and layout. */
  size?: string;
  region: Region;
  /** The nearest family, never the maker's own drawing. */
  layout: LayoutFamily;
  doorSide: DoorSide;
  zones: Zone[];
  provenance: Record<keyof TemplateFigures, Provenance>;
}

const idOf = (name: string) => foldText(name).replace(/ /g, '-');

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
    id: idOf(`${manufacturer} ${model}`),
    manufacturer,
    model,
    region: 'europe',
    doorSide,
    emptyMassKg,
    gvmKg,
    emptyTongueKg: estimateEmptyTongueKg(emptyMassKg),
    couplingMaxTongueKg: noseKg ?? estimateLimits(gvmKg).couplingMaxTongueKg,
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

function plainTemplateOf(region: Region, line: PlainLine): CaravanTemplate {
  const [size, layout, lengthMm, emptyMassKg, gvmKg, axles] = line;
  const { widthMm } = plainModels[region];
  const shape = { layout, lengthMm, widthMm, axleToCouplingMm: estimateAxleToCouplingMm(lengthMm) };
  return {
    ...shape,
    id: idOf(`plain ${region} ${size} ${layout}`),
    manufacturer: 'Any make',
    model: `${size}, ${layouts[layout].name.en}`,
    size,
    region,
    doorSide: markets[region].doorSide,
    emptyMassKg,
    gvmKg,
    emptyTongueKg: estimateEmptyTongueKg(emptyMassKg, region),
    couplingMaxTongueKg: estimateLimits(gvmKg, region).couplingMaxTongueKg,
    axles,
    zones: standardZones(shape),
    provenance: {
      lengthMm: 'estimated',
      widthMm: 'estimated',
      emptyMassKg: 'estimated',
      gvmKg: 'estimated',
      emptyTongueKg: 'estimated',
      axleToCouplingMm: 'estimated',
      couplingMaxTongueKg: 'estimated',
      axles: 'estimated',
    },
  };
}

export const caravanTemplates: readonly CaravanTemplate[] = [
  ...makers.flatMap((maker) => maker.models.map((line) => templateOf(maker, line))),
  ...regions.flatMap((region) =>
    plainModels[region].lines.map((line) => plainTemplateOf(region, line)),
  ),
];

export function findTemplate(id: string | null): CaravanTemplate | undefined {
  return caravanTemplates.find((template) => template.id === id);
}

export function templateName(template: CaravanTemplate, language: Language = 'en'): string {
  const { manufacturer, model, size, layout } = template;
  if (!size) return `${manufacturer} ${model}`;
  return `${language === 'de' ? size.replace('.', ',') : size}, ${layouts[layout].name[language]}`;
}

const axleWords = { 1: 'single axle Einachser Einzelachse', 2: 'twin tandem axle Tandemachse' };
const plainWords = 'any make plain generic estimate beliebige Marke allgemein';

function wordsOf({ manufacturer, model, size, layout, axles }: CaravanTemplate): string {
  const name = foldText(`${manufacturer} ${model}`);
  const spelledOut = foldText(`${manufacturer} ${model}`.replace(/ü/g, 'ue').replace('@', 'a'));
  const { name: family, words } = layouts[layout];
  const about = [family.en, family.de, words, axleWords[axles], size ? plainWords : ''].join(' ');
  return `${name} ${name.replace(/ /g, '')} ${spelledOut.replace(/ /g, '')} ${foldText(about)}`;
}

/**
 * Finds "Südwind 500 FU" by "sudwind", "suedwind" and "500fu" alike, and layouts by words such as
 * "bunk". Of the plain templates only the region's own are listed. Outside Europe they come first.
 */
export function searchTemplates(query: string, region: Region = 'europe'): CaravanTemplate[] {
  const matches = matcherFor(query);
  const found = caravanTemplates.filter((template) => matches(wordsOf(template)));
  const plain = found.filter((template) => template.size && template.region === region);
  const made = found.filter((template) => !template.size);
  return region === 'europe' ? [...made, ...plain] : [...plain, ...made];
}
