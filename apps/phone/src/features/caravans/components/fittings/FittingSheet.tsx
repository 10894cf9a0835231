import {
  isRack,
  newestFirst,
  type Outfit,
  weighedFields,
  withFittingWeighed,
} from '@caravan/rules';
import { type Fitting, fittingEntrySchema, type RecordData } from '@caravan/schema';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FormChoice } from '@/components/form/FormFields';
import { useSaveEdits } from '@/components/form/useSaveEdits';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Sheet } from '@/components/sheet/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useChildRecords } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { changeRecords, editOf } from '@/store/records';
import { FittingFields } from './FittingFields';

type FittingData = RecordData<'fitting'>;
export type FittingStart = Omit<FittingData, 'caravanId' | 'massKg'> & { massKg?: number };

interface Props {
  outfit: Outfit;
  start: FittingStart;
  opened?: Fitting;
  onSaved: () => void;
  onClose: () => void;
}

/** Later than any day, so that no weighing is corrected. */
const afterAll = 'later';

export function FittingSheet({ outfit, start, opened, onSaved, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useSchemaForm(fittingEntrySchema(outfit), {
    ...start,
    caravanId: outfit.id,
    since: null,
  });
  const saveEdits = useSaveEdits('fitting', opened, outfit.id);
  const [isRemoving, setRemoving] = useState(false);

  // Only the owner knows whether the caravan has changed since a weighing, or just its record.
  const weighings = newestFirst(useChildRecords('weighing', outfit.id)).filter(
    ({ load }) => !opened || load.fittings.some(({ id }) => id === opened.id),
  );
  const days = [...new Set(weighings.map(({ date }) => date))].filter(
    (day, index) => index === 0 || day === outfit.weighedOn || day === outfit.massWeighedOn,
  );
  const typed = useWatch({ control: form.control });
  const asksSince =
    days.length > 0 && (!opened || weighedFields.some((field) => typed[field] !== opened[field]));
  const corrections = (id: string, fitting: FittingData | null, since: string) =>
    weighings
      .filter(({ date }) => date >= since)
      .map((weighing) => {
        const load = withFittingWeighed(weighing.load, id, fitting, opened?.usual);
        return editOf('weighing', weighing, { load });
      });

  const save = form.handleSubmit(async ({ since, ...fitting }) => {
    if (asksSince && !since) {
      form.setError('since', { message: t('caravans.fittings.sinceMissing') });
      return;
    }
    const from = asksSince && since ? since : afterAll;
    if (await saveEdits(fitting, (id) => corrections(id, fitting, from))) onSaved();
  });

  function remove({ id }: Fitting, since: string) {
    changeRecords([{ type: 'fitting', id, data: null }, ...corrections(id, null, since)]);
    onClose();
  }

  if (opened && isRemoving) {
    return (
      <Sheet title={t('caravans.remove.title', opened)} onClose={() => setRemoving(false)}>
        <AppText tone="muted">
          {t(`caravans.fittings.${isRack(opened.kind) ? 'removeRack' : 'removeMessage'}`)}
        </AppText>
        <Button
          kind="danger"
          label={t(days.length > 0 ? 'caravans.fittings.takenOff' : 'common.delete')}
          onPress={() => remove(opened, afterAll)}
        />
        {days.length > 0 && (
          <Button
            kind="danger"
            label={t('caravans.fittings.neverThere')}
            onPress={() => remove(opened, '')}
          />
        )}
      </Sheet>
    );
  }

  return (
    <Sheet
      title={start.name || t('caravans.fittings.other')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {form.formState.errors.since && asksSince && (
            <AppText variant="captionStrong" tone="bad">
              {t('caravans.hasErrors')}
            </AppText>
          )}
          <Button label={t('common.save')} onPress={() => void save()} />
        </>
      }
    >
      <FittingFields form={form} outfit={outfit} kind={start.kind}>
        {asksSince && (
          <FormChoice
            form={form}
            name="since"
            label={t('caravans.fittings.since')}
            hint={t('caravans.fittings.sinceHint')}
            options={[
              ...days.map((day) => ({
                value: day,
                label: t('caravans.fittings.sinceDay', { date: format.date(day) }),
              })),
              { value: afterAll, label: t('caravans.fittings.sinceLater') },
            ]}
          />
        )}
      </FittingFields>
      {opened && (
        <Button
          kind="danger"
          icon={Trash}
          label={t('caravans.fittings.remove')}
          onPress={() => setRemoving(true)}
        />
      )}
    </Sheet>
  );
}
