import { idField, type Caravan } from '@caravan/schema';
import { usePreference } from './usePreference';
import { useRecords } from './useRecords';

export function useActiveCaravan(): {
  caravan: Caravan | undefined;
  caravans: readonly Caravan[];
  activate: (id: string) => void;
} {
  const caravans = useRecords('caravan');
  const [activeId, activate] = usePreference('activeCaravan', idField);
  return { caravan: caravans.find(({ id }) => id === activeId) ?? caravans[0], caravans, activate };
}
