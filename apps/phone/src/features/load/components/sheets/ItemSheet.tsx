import type { Place } from '@caravan/rules';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheet/Sheet';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useLoadWords } from '@/hooks/useLoadWords';
import type { PlanItem } from '@/hooks/useOutfit';
import { useTranslation } from '@/hooks/useTranslation';
import { ItemAmounts, ItemName, useItemForm, type ItemValues } from '../items/ItemFields';
import { ItemHabits } from '../items/ItemHabits';
import { MoveTo } from '../items/MoveTo';
import type { Planner } from '../../hooks/usePlanner';

interface Props {
  planner: Planner;
  item: PlanItem;
  onClose: () => void;
}

/** Edits one item. A valid entry is kept on leaving its field or the sheet. */
export function ItemSheet({ planner, item, onClose }: Props) {
  const { t } = useTranslation();
  const words = useLoadWords();
  const form = useItemForm({ name: item.name, massKg: item.massKg, qty: item.qty });
  const values = useWatch({ control: form.control });
  const typed = form.schema.safeParse(values);
  const { defaultValues: kept, errors } = form.formState;
  const hasErrors = Object.keys(errors).length > 0;

  // Only what was typed here is written, so an edit that arrives from another device survives.
  const edits = Object.fromEntries(
    Object.entries((typed.data ?? {}) as Partial<ItemValues>).filter(
      ([field, value]) => value !== kept?.[field as keyof ItemValues],
    ),
  );
  const edited = Object.keys(edits).length > 0 ? { ...item, ...edits } : item;

  // At once, or the error would vanish at the next tap and move what is tapped.
  const { clearErrors } = form;
  useEffect(() => {
    if (typed.success && hasErrors) clearErrors();
  }, [clearErrors, hasErrors, typed.success]);

  function keep() {
    if (!typed.success) return void form.trigger();
    if (edited === item) return;
    // As it was shown, so that a typed quantity adds to what another device has added since.
    planner.changeItem({ ...item, ...kept }, edits);
    form.reset(typed.data as ItemValues, { keepValues: true });
  }

  const move = useLatestCallback((to: Place, qty: number) => {
    if (!typed.success) return void form.trigger();
    planner.moveItem(edited, to, qty);
    onClose();
  });

  return (
    <Sheet
      dirty={!typed.success}
      title={item.name}
      subtitle={words.live(planner.caravan, planner.load)}
      onClose={() => {
        keep();
        onClose();
      }}
    >
      <ItemName form={form} onBlur={keep} />
      <ItemAmounts form={form} onBlur={keep} onSubmit={keep} />
      <MoveTo planner={planner} item={edited} onMove={move} />
      <ItemHabits item={item} onChange={(fields) => planner.changeItem(item, fields)} />
      <Button
        compact
        kind="danger"
        icon={Trash}
        label={t('common.delete')}
        onPress={() => {
          planner.deleteItems([item]);
          onClose();
        }}
      />
    </Sheet>
  );
}
