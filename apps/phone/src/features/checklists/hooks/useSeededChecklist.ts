import type { ChecklistName } from '@caravan/schema';
import { useLayoutEffect } from 'react';
import { useChecklist, type Checklist } from '@/hooks/useChecklist';
import { useUserId } from '@/hooks/useUserId';
import { seedRecords } from '@/store/records';
import { asItemChange } from '../checklistEdits';

/** Seeds the default items that this device has never held. */
export function useSeededChecklist(list: ChecklistName): Checklist {
  const ownerId = useUserId();
  const checklist = useChecklist(list);
  const { defaults } = checklist;
  useLayoutEffect(() => {
    if (ownerId) seedRecords(defaults.map(asItemChange));
  }, [ownerId, defaults]);
  return checklist;
}
