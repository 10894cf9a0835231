import type { ChecklistItem, ChecklistName, Language, RecordData } from '@caravan/schema';
import { arrivalItems } from './arrival-items';
import { departureItems } from './departure-items';
import { orderStep } from './ordering';

/** Turns a name into an id that is the same on every device of one account. */
export type DeriveId = (name: string) => string;

export type DefaultChecklistItem = RecordData<'checklistItem'> & { id: string; defaultKey: string };

const catalogue = { departure: departureItems, arrival: arrivalItems };

export function defaultChecklistItems(
  list: ChecklistName,
  language: Language,
  deriveId: DeriveId,
): DefaultChecklistItem[] {
  return Object.entries(catalogue[list]).map(([defaultKey, wording], index) => ({
    id: deriveId(`checklistItem:${list}:${defaultKey}`),
    list,
    text: wording[language],
    order: (index + 1) * orderStep,
    isDefault: true,
    defaultKey,
  }));
}

/** A default item follows the app's language until its owner rewords it. */
export function checklistItemText(
  { list, text, defaultKey }: Pick<ChecklistItem, 'list' | 'text' | 'defaultKey'>,
  language: Language,
): string {
  return (defaultKey === null ? undefined : catalogue[list][defaultKey]?.[language]) ?? text;
}

/** The default items that were deleted, reworded or moved. */
export function alteredDefaults(
  defaults: readonly DefaultChecklistItem[],
  items: readonly Pick<ChecklistItem, 'id' | 'order' | 'defaultKey'>[],
): DefaultChecklistItem[] {
  const byId = new Map(items.map((item) => [item.id, item]));
  return defaults.filter(({ id, order, defaultKey }) => {
    const item = byId.get(id);
    return item?.defaultKey !== defaultKey || item.order !== order;
  });
}
