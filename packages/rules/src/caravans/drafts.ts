import {
  caravanSchema,
  type EstimableFigure,
  type Language,
  languages,
  type RecordData,
} from '@caravan/schema';
import type { CaravanSize } from './geometry';
import { estimateAxleToCouplingMm, estimateEmptyTongueKg, estimateLimits } from './guesses';
import { type Market, marketOf, markets } from './regions';
import { type CaravanTemplate, findTemplate, templateName } from './templates';
import { hasOwnZones, resetZones, standardZones, type ZoneBasis } from './zones';

type CaravanData = RecordData<'caravan'>;

const unweighed: EstimableFigure[] = ['emptyTongueKg', 'axleToCouplingMm', 'carMaxTongueKg'];

/**
 * A caravan with the template's figures. Even published masses count as estimates until the owner
 * confirms them, because options change the plate.
 */
export function caravanFromTemplate(template: CaravanTemplate): CaravanData {
  const { id, manufacturer, model, size, provenance, ...figures } = template;
  const doubtful = (['couplingMaxTongueKg', 'lengthMm', 'widthMm'] as const).filter(
    (figure) => provenance[figure] !== 'published',
  );
  return caravanSchema.parse({
    ...figures,
    name: templateName(template),
    templateId: id,
    panelSide: 'none',
    carMaxTongueKg: estimateLimits(template.gvmKg, template.region).carMaxTongueKg,
    estimates: ['emptyMassKg', 'gvmKg', ...unweighed, ...doubtful],
  });
}

/** A mid-sized caravan to start a custom layout from. Its name and masses are left to the owner. */
export function customCaravan(market: Market): Omit<CaravanData, 'emptyMassKg' | 'gvmKg'> {
  const lengthMm = 5500;
  const basis: ZoneBasis = {
    lengthMm,
    widthMm: 2300,
    axleToCouplingMm: estimateAxleToCouplingMm(lengthMm),
    layout: 'open',
  };
  const usual = caravanSchema.parse({
    ...basis,
    ...estimateLimits(1500),
    name: 'Caravan',
    zones: standardZones(basis),
    emptyMassKg: 1200,
    gvmKg: 1500,
    emptyTongueKg: estimateEmptyTongueKg(1200),
    panelSide: 'none',
    estimates: [...unweighed, 'couplingMaxTongueKg', 'lengthMm', 'widthMm'],
  });
  const { emptyMassKg, gvmKg, ...caravan } = inMarket(usual, market);
  return { ...caravan, name: '' };
}

const isUsable = (draft: CaravanData, figure: EstimableFigure) =>
  caravanSchema.shape[figure].safeParse(draft[figure]).success;

/** The draft's dimensions, with the earlier ones in place of any that are half typed. */
export function zoneBasisOf(draft: CaravanData, earlier: ZoneBasis): ZoneBasis {
  const usable = (figure: keyof CaravanSize) => (isUsable(draft, figure) ? draft : earlier)[figure];
  return {
    lengthMm: usable('lengthMm'),
    widthMm: usable('widthMm'),
    axleToCouplingMm: usable('axleToCouplingMm'),
    layout: draft.layout,
  };
}

function guessTongue(draft: CaravanData): Partial<CaravanData> {
  return draft.estimates.includes('emptyTongueKg') && isUsable(draft, 'emptyMassKg')
    ? { emptyTongueKg: estimateEmptyTongueKg(draft.emptyMassKg, draft.region) }
    : {};
}

function guessLimits(draft: CaravanData): Partial<CaravanData> {
  if (!isUsable(draft, 'gvmKg')) return {};
  const { carMaxTongueKg, couplingMaxTongueKg } = estimateLimits(draft.gvmKg, draft.region);
  const template = findTemplate(draft.templateId);
  const hasSource = template && template.provenance.couplingMaxTongueKg !== 'estimated';
  return {
    ...(draft.estimates.includes('carMaxTongueKg') && { carMaxTongueKg }),
    ...(draft.estimates.includes('couplingMaxTongueKg') && !hasSource && { couplingMaxTongueKg }),
  };
}

/** The draft in another market. The guesses follow, and the door unless a maker has placed it. */
export function inMarket(draft: CaravanData, market: Market): CaravanData {
  const { region, country, doorSide } = markets[market];
  const template = findTemplate(draft.templateId);
  const makersSide = region === 'europe' && !template?.size ? template?.doorSide : undefined;
  if (region === draft.region) {
    const keepsDoor = makersSide ?? doorSide === markets[marketOf(draft)].doorSide;
    return { ...draft, country, doorSide: keepsDoor ? draft.doorSide : doorSide };
  }
  const moved = { ...draft, region, country, doorSide: makersSide ?? doorSide };
  return { ...moved, ...guessTongue(moved), ...guessLimits(moved) };
}

/**
 * What else changes when the owner enters `field`: it stops being an estimate, estimates that rest
 * on it are made again, and zones that the owner has not placed follow the dimensions. `earlier`
 * is what the zones were last laid out for.
 */
export function followEntry(
  draft: CaravanData,
  field: string,
  earlier: ZoneBasis,
): Partial<CaravanData> {
  const estimates = draft.estimates.filter((figure) => figure !== field);
  const changes: Partial<CaravanData> = {
    estimates,
    ...(field === 'emptyTongueKg' && { measurement: null }),
    ...(field === 'emptyMassKg' && guessTongue(draft)),
    ...(field === 'gvmKg' && guessLimits(draft)),
  };
  if (field === 'lengthMm' && estimates.includes('axleToCouplingMm') && isUsable(draft, field))
    changes.axleToCouplingMm = estimateAxleToCouplingMm(draft.lengthMm);

  if (field in zoneBasisOf(draft, earlier) && !hasOwnZones({ ...earlier, zones: draft.zones }))
    changes.zones = resetZones(zoneBasisOf({ ...draft, ...changes }, earlier), draft.zones);
  return changes;
}

/** The draft as another model. Its market, and what belongs to the owner and the car, stay. */
export function withTemplate(
  draft: CaravanData,
  template: CaravanTemplate,
  language: Language = 'en',
): CaravanData {
  const fresh = inMarket(caravanFromTemplate(template), marketOf(draft));
  const { name, country, panelSide, odometerKm, carId, towCar, stabiliser, tyreYear } = draft;
  const earlier = findTemplate(draft.templateId);
  const isOwnName =
    name !== '' && !(earlier && languages.some((other) => name === templateName(earlier, other)));
  return {
    ...fresh,
    ...{ country, panelSide, odometerKm, carId, towCar, stabiliser, tyreYear },
    name: isOwnName ? name : templateName(template, language),
    ...(!draft.estimates.includes('carMaxTongueKg') && {
      carMaxTongueKg: draft.carMaxTongueKg,
      estimates: fresh.estimates.filter((figure) => figure !== 'carMaxTongueKg'),
    }),
  };
}
