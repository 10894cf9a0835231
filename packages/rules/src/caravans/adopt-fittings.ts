// Plans once held gas, water and fitted equipment as items. These belong to the caravan.
import type { FittingKind, LoadItem, WeighedLoad } from '@caravan/schema';
import { catalogueItemNamed } from '../catalogue';
import { massOf, roundingKg } from '../load/cargo';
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

/** Litres or pieces, by fitting. */
type Amounts = Map<FittingFacts, number>;

/** The fitting that an item stands for: the same one, or else another version that is still free. */
function findFitting(
  item: Item,
  candidates: FittingFacts[],
  isFree: (fitting: FittingFacts) => boolean,
) {
  const isSame = ({ spot, kind, massKg }: FittingFacts) =>
    spot === item.zone && (kind === 'tank' || massKg === item.massKg);
  return candidates.find(isSame) ?? candidates.find(isFree);
}

/** A new fitting's size and usual amount, from what the plans list of it. */
function settled(fitting: FittingFacts, lists: readonly Amounts[]): FittingFacts {
  const most = Math.max(...lists.map((amounts) => amounts.get(fitting) ?? 0));
  if (!hasLevel(fitting.kind)) return { ...fitting, usual: most };
  // Another kind of bottle in a later plan replaces the first plan's, and does not join it.
  const leading = lists.find((amounts) =>
    [...amounts.keys()].some(({ kind }) => kind === fitting.kind),
  );
  const massKg = fitting.kind === 'tank' ? most : fitting.massKg;
  return { ...fitting, massKg, usual: leading?.get(fitting) ?? 0 };
}

function levelsOf(plan: Plan, amounts: Amounts, added: readonly FittingFacts[]) {
  const levels = { ...plan.levels };
  const listed = new Set([...amounts.keys()].map(({ kind }) => kind));
  for (const { id, kind } of added) if (hasLevel(kind) && listed.has(kind)) levels[id] = 0;
  for (const [{ id, kind }, amount] of amounts) if (hasLevel(kind)) levels[id] = amount;
  return levels;
}

/** An item, and the fitting that takes its place. */
interface Handover {
  item: Item;
  fitting: FittingFacts;
}

/** The weighed load with fittings in place of its items, so that it still gives its reading. */
function withAdopted(load: WeighedLoad, handovers: readonly Handover[], amounts: Amounts) {
  const zoneKg = { ...load.zoneKg };
  const fittings = new Map(load.fittings.map((weighed) => [weighed.id, weighed]));
  for (const { item, fitting } of handovers) {
    const leftKg = (zoneKg[item.zone] ?? 0) - massOf(item);
    if (leftKg < -roundingKg) continue;
    zoneKg[item.zone] = Math.max(leftKg, 0);
    const { id, kind, massKg, spot, xMm, yMm, usual } = fitting;
    // The caravan's own equipment keeps its number, whatever a plan lists.
    const amount = (hasLevel(kind) || usual === 0 ? amounts.get(fitting) : usual) ?? 0;
    fittings.set(id, { id, kind, massKg, spot, xMm, yMm, cargoKg: 0, ...fittings.get(id), amount });
  }
  return { ...load, zoneKg, fittings: [...fittings.values()] };
}

/**
 * Turns such items into fittings in the same zones, so that the plans that list them keep their
 * figures. Where plans disagree about a piece of equipment, the first one's version and the
 * greatest number stand. A plan that had forgotten it, or all gas or water, gains it. `idFor` makes
 * an id from the first item's.
 */
export function adoptFittings<Listing extends Plan>(
  caravanId: string,
  existing: readonly FittingFacts[],
  plans: readonly Listing[],
  items: readonly Item[],
  idFor: (itemId: string) => string,
) {
  const added: FittingFacts[] = [];
  const handovers: Handover[] = [];

  function amountsIn(plan: Plan): Amounts {
    const amounts: Amounts = new Map();
    for (const item of items) {
      const entry = catalogueItemNamed(item.name);
      const kind = entry && fittingKindOf(entry);
      if (item.planId !== plan.id || item.place !== 'caravan' || !kind) continue;

      const fitting = findFitting(
        item,
        [...existing, ...added].filter(({ catalogueId }) => catalogueId === entry.id),
        (other) => !amounts.has(other) && (!hasLevel(kind) || existing.includes(other)),
      ) ?? {
        ...{ id: idFor(item.id), caravanId, kind, name: item.name, catalogueId: entry.id },
        ...{ massKg: item.massKg, usual: 0, spot: item.zone, xMm: null, yMm: null },
        limitKg: usualRackLimitsKg[kind] ?? null,
      };
      if (![...existing, ...added].includes(fitting)) added.push(fitting);
      const amount = kind === 'tank' ? massOf(item) : item.qty;
      amounts.set(fitting, (amounts.get(fitting) ?? 0) + amount);
      handovers.push({ item, fitting });
    }
    return amounts;
  }

  const listings = plans.map((plan) => ({ plan, amounts: amountsIn(plan) }));
  const lists = listings.map(({ amounts }) => amounts);
  return {
    fittings: added.map((fitting) => settled(fitting, lists)),
    /** The items that the fittings replace, in all of the caravan's plans. */
    itemIds: handovers.map(({ item }) => item.id),
    /** Each plan that listed any: its levels, and what becomes of a weighing of it. */
    plans: listings
      .filter(({ amounts }) => amounts.size > 0)
      .map(({ plan, amounts }) => ({
        plan,
        levels: levelsOf(plan, amounts, added),
        weighedLoad: (load: WeighedLoad) =>
          withAdopted(
            load,
            handovers.filter(({ item }) => item.planId === plan.id),
            amounts,
          ),
      })),
  };
}
