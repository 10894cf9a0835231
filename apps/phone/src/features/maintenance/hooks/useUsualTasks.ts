import { usualTasks } from '@caravan/rules';
import type { Caravan } from '@caravan/schema';
import { useFormat } from '@/hooks/useFormat';
import { useChildRecords } from '@/hooks/useRecords';
import { derivedId } from '@/store/records';

/** The usual tasks that a caravan lacks. Two devices that add one offline make the same record. */
export function useUsualTasks(caravan: Caravan) {
  const { language } = useFormat();
  const held = useChildRecords('maintenanceTask', caravan.id);
  return usualTasks(caravan, language)
    .map(({ key, ...task }) => ({ ...task, id: derivedId(caravan.id, `maintenanceTask:${key}`) }))
    .filter(({ id, name }) =>
      held.every((task) => task.id !== id && task.name.toLowerCase() !== name.toLowerCase()),
    );
}
