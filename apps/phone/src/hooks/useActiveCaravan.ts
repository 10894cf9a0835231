import { idField, type Caravan } from '@caravan/schema';
import { usePreference } from './usePreference';
import { useRecords } from './useRecords';

/** A caravan's name, numbered from the second one that shares it. */
export function distinctName(caravan: Caravan, caravans: readonly Caravan[]): string {
  const rank = caravans.filter(({ name }) => name === caravan.name).indexOf(caravan) + 1;
  return rank > 1 ? `${caravan.name} (${rank})` : caravan.name;
}

export function useActiveCaravan(): {
  caravan: Caravan | undefined;
  caravans: readonly Caravan[];
  activate: (id: string) => void;
} {
  const caravans = useRecords('caravan');
  const [activeId, activate] = usePreference('activeCaravan', idField);
  return { caravan: caravans.find(({ id }) => id === activeId) ?? caravans[0], caravans, activate };
}
