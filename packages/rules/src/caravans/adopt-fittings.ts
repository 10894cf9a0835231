// Plans once held gas, water and fitted equipment as items. These belong to the caravan.
import type { FittingKind, LoadItem, RecordData } from '@caravan/schema';
import { catalogueItemNamed } from '../catalogue';
import { massOf } from '../load/cargo';
import { fittingKindOf, usualRackLimitsKg } from './fittings';
import type { FittingFacts, PlanSettings } from './outfit';

type Item = Pick<LoadItem, 'id' | 'planId' | 'name' | 'zone' | 'massKg' | 'qty' | 'place'>;
type Plan = PlanSettings & { id: string };

/** Whether an item on board is really part of the caravan. */
export function isFittingItem({ name, place }: Pick<Item, 'name' | 'place'>): boolean {
  const entry = catalogueItemNamed(name);
  return place === 'caravan' && entry !== undefined && fittingKindOf(entry) !== undefined;
}

const hasLevel = (kind: FittingKind) => kind === 'gas' || kind === 'tank';

export interface Adoption {
  fittings: FittingFacts[];
  /** The items that the fittings replace, in all of the caravan's plans. */
  itemIds: string[];
  levelsByPlan: Map<string, NonNullable<RecordData<'loadPlan'>['levels']>>;
}

/**
 * Turns such items into fittings in the same zones, so that the plans that list them keep their
 * figures. Where plans disagree about a piece of equipment, the first one's version stands. A plan
 * that had forgotten it, or all gas or water, gains it. `idFor` makes a fitting's id from its first item's.
 */
export function adoptFittings(
  caravanId: string,
  existing: readonly FittingFacts[],
  plans: readonly Plan[],
  items: readonly Item[],
  idFor: (itemId: string) => string,
): Adoption {
  const added: FittingFacts[] = [];
  const itemIds: string[] = [];
  const amountsByPlan = new Map<Plan, Map<FittingFacts, number>>();

  for (const plan of plans) {
    const amounts = new Map<FittingFacts, number>();
    for (const item of items) {
      const entry = catalogueItemNamed(item.name);
      const kind = entry && fittingKindOf(entry);
      if (item.planId !== plan.id || item.place !== 'caravan' || !kind) continue;

      const known = [...existing, ...added].filter((other) => other.catalogueId === entry.id);
      const isSame = (other: FittingFacts) =>
        other.spot === item.zone && (kind === 'tank' || other.massKg === item.massKg);
      let fitting =
        known.find(isSame) ??
        known.find((other) => !amounts.has(other) && (!hasLevel(kind) || existing.includes(other)));
      if (!fitting) {
        fitting = {
          ...{ id: idFor(item.id), caravanId, kind, name: item.name, catalogueId: entry.id },
          ...{ massKg: item.massKg, usual: 0, spot: item.zone, xMm: null, yMm: null },
          limitKg: usualRackLimitsKg[kind] ?? null,
        };
        added.push(fitting);
      }
      const amount = kind === 'tank' ? massOf(item) : item.qty;
      amounts.set(fitting, (amounts.get(fitting) ?? 0) + amount);
      itemIds.push(item.id);
    }
    amountsByPlan.set(plan, amounts);
  }

  const lists = [...amountsByPlan.values()];
  const fittings = added.map((fitting) => {
    // Another kind of bottle in a later plan takes the place of the first plan's, not a place beside it.
    const leading = lists.find((amounts) =>
      [...amounts.keys()].some((other) =>
        hasLevel(fitting.kind) ? other.kind === fitting.kind : other === fitting,
      ),
    );
    const most = Math.max(...lists.map((amounts) => amounts.get(fitting) ?? 0));
    const massKg = fitting.kind === 'tank' ? most : fitting.massKg;
    return { ...fitting, massKg, usual: leading?.get(fitting) ?? 0 };
  });

  const levelsByPlan: Adoption['levelsByPlan'] = new Map();
  for (const [plan, amounts] of amountsByPlan) {
    const levels = { ...plan.levels };
    const listed = new Set([...amounts.keys()].map(({ kind }) => kind));
    for (const { id, kind } of added) if (hasLevel(kind) && listed.has(kind)) levels[id] = 0;
    for (const [{ id, kind }, amount] of amounts) if (hasLevel(kind)) levels[id] = amount;
    if (Object.keys(levels).length > 0) levelsByPlan.set(plan.id, levels);
  }
  return { fittings, itemIds, levelsByPlan };
}
