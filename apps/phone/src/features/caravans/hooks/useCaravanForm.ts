import { followEntry, zoneBasisOf, type ZoneBasis } from '@caravan/rules';
import { caravanEntrySchema, type RecordData, type RecordInput } from '@caravan/schema';
import { useEffect, useState } from 'react';
import { useSchemaForm, type SchemaForm } from '@/components/form/useSchemaForm';

type CaravanData = RecordData<'caravan'>;
export type CaravanForm = SchemaForm<RecordInput<'caravan'>, CaravanData>;

/** A caravan whose masses may still be missing. */
export type CaravanStart = Omit<CaravanData, 'emptyMassKg' | 'gvmKg'>;

export function useCaravanForm(start: CaravanStart) {
  const form: CaravanForm = useSchemaForm(caravanEntrySchema, start);
  // The last complete dimensions, so that the plan stays drawn while one is half typed.
  const [basis, setBasis] = useState<ZoneBasis>(start);

  function change(fields: Partial<CaravanData>) {
    for (const [name, value] of Object.entries(fields))
      form.setValue(name as keyof CaravanData, value, { shouldDirty: true });
    setBasis(zoneBasisOf(form.getValues() as CaravanData, basis));
    if (form.formState.submitCount > 0) void form.trigger();
  }

  useEffect(() => {
    const watching = form.watch((draft, { name, type }) => {
      if (name && type === 'change') change(followEntry(draft as CaravanData, name, basis));
    });
    return () => watching.unsubscribe();
  });

  return { form, basis, change };
}
