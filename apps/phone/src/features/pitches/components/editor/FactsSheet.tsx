import { factsChangeSchema } from '@caravan/schema';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Sheet } from '@/components/sheet/Sheet';
import type { KnownPitch } from '@/hooks/usePitchCache';
import { useRequest } from '@/hooks/useRequest';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppDispatch } from '@/store';
import { pitchApi } from '@/store/community/pitchApi';
import { showNotice } from '@/store/noticeSlice';
import { changedFields } from './changes';
import { FactFields } from './FactFields';

const formSchema = z.object({ facts: factsChangeSchema });

/** For the facts that this person may give: unknown ones, their own, or all on their own pitch. */
export function FactsSheet({ pitch, onClose }: { pitch: KnownPitch; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [changeFacts] = pitchApi.useChangeFactsMutation();
  const { busy, failure, run } = useRequest();
  const [opened] = useState(pitch);
  const form = useSchemaForm(formSchema, { facts: opened.facts });
  const { isDirty } = form.formState;

  const save = form.handleSubmit(({ facts }) =>
    run(async () => {
      await changeFacts({ pitchId: pitch.id, facts: changedFields(opened.facts, facts) }).unwrap();
      dispatch(showNotice(t('pitch.facts.saved')));
      onClose();
    }),
  );

  return (
    <Sheet
      title={t('pitch.facts.sheetTitle')}
      subtitle={t('pitch.facts.onlyIfSure')}
      dirty={isDirty}
      onClose={onClose}
      footer={
        <>
          {failure && <Banner tone="bad" message={failure.message} />}
          <Button
            label={t('pitch.facts.save')}
            disabled={!isDirty}
            busy={busy}
            onPress={() => void save()}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <FactFields names={opened.editableFacts ?? []} />
      </FormProvider>
    </Sheet>
  );
}
