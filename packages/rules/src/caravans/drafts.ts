import { caravanSchema, type EstimableFigure, type RecordData } from '@caravan/schema';
import type { CaravanSize } from './geometry';
import {
  type CaravanTemplate,
  estimateAxleToCouplingMm,
  estimateEmptyTongueKg,
  findTemplate,
  templateName,
  usualCouplingLimitKg,
} from './templates';
import { hasOwnZones, standardZones } from './zones';

type CaravanData = RecordData<'caravan'>;
export type ZoneBasis = CaravanSize & Pick<CaravanData, 'layout'>;

const usualCarLimitKg = 75;
const unweighed: EstimableFigure[] = ['emptyTongueKg', 'axleToCouplingMm', 'carMaxTongueKg'];

/**
 * A caravan with the template's figures. Even published masses count as estimates until the owner
 * confirms them, because options change the plate.
 */
export function caravanFromTemplate(template: CaravanTemplate): CaravanData {
  const { id, manufacturer, model, provenance, ...figures } = template;
  const doubtful = (['couplingMaxTongueKg', 'lengthMm', 'widthMm'] as const).filter(
    (figure) => provenance[figure] !== 'published',
  );
  return caravanSchema.parse({
    ...figures,
    name: templateName(template),
    templateId: id,
    carMaxTongueKg: usualCarLimitKg,
    estimates: ['emptyMassKg', 'gvmKg', ...unweighed, ...doubtful],
  });
}

/** A mid-sized caravan to start a custom layout from. Its name and masses are left to the owner. */
export function customCaravan(): Omit<CaravanData, 'emptyMassKg' | 'gvmKg'> {
  const lengthMm = 5500;
  const basis: ZoneBasis = {
    lengthMm,
    widthMm: 2300,
    axleToCouplingMm: estimateAxleToCouplingMm(lengthMm),
    layout: 'open',
  };
  const { emptyMassKg, gvmKg, ...caravan } = caravanSchema.parse({
    ...basis,
    name: 'Caravan',
    zones: standardZones(basis),
    emptyMassKg: 1200,
    gvmKg: 1500,
    emptyTongueKg: estimateEmptyTongueKg(1200),
    carMaxTongueKg: usualCarLimitKg,
    couplingMaxTongueKg: usualCouplingLimitKg,
    estimates: [...unweighed, 'couplingMaxTongueKg', 'lengthMm', 'widthMm'],
  });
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
  const changes: Partial<CaravanData> = { estimates };
  if (field === 'emptyTongueKg') changes.measurement = null;

  const affectsTongue = field === 'emptyMassKg' || field === 'region';
  if (affectsTongue && estimates.includes('emptyTongueKg') && isUsable(draft, 'emptyMassKg'))
    changes.emptyTongueKg = estimateEmptyTongueKg(draft.emptyMassKg, draft.region);
  if (field === 'lengthMm' && estimates.includes('axleToCouplingMm') && isUsable(draft, field))
    changes.axleToCouplingMm = estimateAxleToCouplingMm(draft.lengthMm);

  if (!hasOwnZones({ ...earlier, zones: draft.zones }))
    changes.zones = standardZones(zoneBasisOf({ ...draft, ...changes }, earlier));
  return changes;
}

/** The draft as another model. What belongs to the owner and the car stays. */
export function withTemplate(draft: CaravanData, template: CaravanTemplate): CaravanData {
  const { name, carMaxTongueKg, towCar, panelSide, odometerKm } = draft;
  const fresh = caravanFromTemplate(template);
  const estimates = fresh.estimates.filter(
    (figure) => figure !== 'carMaxTongueKg' || draft.estimates.includes(figure),
  );
  const earlier = findTemplate(draft.templateId);
  const isOwnName = name !== '' && !(earlier && name === templateName(earlier));
  return {
    ...fresh,
    ...(isOwnName && { name }),
    carMaxTongueKg,
    towCar,
    panelSide,
    odometerKm,
    estimates,
  };
}
