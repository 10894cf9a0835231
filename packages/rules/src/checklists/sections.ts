import { runKinds, type ChecklistItem, type ChecklistName, type RunKind } from '@caravan/schema';
import type { DefaultChecklistItem } from './default-items';
import { itemTools, sectionStarts, shorterRuns, type ItemTool, type Section } from './outline';

export type { ItemTool, Section };

type Listed = Pick<ChecklistItem, 'id' | 'order'>;

export const runKindsOf = (list: ChecklistName): RunKind[] =>
  runKinds.filter((kind) => kind === 'whole' || kind in shorterRuns[list]);

/** A default item is known by its id, which outlasts rewording. The owner's own are in every run. */
export function itemsOfRun<Item extends Listed>(
  items: readonly Item[],
  defaults: readonly DefaultChecklistItem[],
  kind: RunKind,
): Item[] {
  const leftOut = new Set(
    defaults
      .filter(({ list, defaultKey }) => shorterRuns[list][kind]?.(defaultKey) === false)
      .map(({ id }) => id),
  );
  return items.filter(({ id }) => !leftOut.has(id));
}

export function toolOf(id: string, defaults: readonly DefaultChecklistItem[]) {
  const item = defaults.find((other) => other.id === id);
  return item && itemTools[item.list][item.defaultKey];
}

interface Chain {
  id: string;
  order: number;
  weight: number;
  previous: Chain | undefined;
}

const heaviest = (chains: readonly Chain[]) =>
  chains.reduce<Chain | undefined>(
    (best, chain) => (best && best.weight >= chain.weight ? best : chain),
    undefined,
  );

/** The most default items that still follow each other as in the catalogue, unmoved ones first. */
function itemsInPlace(items: readonly Listed[], defaults: readonly Listed[]): Set<string> {
  const orders = new Map(defaults.map(({ id, order }) => [id, order]));
  const chains: Chain[] = [];
  for (const item of items) {
    const order = orders.get(item.id);
    if (order === undefined) continue;
    const previous = heaviest(chains.filter((chain) => chain.order < order));
    const weight = (previous?.weight ?? 0) + (order === item.order ? 1.01 : 1);
    chains.push({ id: item.id, order, weight, previous });
  }
  const ids = new Set<string>();
  for (let link = heaviest(chains); link; link = link.previous) ids.add(link.id);
  return ids;
}

/**
 * The section of each item of a list in its owner's order. A moved or added item joins the section
 * that it was put in, and those after the last default item are the owner's own.
 */
export function sectionsOf(
  items: readonly Listed[],
  defaults: readonly DefaultChecklistItem[],
): Map<string, Section> {
  const usual = new Map<string, Section>();
  let section: Section = 'own';
  for (const { id, list, defaultKey } of defaults) {
    const starts: Partial<Record<string, Section>> = sectionStarts[list];
    section = starts[defaultKey] ?? section;
    usual.set(id, section);
  }

  const inPlace = itemsInPlace(items, defaults);
  const lastDefault = items.map(({ id }) => usual.has(id)).lastIndexOf(true);
  const sections = new Map<string, Section>();
  section = usual.get(items.find(({ id }) => inPlace.has(id))?.id ?? '') ?? 'own';
  for (const [index, { id }] of items.entries()) {
    if (index > lastDefault) section = 'own';
    else if (inPlace.has(id)) section = usual.get(id) ?? section;
    sections.set(id, section);
  }
  return sections;
}
